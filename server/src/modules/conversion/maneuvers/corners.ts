import type { Turn } from '@dustbook/core/roadbook';
import { findSpan, type RouteLine } from '../routeLine';
import {
  CORNER_CHORD_LENGTH_M,
  MAX_VERTEX_LENGTH_M,
  MIN_AMBIGUOUS_SIDE_DEG,
  MIN_CORNER_DEG,
  findBends,
  type Bend,
  type DistanceRange,
} from './bends';
import {
  clampTurnDeg,
  classifyTurn,
  createReversalShape,
  createVertexShape,
  listTurnShapes,
  sliceByDistance,
  type RouteEvent,
  type TurnShape,
} from './routeEvent';

const MIN_JUNCTIONS_ONLY_CORNER_DEG = 100;
const MIN_HAIRPIN_DEG = 135;
const MAX_HAIRPIN_LENGTH_M = 110;
/** Without a mapped way, a hairpin of at most this length is drawn as tightly as a turnaround. */
const MAX_REVERSAL_LENGTH_M = 50;
const MIN_LONG_BEND_LENGTH_M = 90;
/** A junction that turns less than this does not account for a bend around it. */
const MIN_JUNCTION_TURN_DEG = 15;

function classifyBend({ startDistM, endDistM, entryHeadingDeg, exitHeadingDeg }: Bend): Turn {
  const angleDeg = clampTurnDeg(exitHeadingDeg - entryHeadingDeg);
  const lengthM = endDistM - startDistM;
  if (Math.abs(angleDeg) >= MIN_HAIRPIN_DEG && lengthM <= MAX_HAIRPIN_LENGTH_M) {
    return { type: 'hairpin', angleDeg };
  }
  return { type: lengthM >= MIN_LONG_BEND_LENGTH_M ? 'long_bend' : 'bend', angleDeg };
}

function createArcShape({
  startDistM,
  endDistM,
  entryHeadingDeg,
  exitHeadingDeg,
}: Bend): TurnShape {
  return { form: 'arc', startDistM, endDistM, entryHeadingDeg, exitHeadingDeg };
}

function createUnmappedShape(bend: Bend, turn: Turn): TurnShape {
  const lengthM = bend.endDistM - bend.startDistM;
  if (turn.type === 'hairpin' && lengthM <= MAX_REVERSAL_LENGTH_M) {
    return createReversalShape(bend.distM, bend.entryHeadingDeg, bend.exitHeadingDeg);
  }
  if (lengthM > MAX_VERTEX_LENGTH_M) return createArcShape(bend);
  return createVertexShape(bend.distM, bend.exitHeadingDeg, turn);
}

function createCornerEvent(line: RouteLine, bend: Bend): RouteEvent {
  const { distM, entryHeadingDeg, exitHeadingDeg } = bend;
  if (findSpan(line, distM).way) {
    const shape = createArcShape(bend);
    return { kind: 'corner', distM, turn: classifyBend(bend), shape, isMappedBend: true };
  }
  const lengthM = bend.endDistM - bend.startDistM;
  const turn = classifyTurn(exitHeadingDeg - entryHeadingDeg);
  const isSharp = turn.type === 'sharp' || turn.type === 'hairpin';
  if (isSharp && lengthM >= MIN_LONG_BEND_LENGTH_M) turn.type = 'long_bend';
  return { kind: 'corner', distM, turn, shape: createUnmappedShape(bend, turn) };
}

/** The curves of a roundabout, and of a junction that nearly reverses the route, are not corners. */
function listIgnoredRanges(junctionEvents: readonly RouteEvent[]): DistanceRange[] {
  return listTurnShapes(junctionEvents)
    .filter(
      ({ form, entryHeadingDeg, exitHeadingDeg }) =>
        form === 'ring' || Math.abs(exitHeadingDeg - entryHeadingDeg) >= MIN_AMBIGUOUS_SIDE_DEG
    )
    .map(({ startDistM, endDistM }) => ({
      startDistM: startDistM - CORNER_CHORD_LENGTH_M,
      endDistM: endDistM + CORNER_CHORD_LENGTH_M,
    }));
}

/**
 * Returns the part of `bend` that is not the turn of a junction to the same side, so that no angle
 * counts twice. Returns null when such a junction is near the apex, or no corner remains.
 */
function subtractJunctions(bend: Bend, junctionEvents: readonly RouteEvent[]): Bend | null {
  const side = Math.sign(bend.exitHeadingDeg - bend.entryHeadingDeg);
  const junctions = sliceByDistance(
    junctionEvents,
    Math.min(bend.startDistM, bend.distM - CORNER_CHORD_LENGTH_M),
    Math.max(bend.endDistM, bend.distM + CORNER_CHORD_LENGTH_M)
  ).filter(({ turn }) => turn && side * turn.angleDeg >= MIN_JUNCTION_TURN_DEG);
  if (junctions.length === 0) return bend;
  if (junctions.some(({ distM }) => Math.abs(distM - bend.distM) <= CORNER_CHORD_LENGTH_M)) {
    return null;
  }

  const shapes = listTurnShapes(junctions);
  const before = shapes.findLast(({ endDistM }) => endDistM < bend.distM);
  const after = shapes.find(({ startDistM }) => startDistM > bend.distM);
  const rest: Bend = {
    distM: bend.distM,
    startDistM: before?.endDistM ?? bend.startDistM,
    endDistM: after?.startDistM ?? bend.endDistM,
    entryHeadingDeg: before?.exitHeadingDeg ?? bend.entryHeadingDeg,
    exitHeadingDeg: after?.entryHeadingDeg ?? bend.exitHeadingDeg,
  };
  return side * (rest.exitHeadingDeg - rest.entryHeadingDeg) >= MIN_CORNER_DEG ? rest : null;
}

function isMinorBend({ isMappedBend, turn }: RouteEvent): boolean {
  return isMappedBend === true && Math.abs(turn?.angleDeg ?? 0) < MIN_JUNCTIONS_ONLY_CORNER_DEG;
}

/** Returns a corner for each bend that is not the turn of one of the sorted `junctionEvents`. */
export function findCorners(
  line: RouteLine,
  junctionEvents: readonly RouteEvent[],
  junctionsOnly: boolean
): RouteEvent[] {
  return findBends(line, listIgnoredRanges(junctionEvents))
    .map((bend) => subtractJunctions(bend, junctionEvents))
    .filter((bend) => bend !== null)
    .map((bend) => createCornerEvent(line, bend))
    .filter((corner) => !(junctionsOnly && isMinorBend(corner)));
}
