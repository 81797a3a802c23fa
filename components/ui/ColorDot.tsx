import { View } from 'tamagui';

interface ColorDotProps {
  /** A color value such as `#RRGGBB`, not a token. */
  color: string;
  size?: number;
  /** Adds a white ring, which separates the dot from the gradient card. */
  hasRing?: boolean;
}

export function ColorDot({ color, size = 8, hasRing = false }: ColorDotProps) {
  return (
    <View
      width={size}
      height={size}
      borderRadius="$full"
      borderWidth={hasRing ? 1.5 : 0}
      borderColor="$onAccentColor"
      style={{ backgroundColor: color }}
    />
  );
}
