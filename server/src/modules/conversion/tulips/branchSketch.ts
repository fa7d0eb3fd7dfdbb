import type { PlanePoint } from '@dustbook/core/geometry';
import type { PositionedBranch } from './branchPositions';
import type { RouteSketch } from './routeSketch';
import {
  getArcPose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
  type SurfacedArc,
} from './tulipArcs';

const MAX_CURVE_DEG = 35;
const MIN_CURVE_DEG = 12;
const MIN_CLEARANCE = 23;
/** Less is enough at a turn, where a crossing without its rear arm would look like a fork. */
const MIN_TURN_BRANCH_CLEARANCE = 16;

/**
 * Tried until a branch touches no other line. `curve` and `length` are factors, and `extraTurnDeg`
 * bends the branch away from that line.
 */
const BRANCH_VARIANTS = [
  { curve: 1, extraTurnDeg: 0, length: 1 },
  { curve: 0, extraTurnDeg: 0, length: 1 },
  { curve: 0, extraTurnDeg: 40, length: 1 },
  { curve: 0, extraTurnDeg: -40, length: 1 },
  { curve: 0, extraTurnDeg: 0, length: 0.75 },
];
/** A way at a turn is shortened rather than left out. */
const TURN_BRANCH_VARIANTS = [
  ...BRANCH_VARIANTS,
  { curve: 0, extraTurnDeg: 0, length: 0.55 },
  { curve: 0, extraTurnDeg: 0, length: 0.4 },
];

function sketchBranch(
  { branch: { way, curveDeg }, start, length, isAtTurn }: PositionedBranch,
  minClearance: number,
  obstacles: readonly PlanePoint[]
): { arc: SurfacedArc; clearance: number } {
  const isCurved = Math.abs(curveDeg) >= MIN_CURVE_DEG;
  const fullTurnDeg = isCurved ? Math.max(-MAX_CURVE_DEG, Math.min(MAX_CURVE_DEG, curveDeg)) : 0;
  const variants = isAtTurn ? TURN_BRANCH_VARIANTS : BRANCH_VARIANTS;
  return selectClearLayout(variants, minClearance, (variant) => {
    const turnDeg = variant.curve * fullTurnDeg + variant.extraTurnDeg;
    const arc = { start, length: variant.length * length, turnDeg, surface: way.surface };
    // A branch diverges from the route, so a point at a fraction of its full length needs that
    // fraction of the clearance.
    const clearances = [0.5, 0.75, 1].map(
      (fraction) =>
        measureClearance(getArcPose(arc, fraction), obstacles) /
        Math.max(0.5, fraction * variant.length)
    );
    return { arc, clearance: Math.min(...clearances) };
  });
}

/** Draws each choice, and each other branch that has space. Adds their points to `obstacles`. */
export function sketchBranches(
  { lineUnit }: RouteSketch,
  branches: readonly PositionedBranch[],
  obstacles: PlanePoint[]
): SurfacedArc[] {
  const minClearance = MIN_CLEARANCE * lineUnit;
  const arcs: SurfacedArc[] = [];
  for (const branch of branches) {
    const { arc, clearance } = sketchBranch(branch, minClearance, obstacles);
    const requiredClearance = branch.isAtTurn ? MIN_TURN_BRANCH_CLEARANCE * lineUnit : minClearance;
    if (!branch.isChoice && clearance < requiredClearance) continue;
    arcs.push(arc);
    obstacles.push(...sampleArcs([arc]));
  }
  return arcs;
}
