import { computeRouteStatistics } from '@dustbook/core/route';
import { buildTrackRouteVersion } from '@dustbook/core/route-version';
import { randomUUID } from 'expo-crypto';
import type { RoadbookInput, Route, Track } from '@/shared/api';
import { simplifyLineInSteps } from '@/shared/lib/lines';
import { completeSteps, type Steps } from '@/shared/lib/steps';

interface RouteFields {
  ownerId: string;
  name: string;
  /** Null builds a roadbook-only route. */
  track: Track | null;
  roadbook?: RoadbookInput;
}

/** Returns a new route as the server will create it. */
export function* buildRouteInSteps({ ownerId, name, track, roadbook }: RouteFields): Steps<Route> {
  const points = track?.points ?? [];
  const firstVersion = yield* buildTrackRouteVersion(points, roadbook, simplifyLineInSteps);
  const createdAt = new Date().toISOString();
  return {
    ...firstVersion,
    ...computeRouteStatistics(firstVersion),
    id: randomUUID(),
    ownerId,
    name,
    trackId: track?.id ?? null,
    sourceShareId: track?.sourceShareId ?? null,
    outline: track?.outline ?? '',
    roadbookOnly: track === null,
    status: firstVersion.version === 0 ? 'draft' : 'ready',
    contentId: randomUUID(),
    junctionsOnly: false,
    conversionStep: null,
    hasConversionFailed: false,
    noteCount: firstVersion.notes.length,
    plan: {
      waypoints: firstVersion.waypoints.filter(({ generated }) => !generated),
      speedZones: firstVersion.speedZones,
    },
    previousVersion: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Use it only without a long track, since it does not pause. */
export function buildRoute(fields: RouteFields): Route {
  return completeSteps(buildRouteInSteps(fields));
}
