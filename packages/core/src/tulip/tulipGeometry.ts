import { toRadians } from '../geometry';
import type { TulipPose } from '../roadbook';

export const TULIP_WIDTH = 220;
export const TULIP_HEIGHT = 200;
/** Distance from the edge of the view box to the centre line of any stroke. */
export const TULIP_MARGIN = 18;
export const ARROWHEAD_LENGTH = 28;

/** Returns the pose at the end of an arc of `length` along which the heading changes by `turnDeg`. */
export function advancePose(pose: TulipPose, length: number, turnDeg: number = 0): TulipPose {
  const halfTurnRad = toRadians(turnDeg) / 2;
  const chordLength = halfTurnRad === 0 ? length : (length * Math.sin(halfTurnRad)) / halfTurnRad;
  const chordHeadingRad = toRadians(pose.headingDeg) + halfTurnRad;
  return {
    x: pose.x + chordLength * Math.sin(chordHeadingRad),
    y: pose.y - chordLength * Math.cos(chordHeadingRad),
    headingDeg: pose.headingDeg + turnDeg,
  };
}

/** Scales `arcs`, and moves them so that their origin is at `pose` and their top points along it. */
export function transformArcs(
  arcs: readonly number[],
  pose: TulipPose,
  scale: number = 1
): number[] {
  const sine = scale * Math.sin(toRadians(pose.headingDeg));
  const cosine = scale * Math.cos(toRadians(pose.headingDeg));
  const transformedArcs: number[] = [];
  for (let index = 0; index < arcs.length; index += 3) {
    const [x, y, turnDeg] = arcs.slice(index, index + 3);
    transformedArcs.push(pose.x + x * cosine - y * sine, pose.y + x * sine + y * cosine, turnDeg);
  }
  return transformedArcs;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the SVG path data of the triples described at `TulipStroke.arcs`. */
export function formatArcPath(arcs: readonly number[]): string {
  let path = `M${roundCoordinate(arcs[0])} ${roundCoordinate(arcs[1])}`;
  for (let index = 3; index < arcs.length; index += 3) {
    const [previousX, previousY, , x, y, turnDeg] = arcs.slice(index - 3, index + 3);
    const end = `${roundCoordinate(x)} ${roundCoordinate(y)}`;
    if (turnDeg === 0) {
      path += `L${end}`;
      continue;
    }
    const chordLength = Math.hypot(x - previousX, y - previousY);
    const radius = roundCoordinate(chordLength / 2 / Math.abs(Math.sin(toRadians(turnDeg) / 2)));
    const largeArcFlag = Math.abs(turnDeg) > 180 ? 1 : 0;
    const sweepFlag = turnDeg > 0 ? 1 : 0;
    path += `A${radius} ${radius} 0 ${largeArcFlag} ${sweepFlag} ${end}`;
  }
  return path;
}
