import { movePosition, type Position } from '@dustbook/core/geometry';
import type { Surface } from '@dustbook/core/route';
import type { RouteEvent } from '../src/modules/conversion/maneuvers/routeEvent';
import { groupEvents } from '../src/modules/conversion/noteGroups';
import { tulipSchema } from '../src/modules/conversion/noteSchemas';
import { writeNotes } from '../src/modules/conversion/noteWriting';
import { analyzeRoute } from '../src/modules/conversion/routeAnalysis';
import { buildRouteLine } from '../src/modules/conversion/routeLine';
import type { MatchedPath, WayAttributes } from '../src/modules/matching/matchedPath';

const NO_VERTICES = new Float64Array();
const EMPTY_GRAPH = {
  lats: NO_VERTICES,
  lons: NO_VERTICES,
  wayDistancesM: NO_VERTICES,
  forwardEdges: [],
};

/** A turn and the straight after it. The turn of the first leg is the initial bearing. */
interface TestLeg {
  turnDeg: number;
  lengthM: number;
  isJunction?: boolean;
}

interface TestRoute {
  surface: Surface;
  legs: TestLeg[];
}

function buildWayAttributes(surface: Surface): WayAttributes | null {
  if (surface === 'off_piste' || surface === 'unknown') return null;
  const flags = { isRoundabout: false, isBridge: false, isTunnel: false, isFord: false };
  const names = { name: null, ref: null };
  return {
    wayId: 1,
    highway: 'track',
    surface,
    oneway: 0,
    motorAccess: 'allowed',
    ...names,
    ...flags,
  };
}

/** At each junction, a branch continues straight on. */
function buildPath({ surface, legs }: TestRoute): MatchedPath {
  const way = buildWayAttributes(surface);
  const positions: Position[] = [{ lat: 30, lon: -5 }];
  const junctions: MatchedPath['junctions'] = [];
  let bearingDeg = 0;
  legs.forEach(({ turnDeg, lengthM, isJunction }, pointIndex) => {
    const start = positions[pointIndex];
    const geometry = [start, movePosition(start, bearingDeg, 100)];
    if (way && isJunction)
      junctions.push({ pointIndex, branches: [{ way, geometry, isOutbound: true }] });
    bearingDeg += turnDeg;
    positions.push(movePosition(start, bearingDeg, lengthM));
  });
  const geometry = positions.map((position) => ({ ...position, ele: null }));
  return { geometry, spans: [{ fromIdx: 0, toIdx: legs.length, surface, way }], junctions };
}

/** Writes the notes of a route without a database and without matching. */
export function generateNotes(route: TestRoute, extraEvents: RouteEvent[] = []) {
  const path = buildPath(route);
  const surroundings = { graph: EMPTY_GRAPH, pathJunctions: path.junctions, landmarks: [] };
  const analysis = analyzeRoute(buildRouteLine(path), surroundings, false);
  const notes = writeNotes(analysis, groupEvents([...analysis.events, ...extraEvents]));
  return notes.map((note) => ({ ...note, tulip: tulipSchema.parse(note.tulip) }));
}
