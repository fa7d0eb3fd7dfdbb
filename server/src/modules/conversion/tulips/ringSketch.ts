import { toRadians } from '@dustbook/core/geometry';
import type { RingShape } from '../maneuvers/routeEvent';
import { selectBranchLength } from './branchPositions';
import { RING_RADIUS } from './routeArcs';
import type { RouteSketch } from './routeSketch';
import { getArcPose, type SurfacedArc } from './tulipArcs';

/** The least distance between two exits along the ring. */
const MIN_RING_EXIT_SPACING = 20;

function sketchRingExits(ringArc: SurfacedArc, exitCount: number, length: number): SurfacedArc[] {
  return Array.from({ length: exitCount }, (_, index) => {
    const { x, y, headingDeg } = getArcPose(ringArc, (index + 1) / (exitCount + 1));
    const start = { x, y, headingDeg: headingDeg - Math.sign(ringArc.turnDeg) * 90 };
    return { start, length, turnDeg: 0, surface: ringArc.surface };
  });
}

/**
 * Draws the rest of the ring of which `riddenArc` is a part, every exit that the rider counts, and
 * as many of the later exits as have space.
 */
export function sketchRing(
  sketch: RouteSketch,
  riddenArc: SurfacedArc,
  ring: RingShape
): SurfacedArc[] {
  const restDeg = 360 - Math.abs(riddenArc.turnDeg);
  const rest = {
    start: getArcPose(riddenArc, 1),
    length: RING_RADIUS * toRadians(restDeg),
    turnDeg: Math.sign(riddenArc.turnDeg) * restDeg,
    surface: riddenArc.surface,
  };
  const exitLength = selectBranchLength(sketch, 'ringExit');
  const gapCount = Math.floor(rest.length / (MIN_RING_EXIT_SPACING * sketch.lineUnit));
  const laterExitCount = Math.min(ring.laterExitCount, Math.max(0, gapCount - 1));
  return [
    rest,
    ...sketchRingExits(riddenArc, ring.skippedExitCount, exitLength),
    ...sketchRingExits(rest, laterExitCount, exitLength),
  ];
}
