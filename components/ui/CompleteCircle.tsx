import { useState } from 'react';
import { View } from 'tamagui';

import { Appear } from './Appear';
import { playSuccessHaptic } from './haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** How long the check is visible before `onComplete` runs. */
export const COMPLETE_DELAY_MS = 350;

const VARIANTS = {
  row: { diameter: 24, borderWidth: 1.5, borderColor: '$controlBorderColor' },
  onGradient: { diameter: 32, borderWidth: 2, borderColor: '$onAccentColor' },
} as const;

interface CompleteCircleProps {
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onComplete: () => void;
}

export function CompleteCircle({ label, variant = 'row', isDisabled, onComplete }: CompleteCircleProps) {
  const [isChecked, setIsChecked] = useState(false);
  const { diameter, ...border } = VARIANTS[variant];
  const circle = { width: diameter, height: diameter, borderRadius: '$full' } as const;

  function startCompletion() {
    if (isChecked) return;
    setIsChecked(true);
    playSuccessHaptic();
    // The timer is not cleared on unmount: leaving the screen must not cancel the completion.
    setTimeout(() => {
      onComplete();
      setIsChecked(false);
    }, COMPLETE_DELAY_MS);
  }

  return (
    <Touchable aria-label={label} alignItems="center" isDisabled={isDisabled} onPress={startCompletion}>
      {isChecked ? (
        <Appear initialScale={0.5}>
          <View
            {...circle}
            alignItems="center"
            justifyContent="center"
            backgroundColor="$successActionBackground"
          >
            <Icon name="check" size={diameter * 0.65} color="$onAccentColor" />
          </View>
        </Appear>
      ) : (
        <View {...circle} {...border} />
      )}
    </Touchable>
  );
}
