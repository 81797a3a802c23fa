import { useEffect, useRef } from 'react';
import { type ModalProps, View } from 'react-native';

/** Calls `onDismiss` after `visible` becomes false, as iOS does once the modal has closed. */
export function FakeModal({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed) onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? <View>{children}</View> : null;
}
