import { View } from 'tamagui';

import { Icon } from './Icon';

const SIZE = 24;

/** Draws the box only. The enclosing `Touchable` has `role="checkbox"`, so that the whole row is the target. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      width={SIZE}
      height={SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius={7}
      borderWidth={isChecked ? 0 : 1.5}
      borderColor="$controlBorderColor"
      backgroundColor={isChecked ? '$buttonBackground' : 'transparent'}
    >
      {isChecked && <Icon name="check" size={16} color="$onAccentColor" />}
    </View>
  );
}
