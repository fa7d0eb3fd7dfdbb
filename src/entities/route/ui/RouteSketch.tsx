import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/shared/ui';

const CONTOUR_PATH = 'M-20-3c2-11 13-14 21-11s19-2 21 8-6 11-12 15-10 6-18 3-13-7-12-15z';
const CONTOUR_SCALES = [0.6, 1.3, 2.1, 3, 4];
const HILL_TRANSFORMS = ['translate(62 6) rotate(-20)', 'translate(262 142) rotate(160)'];
const RIVER_PATH = 'M128 156c4-30 34-38 36-70s38-50 44-92';
const TRACK_PATH = 'M48 110c26 8 44-2 58-20s30-8 50-4 34-10 50-26';
const OFF_PISTE_PATH = 'M206 60c22-20 50 6 68-4s24-16 38-18';
const CONTROL_POINTS = [
  { cx: 106, cy: 90 },
  { cx: 206, cy: 60 },
];

/** A decorative map with a drawn route. */
export function RouteSketch(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="h-thumbnail bg-sand">
      <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round">
          {HILL_TRANSFORMS.map((transform) => (
            <G key={transform} transform={transform} stroke={colors.trail} opacity={0.28}>
              {CONTOUR_SCALES.map((scale) => (
                <Path
                  key={scale}
                  d={CONTOUR_PATH}
                  transform={`scale(${scale})`}
                  strokeWidth={1 / scale}
                />
              ))}
            </G>
          ))}
          <Path d={RIVER_PATH} stroke={colors.speedZoneEnd} strokeWidth={30} opacity={0.16} />
          <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={2.5} opacity={0.5} />
          <Path d={`${TRACK_PATH}${OFF_PISTE_PATH}`} stroke={colors.surface} strokeWidth={8} />
          <G stroke={colors.accent} strokeWidth={4}>
            <Path d={TRACK_PATH} />
            <Path d={OFF_PISTE_PATH} strokeDasharray="3 8" />
          </G>
        </G>
        <G fill={colors.surface} stroke={colors.text} strokeWidth={2.5}>
          {CONTROL_POINTS.map((center) => (
            <Circle key={center.cx} {...center} r={6} />
          ))}
        </G>
        <G stroke={colors.surface} strokeWidth={2.5}>
          <Circle cx={48} cy={110} r={8} fill={colors.success} />
          <Circle cx={312} cy={38} r={8} fill={colors.text} />
        </G>
      </Svg>
    </View>
  );
}
