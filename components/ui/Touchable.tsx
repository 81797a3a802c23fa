import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle as NativeViewStyle } from 'react-native';
import { useStyle, type ViewStyle } from 'tamagui';

import { MIN_TOUCH_SIZE } from '@/constants/design/layout';

import type { Action } from './action';

type ForwardedProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'aria-selected' | 'accessibilityHint' | 'testID'
>;

export interface TouchableProps extends ForwardedProps, ViewStyle {
  children?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Offered in VoiceOver's Actions rotor. */
  accessibilityActions?: Action[];
}

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: a 44 pt target with pressed feedback. It accepts Tamagui style props. */
export function Touchable({
  children,
  onPress,
  onLongPress,
  isDisabled = false,
  role = 'button',
  'aria-label': label,
  'aria-checked': isChecked,
  'aria-expanded': isExpanded,
  'aria-selected': isSelected,
  accessibilityHint,
  accessibilityActions,
  testID,
  ...styleProps
}: TouchableProps) {
  const style = useStyle({
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: styleProps.flexDirection === 'row' ? 'flex-start' : 'center',
    ...styleProps,
  }) as NativeViewStyle;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      accessibilityActions={accessibilityActions?.map((action) => ({
        name: action.label,
        label: action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        accessibilityActions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      testID={testID}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
    >
      {children}
    </Pressable>
  );
}
