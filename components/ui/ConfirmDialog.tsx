import { AlertDialog, XStack } from 'tamagui';

import { Heading } from './Heading';
import { Text } from './Text';

const BUTTON_FRAME = {
  flex: 1,
  minHeight: '$true',
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 0,
  borderRadius: '$card',
} as const;

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either button. */
  onClose: () => void;
}

/** Confirms a destructive action. On iOS, Tamagui reads the text and handlers from this tree into a system alert. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  return (
    <AlertDialog native open={isOpen} onOpenChange={(isNowOpen) => !isNowOpen && onClose()}>
      <AlertDialog.Trigger display="none" />
      <AlertDialog.Portal>
        <AlertDialog.Overlay key="overlay" backgroundColor="$scrimColor" />
        <AlertDialog.Content
          key="content"
          unstyled
          width={296}
          padding={20}
          gap="$sm"
          borderRadius="$sheet"
          backgroundColor="$cardBackground"
        >
          <AlertDialog.Title unstyled asChild>
            <Heading>{title}</Heading>
          </AlertDialog.Title>
          <AlertDialog.Description unstyled asChild>
            <Text color="$secondaryColor">{message}</Text>
          </AlertDialog.Description>
          <XStack gap="$sm" marginTop="$md">
            <AlertDialog.Cancel {...BUTTON_FRAME} aria-label={cancelLabel} backgroundColor="$chipBackground">
              <Text variant="row">{cancelLabel}</Text>
            </AlertDialog.Cancel>
            <AlertDialog.Destructive
              {...BUTTON_FRAME}
              aria-label={confirmLabel}
              backgroundColor="$errorBackground"
              onPress={() => onConfirm()}
            >
              <Text variant="row" color="$errorColor">
                {confirmLabel}
              </Text>
            </AlertDialog.Destructive>
          </XStack>
        </AlertDialog.Content>
      </AlertDialog.Portal>
    </AlertDialog>
  );
}
