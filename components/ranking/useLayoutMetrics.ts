import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/design/typography';

const MIN_REGULAR_WIDTH = 385;
const MIN_REGULAR_HEIGHT = 640;

/** The top slot and the choices have fixed heights, so the choices stay in position between answers. */
export function useLayoutMetrics() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = clamp(fontScale, 1, MAX_FONT_SCALE.content);
  const isShort = height / scale < MIN_REGULAR_HEIGHT;
  return {
    /** True when secondary labels do not fit beside their icons. */
    isCompact: width / scale < MIN_REGULAR_WIDTH,
    /** True when two full-size choices do not fit below the top slot. */
    isShort,
    topSlotHeight: (isShort ? 38 : 48) + 120 * scale,
    questionHeight: 44 * scale,
    choiceHeight: 26 + 70 * scale,
    denseChoiceHeight: 10 + 62 * scale,
  };
}
