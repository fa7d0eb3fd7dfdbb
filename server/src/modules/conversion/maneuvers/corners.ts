import type { Turn } from '@dustbook/core/roadbook';
import { findSpan, type RouteLine } from '../routeLine';
import {
  CORNER_CHORD_LENGTH_M,
  MAX_VERTEX_LENGTH_M,
  MIN_AMBIGUOUS_SIDE_DEG,
  findBends,
  type Bend,
  type DistanceRange,
} from './bends';
import {
  clampTurnDeg,
  classifyTurn,
  createVertexShape,
  listTurnShapes,
  sliceByDistance,
  type RouteEvent,
  type TurnShape,
} from './routeEvent';

const MIN_JUNCTIONS_ONLY_CORNER_DEG = 100;
const MIN_HAIRPIN_DEG = 135;
const MAX_HAIRPIN_LENGTH_M = 110;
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

function createCornerEvent(line: RouteLine, bend: Bend): RouteEvent {
  const { distM, entryHeadingDeg, exitHeadingDeg } = bend;
  if (findSpan(line, distM).way) {
    const shape = createArcShape(bend);
    return { kind: 'corner', distM, turn: classifyBend(bend), shape, isMappedBend: true };
  }
  const turn = classifyTurn(exitHeadingDeg - entryHeadingDeg);
  const isVertex = bend.endDistM - bend.startDistM <= MAX_VERTEX_LENGTH_M;
  const shape = isVertex ? createVertexShape(distM, exitHeadingDeg, turn) : createArcShape(bend);
  return { kind: 'corner', distM, turn, shape };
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

/** Returns the junctions near the apex of `bend` that turn to its side. */
function listJunctionsInBend(junctionEvents: readonly RouteEvent[], bend: Bend): RouteEvent[] {
  const side = Math.sign(bend.exitHeadingDeg - bend.entryHeadingDeg);
  return sliceByDistance(
    junctionEvents,
    bend.distM - CORNER_CHORD_LENGTH_M,
    bend.distM + CORNER_CHORD_LENGTH_M
  ).filter(({ turn }) => turn && side * turn.angleDeg >= MIN_JUNCTION_TURN_DEG);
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
    .filter((bend) => listJunctionsInBend(junctionEvents, bend).length === 0)
    .map((bend) => createCornerEvent(line, bend))
    .filter((corner) => !(junctionsOnly && isMinorBend(corner)));
}
