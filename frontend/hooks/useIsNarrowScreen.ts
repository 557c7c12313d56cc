import { useWindowDimensions } from 'react-native';

/** Below this width, at the default text size, a long name would break inside a word. */
const MIN_REGULAR_WIDTH = 370;

export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
