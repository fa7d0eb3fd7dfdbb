import { PixelRatio, Platform } from 'react-native';
import { DASH_PATTERN } from '@/shared/map';

/** iOS allocates one span per dash, also for the part of a line that is outside the screen. */
const MAX_DASH_COUNT = 2000;

/** Google Maps measures `lineDashPattern` in physical pixels on Android, and in metres on iOS. */
export function convertDashPattern(metersPerPixel: number, lineLengthM: number): number[] {
  if (Platform.OS === 'android') return DASH_PATTERN.map((length) => length * PixelRatio.get());
  const [dashLength, gapLength] = DASH_PATTERN;
  const minMetersPerPixel = lineLengthM / (MAX_DASH_COUNT * (dashLength + gapLength));
  return DASH_PATTERN.map((length) => length * Math.max(metersPerPixel, minMetersPerPixel));
}
