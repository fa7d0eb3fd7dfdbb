import { renumberWaypoints } from '@dustbook/core/route';
import type { Queryable } from '../../common/database/database';
import { matchTrack } from '../matching/matchTrack';
import { loadRoadNetwork } from '../matching/roadNetwork';
import { cleanTrack } from '../matching/trackCleaning';
import type { ConversionInput, ConversionResult } from './conversionContract';
import { generateWaypoints } from './generatedWaypoints';
import { computeLandmarkArea } from './maneuvers/landmarks';
import { groupEvents } from './noteGroups';
import { writeNotes } from './noteWriting';
import { listLandmarks } from './repository';
import { createWaypointEvent, createZoneEvents, repositionPlan } from './riderPlan';
import { analyzeRoute } from './routeAnalysis';
import { buildRouteLine } from './routeLine';
import { listAccessWarnings, listSegments } from './segments';

/** Converts a track into a route with its roadbook. It reads the map data and stores nothing. */
export async function convertTrack(
  database: Queryable,
  input: ConversionInput
): Promise<ConversionResult> {
  await input.onStep?.('loading_roads');
  const track = cleanTrack(input);
  const network = await loadRoadNetwork(database, track);

  await input.onStep?.('matching');
  const { path, graph } = await matchTrack(database, network, track);

  await input.onStep?.('placing_waypoints');
  const line = buildRouteLine(path);
  const landmarks = await listLandmarks(database, computeLandmarkArea(line));
  const surroundings = { graph, pathJunctions: path.junctions, landmarks };
  const analysis = analyzeRoute(line, surroundings, input.junctionsOnly);
  const plan = repositionPlan(line, input);
  const events = [
    ...analysis.events,
    ...plan.speedZones.flatMap(createZoneEvents),
    ...plan.waypoints.map(createWaypointEvent),
  ];
  const generatedWaypoints = generateWaypoints(line, groupEvents(events), plan.waypoints);

  await input.onStep?.('writing_notes');
  const groups = groupEvents([...events, ...generatedWaypoints.map(createWaypointEvent)]);
  return {
    ...plan,
    geometry: path.geometry,
    segments: listSegments(line),
    waypoints: renumberWaypoints([...plan.waypoints, ...generatedWaypoints]),
    notes: writeNotes(analysis, groups),
    accessWarnings: listAccessWarnings(line),
  };
}
