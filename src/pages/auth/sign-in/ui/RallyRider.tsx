import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** The `x`, `y`, radius and opacity of each circle of the dust cloud. */
const DUST_CIRCLES = [
  [-38, -4, 7, 0.9],
  [-50, -7, 11, 0.8],
  [-68, -9, 16, 0.65],
  [-93, -13, 22, 0.5],
  [-124, -15, 27, 0.36],
  [-161, -20, 34, 0.24],
  [-204, -22, 40, 0.14],
];

/** An SVG group that faces right. Its origin is on the ground, between the wheels. */
export function RallyRider({
  color,
  dustColor,
}: {
  color: string;
  dustColor: string;
}): ReactElement {
  return (
    <G>
      {DUST_CIRCLES.map(([x, y, radius, opacity]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={dustColor} opacity={opacity} />
      ))}
      <G fill="none" stroke={color}>
        {[-25, 26].map((x) => (
          <G key={x}>
            <Circle cx={x} cy={-13} r={11} strokeWidth={3.4} />
            <Circle cx={x} cy={-13} r={13} strokeWidth={1.6} strokeDasharray="2.2 1.88" />
          </G>
        ))}
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d="M-25-13l21-5M26-13 13-44l-4-5M-15-17l6-12" strokeWidth={3.2} />
          <Path d="M-5-20l3-17-12-13" strokeWidth={7.5} />
          <Path d="M-13-51 0-63" strokeWidth={11} />
          <Path d="M1-63v9l8 5" strokeWidth={4.2} />
        </G>
      </G>
      <G fill={color}>
        <Path d="M-41-39l24 3H-2l8-6 9-2 1-13 4 1 6 13-2 8q9-1 16 4l-20 1-8 8-4 9H-7l-7-13-18-5z" />
        <Circle cx={8} cy={-71} r={6.4} />
        <Path d="M7-77.4l13 1.4-7 3zM8-65l9-1-3-5z" />
      </G>
    </G>
  );
}
