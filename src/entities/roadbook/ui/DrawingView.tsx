import type { Drawing, Palette } from '@dustbook/core/drawing';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/shared/ui';

/** Draws a tulip or a symbol in the colours of the theme. Without `size` it fills its parent. */
export function DrawingView({ drawing, size }: { drawing: Drawing; size?: number }): ReactElement {
  const { rule, tulipRoute, danger, water, background } = useColors();
  const palette: Palette = { ink: rule, route: tulipRoute, danger, water, background };
  return (
    <Svg
      width={size ?? '100%'}
      height={size ?? '100%'}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
    >
      {drawing.shapes.map((shape, index) =>
        shape.paint === 'fill' ? (
          <Path key={`fill-${index}`} d={shape.path} fill={palette[shape.color]} />
        ) : (
          <Path
            key={`stroke-${index}`}
            d={shape.path}
            fill="none"
            stroke={palette[shape.color]}
            strokeWidth={shape.strokeWidth}
            strokeLinecap={shape.lineCap}
            strokeLinejoin="round"
            strokeDasharray={shape.dash.length > 0 ? shape.dash : 'none'}
          />
        )
      )}
    </Svg>
  );
}
