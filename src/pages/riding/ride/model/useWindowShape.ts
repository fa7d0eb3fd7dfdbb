import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** In a compact window the instruments shrink, so that three notes still fit. */
export function useWindowShape(): { isLandscape: boolean; isCompact: boolean } {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height < MIN_REGULAR_HEIGHT };
}
