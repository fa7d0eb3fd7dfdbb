import type { ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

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
      <Defs>
        <LinearGradient id="dust" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={dustColor} stopOpacity={0} />
          <Stop offset={1} stopColor={dustColor} stopOpacity={0.9} />
        </LinearGradient>
      </Defs>
      <G fill="url(#dust)">
        <Path d="M-30 2c-1-8-7-11-12-10-2-9-12-12-19-8-3-14-20-18-29-10-6-18-30-21-40-8-10-18-38-18-47-2-14-16-44-12-53 4v52z" />
        <Path d="M-30 2c-6-7-16-8-22-5-5-9-17-9-23-4-7-12-24-11-30-3-10-12-30-10-37 0l-18 26z" />
      </G>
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
