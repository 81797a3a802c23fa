import { Toast, type ToastItemRenderProps } from '@tamagui/toast/v2';
import { useIsFocused } from 'expo-router';
import { XStack } from 'tamagui';

import { SPACE } from '@/constants/design/layout';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VIEWPORT_STYLE = { position: 'absolute', left: SPACE.lg, right: SPACE.lg, bottom: SPACE.md } as const;

function ToastContent({ toast, handleClose }: Omit<ToastItemRenderProps, 'index'>) {
  const action = toast.data?.action as Action | undefined;

  return (
    <XStack
      minHeight={48}
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$lg"
      borderRadius="$card"
      backgroundColor="$toastBackground"
      boxShadow="0 8px 20px $raisedShadowColor"
    >
      {toast.type === 'success' && <Icon name="checkCircle" size={18} color="$toastSuccessColor" />}
      {toast.type === 'info' && <Icon name="info" size={18} color="$toastActionColor" />}
      {toast.type === 'error' && <Icon name="alert" size={18} color="$toastErrorColor" />}
      <Text flex={1} marginVertical="$md" fontSize={14} lineHeight={19} color="$toastColor" numberOfLines={3}>
        {String(toast.title)}
      </Text>
      {action && (
        <Touchable
          alignItems="flex-end"
          onPress={() => {
            handleClose();
            action.onPress();
          }}
        >
          <Text variant="row" color="$toastActionColor">
            {action.label}
          </Text>
        </Touchable>
      )}
    </XStack>
  );
}

function renderToast({ toast, index, handleClose }: ToastItemRenderProps) {
  // A replaced toast stays mounted, without content, because its item owns the timer that removes it.
  // The default tabIndex of 0 would make the item one VoiceOver element, which hides its button.
  return (
    <Toast.Item unstyled tabIndex={-1} toast={toast} index={index}>
      {index === 0 && <ToastContent toast={toast} handleClose={handleClose} />}
    </Toast.Item>
  );
}

/** A native sheet covers the root view, so each screen and sheet draws the toasts while it is focused. */
export function ToastViewport() {
  if (!useIsFocused()) return null;

  return (
    <Toast.Viewport unstyled role="region" portalToRoot={false} style={VIEWPORT_STYLE}>
      <Toast.List renderItem={renderToast} />
    </Toast.Viewport>
  );
}
