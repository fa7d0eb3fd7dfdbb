import { measureTurnDeg } from '@dustbook/core/geometry';
import type { RoadGraph } from '../../road-graph/roadGraph';
import { measureHeadingDeg, type RouteLine } from '../routeLine';
import { createJunctionEvent, describeRoadChange } from './decisions';
import { countLaterExits, createRingIndex, isRingArm, type RingIndex } from './ringExits';
import { clampTurnDeg, sliceByDistance, type RouteEvent } from './routeEvent';
import type { RouteJunction } from './routeJunctions';

/** A longer ride on the ring gets a second maneuver at the exit. */
const MAX_SINGLE_MANEUVER_LENGTH_M = 75;
/** Within this distance of the ring, a road divides into an entry lane and an exit lane. */
const SPLITTER_LENGTH_M = 30;
const RING_CHORD_LENGTH_M = 2;

/** The junctions of one ride on a ring, from the entry to the exit. */
type RingPassage = RouteJunction[];

interface Roundabouts {
  events: RouteEvent[];
  exits: RouteJunction[];
  /** The junctions that are not part of a roundabout. */
  otherJunctions: RouteJunction[];
}

/** A ring on which the route starts or ends has no passage. */
function listRingPassages(junctions: readonly RouteJunction[]): RingPassage[] {
  const passages: RingPassage[] = [];
  let entryIndex: number | null = null;
  for (const [index, { entry, exit, branches }] of junctions.entries()) {
    if (exit.way?.isRoundabout) {
      if (!entry.way?.isRoundabout) entryIndex = index;
      continue;
    }
    if (entry.way?.isRoundabout) {
      if (entryIndex !== null) passages.push(junctions.slice(entryIndex, index + 1));
    } else if (branches.some(({ way }) => way.isRoundabout)) {
      // The entry and the exit share one node of the ring.
      passages.push([junctions[index]]);
    }
    entryIndex = null;
  }
  return passages;
}

function isClockwise(line: RouteLine, passage: RingPassage): boolean {
  const { distM, branches, entryHeadingDeg, exitHeadingDeg } = passage[passage.length - 1];
  if (passage.length === 1) return exitHeadingDeg < entryHeadingDeg;
  // At the exit, the rest of the ring curves to the side of its centre.
  const headingDeg = measureHeadingDeg(line, distM - RING_CHORD_LENGTH_M, distM);
  return branches.some(
    ({ way, bearingDeg }) => way.isRoundabout && measureTurnDeg(headingDeg, bearingDeg) > 0
  );
}

function countSkippedExits(passage: RingPassage): number {
  return passage
    .slice(1, -1)
    .flatMap(({ branches }) => branches)
    .filter((branch) => branch.isOutbound && isRingArm(branch)).length;
}

function createPassageEvents(
  line: RouteLine,
  ringIndex: RingIndex,
  passage: RingPassage
): RouteEvent[] {
  const first = passage[0];
  const last = passage[passage.length - 1];
  const skippedExitCount = countSkippedExits(passage);
  const ringWay = [first.exit, ...first.branches].find(({ way }) => way?.isRoundabout)?.way;
  const riddenPositions = line.positions.slice(first.pointIndex, last.pointIndex + 1);
  const roundabout: RouteEvent = {
    kind: 'roundabout',
    distM: first.distM,
    turn: {
      type: 'roundabout',
      angleDeg: clampTurnDeg(last.exitHeadingDeg - first.entryHeadingDeg),
    },
    exitNumber: skippedExitCount + 1,
    ...describeRoadChange(first.entry, last.exit),
    shape: {
      form: 'ring',
      startDistM: first.distM,
      endDistM: last.distM,
      entryHeadingDeg: first.entryHeadingDeg,
      exitHeadingDeg: last.exitHeadingDeg,
      isClockwise: isClockwise(line, passage),
      skippedExitCount,
      laterExitCount: ringWay ? countLaterExits(ringIndex, ringWay, riddenPositions) : 0,
    },
  };
  if (last.distM - first.distM <= MAX_SINGLE_MANEUVER_LENGTH_M) return [roundabout];
  const angleDeg = clampTurnDeg(measureTurnDeg(last.entryHeadingDeg, last.exitHeadingDeg));
  return [roundabout, createJunctionEvent(last, { type: 'roundabout_exit', angleDeg })];
}

function listSplitters(junctions: readonly RouteJunction[], passage: RingPassage): RouteJunction[] {
  const startDistM = passage[0].distM - SPLITTER_LENGTH_M;
  const endDistM = passage[passage.length - 1].distM + SPLITTER_LENGTH_M;
  return sliceByDistance(junctions, startDistM, endDistM).filter(
    ({ entry, exit, branches }) =>
      (entry.way?.oneway === 0) !== (exit.way?.oneway === 0) &&
      branches.length === 1 &&
      branches[0].way.oneway !== 0
  );
}

export function findRoundabouts(
  line: RouteLine,
  graph: RoadGraph,
  junctions: readonly RouteJunction[]
): Roundabouts {
  const ringIndex = createRingIndex(graph);
  const passages = listRingPassages(junctions);
  const roundaboutJunctions = new Set(
    passages.flatMap((passage) => [...passage, ...listSplitters(junctions, passage)])
  );
  return {
    events: passages.flatMap((passage) => createPassageEvents(line, ringIndex, passage)),
    exits: passages.map((passage) => passage[passage.length - 1]),
    otherJunctions: junctions.filter((junction) => !roundaboutJunctions.has(junction)),
  };
}
