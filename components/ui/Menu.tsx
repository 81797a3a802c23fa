import { useEffect, useRef } from 'react';
import { AppState, Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { SPACE } from '@/constants/design/layout';

import { MenuPanel, type MenuSection } from './MenuPanel';
import type { MenuItem } from './MenuRow';

export type { MenuItem, MenuSection };

interface MenuProps {
  isOpen: boolean;
  title?: string;
  sections: MenuSection[];
  onClose: () => void;
}

/**
 * The selected item's `onPress` runs after the dismissal, because iOS cannot present a sheet or an alert
 * while a modal is closing. The menu must therefore stay mounted when `isOpen` becomes false.
 */
export function Menu({ isOpen, title, sections, onClose }: MenuProps) {
  const insets = useSafeAreaInsets();
  const selectedItemRef = useRef<MenuItem | null>(null);

  // A widget link can present a sheet, which dismisses the modal natively without any callback.
  useEffect(() => {
    if (!isOpen) return;
    const subscription = AppState.addEventListener('change', onClose);
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function selectItem(item: MenuItem) {
    selectedItemRef.current = item;
    onClose();
  }

  function runSelectedItem() {
    const selectedItem = selectedItemRef.current;
    selectedItemRef.current = null;
    selectedItem?.onPress();
  }

  return (
    <Modal
      transparent
      aria-label={title ?? 'Menu'}
      visible={isOpen}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
      onDismiss={runSelectedItem}
    >
      <View
        testID="menu"
        flex={1}
        alignItems="center"
        justifyContent="flex-end"
        paddingHorizontal="$md"
        paddingTop={insets.top + SPACE.xxl}
        paddingBottom={Math.max(insets.bottom, SPACE.md)}
        backgroundColor="$scrimColor"
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <MenuPanel
          isOpen={isOpen}
          title={title}
          sections={sections}
          onSelect={selectItem}
          onCancel={onClose}
        />
      </View>
    </Modal>
  );
}
