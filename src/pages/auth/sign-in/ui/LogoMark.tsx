import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colorsByScheme, sizes } from '@/shared/config';

const { accent, onAccent } = colorsByScheme.light;

/** A tulip diagram, as in the app icon and on the server's pages. */
export function LogoMark(): ReactElement {
  return (
    <Svg aria-hidden width={sizes.avatar} height={sizes.avatar} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={9} fill={accent} />
      <Path
        d="M11.5 17q0-5.5-4-9"
        fill="none"
        stroke={onAccent}
        strokeWidth={2.2}
        strokeLinecap="round"
        opacity={0.55}
      />
      <Path
        d="M11.5 24v-7.5l7.5-5.4"
        fill="none"
        stroke={onAccent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="m25 7-3.7 8.6-5.6-7.9z" fill={onAccent} />
      <Circle cx={11.5} cy={24} r={3} fill={onAccent} />
    </Svg>
  );
}
