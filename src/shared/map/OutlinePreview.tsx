import { computeBounds } from '@dustbook/core/geometry';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { decodeOutline } from '../lib/lines';
import { useColors } from '../ui';
import { createScreenProjection, NO_INSETS, resolveCamera, type ViewSize } from './camera';

const STROKE_WIDTH = 2.5;
const END_RADIUS = 3.5;

/** Draws an encoded outline, scaled from a `width` by `height` box to fit its parent. */
export const OutlinePreview = memo(function OutlinePreview({
  outline,
  ...size
}: ViewSize & { outline: string }): ReactElement | null {
  const colors = useColors();
  const positions = decodeOutline(outline);
  if (positions.length === 0) return null;

  const camera = resolveCamera({ bounds: computeBounds(positions) }, size, NO_INSETS);
  const points = positions.map(createScreenProjection(camera, size, NO_INSETS).toScreen);
  const [start, finish] = [points[0], points[points.length - 1]];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
      <Circle cx={finish.x} cy={finish.y} r={END_RADIUS} fill={colors.text} />
      <Circle cx={start.x} cy={start.y} r={END_RADIUS} fill={colors.success} />
    </Svg>
  );
});
