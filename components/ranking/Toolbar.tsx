import { XStack } from 'tamagui';

import { openScopeEditor } from '@/components/app/openSheet';
import type { Action } from '@/components/ui/action';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { endFocusSession, startFocusSession } from '@/stores/actions/focusSession';
import type { Scope } from '@/types/scope';

import { HistoryControl } from './HistoryControl';
import { useLayoutMetrics } from './useLayoutMetrics';

interface ToolbarButtonProps extends Action {
  icon: IconName;
  accessibilityLabel?: string;
  isActive?: boolean;
}

function ToolbarButton({ label, accessibilityLabel = label, isActive, ...props }: ToolbarButtonProps) {
  return useLayoutMetrics().isCompact ? (
    <IconButton
      {...props}
      label={accessibilityLabel}
      iconSize={17}
      variant={isActive ? 'primary' : 'outlined'}
    />
  ) : (
    <Pill {...props} label={label} aria-label={accessibilityLabel} isActive={isActive} />
  );
}

export function Toolbar({ scope }: { scope: Scope }) {
  const store = useAppStore();
  const hasFocusSession = useAppSelector(
    ({ focusSession }) => focusSession?.scopeId === scope.id && focusSession.active,
  );

  return (
    <XStack alignItems="center" gap={6} paddingBottom="$sm">
      <ToolbarButton
        label={scope.kind === 'workspace' ? 'Edit' : 'Plan'}
        icon="sliders"
        onPress={() => openScopeEditor(scope)}
      />
      {hasFocusSession ? (
        <ToolbarButton
          isActive
          label="End"
          accessibilityLabel="End focus session"
          icon="stop"
          onPress={() => endFocusSession(store)}
        />
      ) : (
        <ToolbarButton
          label="Focus"
          accessibilityLabel="Start focus session"
          icon="play"
          onPress={() => startFocusSession(store, scope.id)}
        />
      )}
      <HistoryControl />
    </XStack>
  );
}
