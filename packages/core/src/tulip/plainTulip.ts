import type { Tulip, TulipPose } from '../roadbook';
import { TULIP_HEIGHT, TULIP_MARGIN, TULIP_WIDTH, advancePose } from './tulipGeometry';

const ENTRY_LENGTH = 86;
const EXIT_LENGTH = 54;
/** A sharper corner is drawn as an arc, since its arrowhead would cover the entry. */
const MAX_CORNER_DEG = 140;
const HAIRPIN_LENGTH = 70;

/** Returns an arrow that turns by `turnAngleDeg`, without branches. */
export function createPlainTulip(turnAngleDeg: number): Tulip {
  const dot: TulipPose = { x: TULIP_WIDTH / 2, y: TULIP_HEIGHT - TULIP_MARGIN, headingDeg: 0 };
  const turnStart = advancePose(dot, ENTRY_LENGTH);
  const isHairpin = Math.abs(turnAngleDeg) > MAX_CORNER_DEG;
  const turnLength = isHairpin ? HAIRPIN_LENGTH : 0;
  const apex = advancePose(turnStart, turnLength / 2, turnAngleDeg / 2);
  const turnEnd = advancePose(turnStart, turnLength, turnAngleDeg);
  const arrow = advancePose(turnEnd, EXIT_LENGTH);
  const arcs = [
    [dot.x, dot.y, 0],
    [turnStart.x, turnStart.y, 0],
    isHairpin ? [turnEnd.x, turnEnd.y, turnAngleDeg] : [],
    [arrow.x, arrow.y, 0],
  ].flat();
  return {
    route: [{ surface: 'unknown', arcs }],
    branches: [],
    arrow,
    pin: { ...apex, headingDeg: apex.headingDeg + (turnAngleDeg < 0 ? 110 : -110) },
    landmarks: [],
  };
}
