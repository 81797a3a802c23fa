import { useState } from 'react';
import { YStack } from 'tamagui';

import { RADIUS, SPACE } from '@/constants/design/layout';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { usePalette } from './usePalette';

const FRAME_STYLE = {
  paddingHorizontal: 14,
  paddingVertical: SPACE.md,
  borderWidth: 1,
  borderRadius: RADIUS.input,
};

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  error?: string;
}

/** A framed input with its label above and its error below. */
export function TextField({ error, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accentColor : palette.grabberColor;

  return (
    <YStack gap={6}>
      <Text aria-hidden variant="label" color="$secondaryColor" paddingHorizontal={2}>
        {inputProps.label}
      </Text>
      <TextInput
        {...inputProps}
        style={[
          FRAME_STYLE,
          {
            minHeight: inputProps.multiline ? 84 : 48,
            borderColor: error === undefined ? validBorderColor : palette.errorColor,
            backgroundColor: palette.cardBackground,
          },
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <FieldError message={error} />
    </YStack>
  );
}
