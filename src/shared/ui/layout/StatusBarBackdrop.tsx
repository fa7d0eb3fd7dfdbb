import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/ThemeScope';

const HEIGHT_TO_STATUS_BAR_RATIO = 2;
const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.9 },
  { offset: 0.4, opacity: 0.66 },
  { offset: 0.7, opacity: 0.22 },
  { offset: 0.88, opacity: 0.05 },
  { offset: 1, opacity: 0 },
];

/** Keeps the status bar legible over a base map, which is light in both themes. */
export function StatusBarBackdrop(): ReactElement {
  const { background } = useColors();
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_TO_STATUS_BAR_RATIO;
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0" style={{ height }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
