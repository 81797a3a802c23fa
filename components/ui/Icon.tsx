import Feather from '@expo/vector-icons/Feather';
import { SymbolView } from 'expo-symbols';
import { useTheme, View } from 'tamagui';

import type { ColorToken } from '@/constants/design/colors';

import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** SymbolView scales a symbol to fill its frame, which makes these bare strokes look larger than the others. */
const STROKE_SYMBOL_PATTERN = /^(chevron\.\w+|checkmark|xmark|plus|minus|arrow\.(up|down))$/;
const STROKE_SYMBOL_SCALE = 0.72;

/** Decorative: the control that contains the icon supplies the accessible name. */
export function Icon({ name, size = 20, color = '$secondaryColor' }: IconProps) {
  const tintColor = useTheme()[color]?.val;
  const [symbolName, featherName] = ICONS[name];

  return (
    <View aria-hidden width={size} height={size} alignItems="center" justifyContent="center">
      <SymbolView
        name={symbolName}
        size={STROKE_SYMBOL_PATTERN.test(symbolName) ? size * STROKE_SYMBOL_SCALE : size}
        weight="medium"
        tintColor={tintColor}
        fallback={<Feather name={featherName} size={size} color={tintColor} />}
      />
    </View>
  );
}
