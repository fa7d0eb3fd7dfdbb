import type { PathJunction } from '../matching/matchedPath';
import type { RoadGraph } from '../road-graph/roadGraph';
import { findCorners } from './maneuvers/corners';
import { findDecisions } from './maneuvers/decisions';
import { findHeadingCorrections } from './maneuvers/headingCorrections';
import { createLandmarkEvents, listLandmarkPasses, type LandmarkPass } from './maneuvers/landmarks';
import { createCrossingEvent, findRoadCrossings } from './maneuvers/roadCrossings';
import { findRoundabouts } from './maneuvers/roundabouts';
import { sortByDistance, type RouteEvent } from './maneuvers/routeEvent';
import { measureJunctions, type RouteJunction } from './maneuvers/routeJunctions';
import { findSurfaceChanges } from './maneuvers/surfaceChanges';
import { findTurnarounds } from './maneuvers/turnarounds';
import type { MapLandmark } from './repository';
import type { RouteLine } from './routeLine';

export interface RouteAnalysis {
  line: RouteLine;
  /** The junctions that a tulip can show, including those without a maneuver. */
  junctions: RouteJunction[];
  landmarkPasses: LandmarkPass[];
  /** Every maneuver except waypoints and speed zones, in no particular order. */
  events: RouteEvent[];
}

/** What the map data holds along a route. */
interface RouteSurroundings {
  graph: RoadGraph;
  pathJunctions: readonly PathJunction[];
  landmarks: readonly MapLandmark[];
}

export function analyzeRoute(
  line: RouteLine,
  { graph, pathJunctions, landmarks }: RouteSurroundings,
  junctionsOnly: boolean
): RouteAnalysis {
  const roundabouts = findRoundabouts(line, graph, measureJunctions(line, pathJunctions));
  const crossings = findRoadCrossings(line, graph);
  const junctions = sortByDistance([
    ...roundabouts.otherJunctions,
    ...roundabouts.exits,
    ...crossings,
  ]);
  const junctionEvents = sortByDistance([
    ...roundabouts.events,
    ...findDecisions(roundabouts.otherJunctions),
    ...crossings.map(createCrossingEvent),
    ...findTurnarounds(line),
  ]);
  const turns = sortByDistance([
    ...junctionEvents,
    ...findCorners(line, junctionEvents, junctionsOnly),
  ]);
  const landmarkPasses = listLandmarkPasses(line, landmarks);
  const events: RouteEvent[] = [
    { kind: 'start', distM: 0 },
    ...turns,
    ...findHeadingCorrections(line, turns),
    ...findSurfaceChanges(line),
    ...createLandmarkEvents(landmarkPasses),
    { kind: 'finish', distM: Math.floor(line.lengthM) },
  ];
  return { line, junctions, landmarkPasses, events };
}
