import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone or with large text, where the parts of a row do not fit side by side. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
