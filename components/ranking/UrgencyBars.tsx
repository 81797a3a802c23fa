import Svg, { Rect } from 'react-native-svg';
import { View } from 'tamagui';

import { usePalette } from '@/components/ui/usePalette';
import { useAppSelector } from '@/hooks/useAppSelector';
import { getUrgencyLevel } from '@/lib/dates/dueDate';
import type { DueDate } from '@/types/task';

const BAR_HEIGHTS = [8, 12, 16, 20];
const BAR_WIDTH = 5;
const BAR_PITCH = 8;
const WIDTH = BAR_PITCH * (BAR_HEIGHTS.length - 1) + BAR_WIDTH;
const HEIGHT = Math.max(...BAR_HEIGHTS);

export function UrgencyBars({ due }: { due: DueDate }) {
  const palette = usePalette();
  const level = useAppSelector(({ now }) => getUrgencyLevel(due, now));
  const activeColor = level === BAR_HEIGHTS.length ? palette.onAccentUrgentColor : palette.onAccentColor;

  return (
    <View accessible role="img" aria-label={`Urgency ${level} of ${BAR_HEIGHTS.length}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * BAR_PITCH}
            y={HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={2}
            fill={index < level ? activeColor : palette.onAccentTrackColor}
          />
        ))}
      </Svg>
    </View>
  );
}
