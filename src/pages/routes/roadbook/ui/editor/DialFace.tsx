import { advancePose } from '@dustbook/core/tulip';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '@/shared/ui';
import { DRAG_STEP_DEG } from '../../model/dialAngle';

export const DIAL_RADIUS = 88;
const HANDLE_RADIUS = 21;
const NEEDLE_LENGTH = DIAL_RADIUS - HANDLE_RADIUS;
const NEEDLE_WIDTH = 6;
const HANDLE_ARROW_WIDTH = 3;
const TICK_WIDTH = 1.5;
const MINOR_TICK_LENGTH = 4;
const MAJOR_TICK_LENGTH = 10;
const MAJOR_TICK_STEP_DEG = 45;
/** An arrow that points up, centred on the origin. */
const HANDLE_ARROW_PATH = 'M0 9V-9M-8 -1L0 -9L8 -1';

function getDialPoint(angleDeg: number, radius: number): { x: number; y: number } {
  return advancePose({ x: DIAL_RADIUS, y: DIAL_RADIUS, headingDeg: angleDeg }, radius);
}

function formatTickPath(stepDeg: number, tickLength: number): string {
  const outerRadius = DIAL_RADIUS - NEEDLE_WIDTH;
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const start = getDialPoint(index * stepDeg, outerRadius);
    const end = getDialPoint(index * stepDeg, outerRadius - tickLength);
    return `M${start.x} ${start.y}L${end.x} ${end.y}`;
  }).join('');
}

const TICK_PATH =
  formatTickPath(DRAG_STEP_DEG, MINOR_TICK_LENGTH) +
  formatTickPath(MAJOR_TICK_STEP_DEG, MAJOR_TICK_LENGTH);

export function DialFace({ angleDeg }: { angleDeg: number }): ReactElement {
  const colors = useColors();
  const entry = getDialPoint(180, NEEDLE_LENGTH - NEEDLE_WIDTH);
  const handle = getDialPoint(angleDeg, NEEDLE_LENGTH);
  const needleProps = { x1: DIAL_RADIUS, y1: DIAL_RADIUS, strokeWidth: NEEDLE_WIDTH };
  return (
    <Svg
      width={2 * DIAL_RADIUS}
      height={2 * DIAL_RADIUS}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={DIAL_RADIUS} cy={DIAL_RADIUS} r={DIAL_RADIUS} fill={colors.muted} />
      <Path d={TICK_PATH} stroke={colors.secondary} strokeWidth={TICK_WIDTH} />
      <Line {...needleProps} x2={entry.x} y2={entry.y} stroke={colors.border} />
      <Line {...needleProps} x2={handle.x} y2={handle.y} stroke={colors.tulipRoute} />
      <Circle cx={handle.x} cy={handle.y} r={HANDLE_RADIUS} fill={colors.tulipRoute} />
      <Path
        d={HANDLE_ARROW_PATH}
        transform={`translate(${handle.x} ${handle.y}) rotate(${angleDeg})`}
        stroke={colors.background}
        strokeWidth={HANDLE_ARROW_WIDTH}
      />
    </Svg>
  );
}
