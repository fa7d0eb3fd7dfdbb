import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors, useThemeScheme } from '@/shared/ui';
import { RallyRider } from './RallyRider';

const PALETTES = {
  light: {
    skyTop: '#FFF4E6',
    horizon: '#FFB677',
    sun: '#FFFBF2',
    mountains: '#F5A06C',
    farDune: '#EE8047',
    farDuneShadow: '#E26A33',
    dune: '#D9480F',
    duneShadow: '#B23408',
    nearDune: '#7D2306',
    dust: '#FFF1DF',
    rider: '#3A1405',
  },
  dark: {
    skyTop: '#15131C',
    horizon: '#8A3519',
    sun: '#FFB877',
    mountains: '#6B2917',
    farDune: '#B5491C',
    farDuneShadow: '#8C3615',
    dune: '#74290F',
    duneShadow: '#521D0C',
    nearDune: '#30140B',
    dust: '#F0935A',
    rider: '#170A06',
  },
};

/** The radius and opacity of the sun and of its two halos. */
const SUN_CIRCLES = [
  [150, 0.1],
  [114, 0.2],
  [82, 1],
];

/** Fills its parent. A low parent crops the sky. */
export function DesertScene(): ReactElement {
  const palette = PALETTES[useThemeScheme()];
  const { background } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 560" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.15} stopColor={palette.skyTop} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={400} fill="url(#sky)" />
      {SUN_CIRCLES.map(([radius, opacity]) => (
        <Circle key={radius} cx={250} cy={288} r={radius} fill={palette.sun} opacity={opacity} />
      ))}
      <Path
        d="M0 306l16-5 9-22h38l7 17 17 5 6-11h17l10 27 42 24 130 10 34-17 8-19h26l6 12 24 8v90H0z"
        fill={palette.mountains}
      />
      <Path
        d="M0 356q36-4 74-26 70 40 170 44 70-2 104-26 22 12 42 16v110H0z"
        fill={palette.farDune}
      />
      <Path
        d="M74 330c-14 22 30 30 4 70h166v-26q-100-4-170-44zM348 348c-8 16 18 24 6 60h36v-44q-20-4-42-16z"
        fill={palette.farDuneShadow}
      />
      <G transform="translate(246 353) rotate(-15) scale(1.15)">
        <RallyRider color={palette.rider} dustColor={palette.dust} />
      </G>
      <Path d="M0 404c90-4 170-36 282-60q48 36 108 48v168H0z" fill={palette.dune} />
      <Path
        d="M282 344c-34 34 56 52-10 104l-60 50h180V392q-60-12-108-48z"
        fill={palette.duneShadow}
      />
      <Path
        d="M-4 432c90-8 150-48 222-69"
        fill="none"
        stroke={palette.dust}
        strokeWidth={2.5}
        strokeDasharray="7 8"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path d="M0 462c110-34 230 34 390-8v106H0z" fill={palette.nearDune} />
      <Path d="M0 522c120-34 250 16 390-20v62H0z" fill={background} />
    </Svg>
  );
}
