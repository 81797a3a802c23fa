import { router, useIsFocused, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set after saving or deleting. It lifts the guard and then calls `onFinished`. */
  isFinished: boolean;
  /** Must be a stable reference. */
  onFinished?: () => void;
  title: string;
  message: string;
}

/** Asks before a sheet with unsaved changes closes, whether by a button, a swipe or a link. */
export function DiscardGuard({
  hasChanges,
  isFinished,
  onFinished = router.back,
  ...text
}: DiscardGuardProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  // Going back closes the top sheet, so it waits until this sheet is on top.
  useEffect(() => {
    if (isFinished && isFocused) onFinished();
  }, [isFinished, isFocused, onFinished]);

  return (
    <ConfirmDialog
      {...text}
      isOpen={blockedAction !== null}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
