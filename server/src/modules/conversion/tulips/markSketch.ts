import type { PlanePoint } from '@dustbook/core/geometry';
import type { Tulip, TulipPose } from '@dustbook/core/roadbook';
import { advancePose } from '@dustbook/core/tulip';
import type { RouteEvent } from '../maneuvers/routeEvent';
import { findDeparturePose, type RouteSketch } from './routeSketch';
import { measureClearance } from './tulipArcs';

/** Offsets across the route that a mark covers. */
const MARK_OFFSETS = [-32, -20, 20, 32];
/** A mark with less clearance is left out. The text and the symbol still name the landmark. */
const MIN_MARK_CLEARANCE = 16;

/** The mark of a landmark or of the finish. */
export interface MarkSketch {
  kind: Tulip['landmarks'][number]['kind'];
  pose: TulipPose;
  points: PlanePoint[];
}

/** Returns the marks that cover neither `branchPoints` nor each other. */
export function sketchMarks(
  sketch: RouteSketch,
  events: readonly RouteEvent[],
  branchPoints: readonly PlanePoint[]
): MarkSketch[] {
  const marks: MarkSketch[] = [];
  for (const { kind, landmark, distM } of events) {
    if (kind !== 'landmark' && kind !== 'finish') continue;
    const pose = findDeparturePose(sketch, distM);
    const points = MARK_OFFSETS.map((offset) =>
      advancePose({ ...pose, headingDeg: pose.headingDeg + 90 }, offset * sketch.lineUnit)
    );
    const obstacles = marks.flatMap((mark) => mark.points);
    // A ford has its own colour, so it stays legible across a branch.
    if (landmark !== 'ford') obstacles.push(...branchPoints);
    const minClearance = MIN_MARK_CLEARANCE * sketch.lineUnit;
    if (points.every((point) => measureClearance(point, obstacles) >= minClearance)) {
      marks.push({ kind: landmark ?? 'finish', pose, points });
    }
  }
  return marks;
}
