import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { iconSizes, type ColorName } from '../../config';
import { Icon } from '../content/Icon';
import { TONE_STYLES, type Tone } from '../content/tones';
import { useColors } from '../theme/ThemeScope';

const SIZE = { width: 256, height: 152 };
const SUN_CENTER = { cx: 128, cy: 66 };

const TERRAIN_COLORS: Record<Tone, ColorName> = {
  neutral: 'trail',
  strong: 'trail',
  accent: 'accent',
  success: 'success',
  warning: 'speedZone',
  danger: 'danger',
};

/** From back to front: two mesas, the far dune, the near dune and its shadow. */
const TERRAIN_LAYERS = [
  { opacity: 0.2, path: 'M22 132l14-24 10-3 6-15h22l5 12 10 3 14 27z' },
  { opacity: 0.2, path: 'M166 132l16-22 5-13h17l4 9 12 4 14 22z' },
  { opacity: 0.36, path: 'M0 138q36-5 66-26 44 22 110 22l-48 12z' },
  { opacity: 0.62, path: 'M0 138c66 0 106-16 168-32q40 27 88 32-128 26-256 0z' },
  { opacity: 0.85, path: 'M168 106c-18 16 24 22-14 44.5q51-2 102-12.500-48-5-88-32z' },
];

/** Shows `icon` in a sun above dunes, all in the colour of `tone`. */
export function DuneIllustration({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const colors = useColors();
  const iconColor = TONE_STYLES[tone].color;
  const fill = colors[TERRAIN_COLORS[tone]];
  return (
    <View aria-hidden className="items-center">
      <Svg {...SIZE}>
        <Circle {...SUN_CENTER} r={66} fill={fill} opacity={0.06} />
        <Circle {...SUN_CENTER} r={48} fill={fill} opacity={0.1} />
        {TERRAIN_LAYERS.map(({ path, opacity }) => (
          <G key={path}>
            {/* The opaque copy hides the layers behind this one. */}
            <Path d={path} fill={colors.surface} />
            <Path d={path} fill={fill} opacity={opacity} />
          </G>
        ))}
        <Path
          d="M62 143c36-4 62-14 92-27"
          fill="none"
          stroke={colors.surface}
          strokeWidth={2}
          strokeDasharray="5 6"
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute" style={{ top: SUN_CENTER.cy - iconSizes.xl / 2 }}>
        <Icon icon={icon} size="xl" color={iconColor} />
      </View>
    </View>
  );
}
