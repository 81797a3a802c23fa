import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useTheme } from 'tamagui';

import type { ColorToken } from '@/constants/design/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/design/typography';

const VARIANTS = {
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, letterSpacing: -0.3 },
  field: { fontFamily: FONT_FAMILIES.body, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15 },
};

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

/** A themed input without a frame. */
export function TextInput({
  label,
  variant = 'field',
  color = '$color',
  style,
  ...inputProps
}: TextInputProps) {
  const theme = useTheme();

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={theme.captionColor.val}
      selectionColor={theme.accentColor.val}
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[VARIANTS[variant], { color: theme[color]?.val }, style]}
      {...inputProps}
    />
  );
}
