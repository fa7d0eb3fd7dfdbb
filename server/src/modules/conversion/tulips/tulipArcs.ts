import { toRadians, type PlanePoint } from '@dustbook/core/geometry';
import type { TulipPose } from '@dustbook/core/roadbook';
import type { Surface } from '@dustbook/core/route';
import { advancePose } from '@dustbook/core/tulip';

export const SAMPLE_SPACING = 12;

/** A circular arc in the units of the tulip view box, before the tulip is scaled to fit. */
export interface TulipArc {
  start: TulipPose;
  length: number;
  turnDeg: number;
}

export interface SurfacedArc extends TulipArc {
  surface: Surface;
}

/** `fraction` is 0 at the start of the arc and 1 at its end. */
export function getArcPose({ start, length, turnDeg }: TulipArc, fraction: number): TulipPose {
  return advancePose(start, fraction * length, fraction * turnDeg);
}

/** Returns `pose` in the coordinates in which `origin` is at 0, 0 and points up. */
export function getRelativePose(pose: TulipPose, origin: TulipPose): TulipPose {
  const sine = Math.sin(toRadians(origin.headingDeg));
  const cosine = Math.cos(toRadians(origin.headingDeg));
  const deltaX = pose.x - origin.x;
  const deltaY = pose.y - origin.y;
  return {
    x: deltaX * cosine + deltaY * sine,
    y: deltaY * cosine - deltaX * sine,
    headingDeg: pose.headingDeg - origin.headingDeg,
  };
}

/** Returns points along a chain of arcs at intervals of `SAMPLE_SPACING`, and its end. */
export function sampleArcs(arcs: readonly TulipArc[]): PlanePoint[] {
  const points: PlanePoint[] = [];
  let offset = 0;
  for (const arc of arcs) {
    for (; offset < arc.length; offset += SAMPLE_SPACING) {
      points.push(getArcPose(arc, offset / arc.length));
    }
    offset -= arc.length;
  }
  points.push(getArcPose(arcs[arcs.length - 1], 1));
  return points;
}

/** Returns the distance from `point` to the nearest of `obstacles`, from `firstIndex` on. */
export function measureClearance(
  point: PlanePoint,
  obstacles: readonly PlanePoint[],
  firstIndex: number = 0
): number {
  let minSquaredDistance = Infinity;
  for (let index = firstIndex; index < obstacles.length; index++) {
    const deltaX = obstacles[index].x - point.x;
    const deltaY = obstacles[index].y - point.y;
    minSquaredDistance = Math.min(minSquaredDistance, deltaX * deltaX + deltaY * deltaY);
  }
  return Math.sqrt(minSquaredDistance);
}

/** Returns the first result with a clearance of `minClearance`, or else the clearest one. */
export function selectClearLayout<Option, Layout extends { clearance: number }>(
  options: readonly Option[],
  minClearance: number,
  createLayout: (option: Option) => Layout
): Layout {
  let best = createLayout(options[0]);
  for (let index = 1; index < options.length && best.clearance < minClearance; index++) {
    const layout = createLayout(options[index]);
    if (layout.clearance > best.clearance) best = layout;
  }
  return best;
}
