import { AccessibilityInfo } from 'react-native';
import { XStack } from 'tamagui';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' accessible names: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  function changeValue(delta: number) {
    playSelectionHaptic();
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(String(value + delta));
  }

  return (
    <XStack alignItems="center" marginVertical={-6}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="outlined"
        color="$accentColor"
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="button" minWidth={32} textAlign="center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="outlined"
        color="$accentColor"
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </XStack>
  );
}
