import type { Leg, TrackPoint } from '@dustbook/core/track';
import { buildRouteInSteps } from '@/entities/route';
import { buildTrack } from '@/entities/track';
import type { Route, RouteSummary, Track } from '@/shared/api';
import type { Steps } from '@/shared/lib/steps';
import { createNewRouteChange, createPutChange, type Change } from '@/shared/sync';
import type { Draft } from '../draft/draft';
import { isRoadMode, isStraightLeg, listLegPoints, type DraftLeg } from '../draft/draftLeg';
import type { EditorSource } from '../draft/initialDraft';
import { listPlanChanges } from './planChanges';

/** `route` and `track` are the records as they are at the time of saving. */
export interface SaveRequest extends EditorSource {
  draft: Draft;
  ownerId: string;
  name: string;
  allRoutes: Pick<RouteSummary, 'id' | 'trackId'>[];
}

/** A fallback is saved as `straight`, so that the conversion does not treat it as a road. */
function buildSavedLeg(leg: DraftLeg, toIdx: number): Leg {
  if (isRoadMode(leg.mode) && isStraightLeg(leg))
    return { toIdx, mode: 'straight', requestedMode: leg.mode };
  return { toIdx, mode: leg.mode };
}

export function joinLegs(draft: Draft): { points: TrackPoint[]; legs: Leg[] } {
  const points: TrackPoint[] = [];
  const legs: Leg[] = [];
  for (const leg of draft.legs) {
    for (const point of listLegPoints(leg).slice(legs.length === 0 ? 0 : 1)) points.push(point);
    legs.push(buildSavedLeg(leg, points.length - 1));
  }
  return { points, legs };
}

/** Only a drawn track that belongs to the edited route alone is overwritten. */
function findReplaceableTrack({ route, track, allRoutes }: SaveRequest): Track | null {
  if (!route || track?.source !== 'drawn') return null;
  const isUsedElsewhere = allRoutes.some(
    ({ id, trackId }) => trackId === track.id && id !== route.id
  );
  return isUsedElsewhere ? null : track;
}

function buildEditedTrack(request: SaveRequest): Track {
  const { draft, ownerId, name, route, track } = request;
  const replacedTrack = findReplaceableTrack(request);
  return buildTrack({
    ...joinLegs(draft),
    id: replacedTrack?.id,
    createdAt: replacedTrack?.createdAt,
    name: replacedTrack?.name ?? name,
    ownerId,
    source: 'drawn',
    sourceShareId: track?.sourceShareId ?? route?.sourceShareId ?? null,
  });
}

/** A converted route keeps its line until its conversion succeeds. A draft follows its track. */
function* buildRouteWithTrack({ route, ownerId, name }: SaveRequest, track: Track): Steps<Route> {
  if (!route) return yield* buildRouteInSteps({ ownerId, name, track });
  if (route.version > 0) return { ...route, trackId: track.id };
  const { id, createdAt, status, junctionsOnly, hasConversionFailed } = route;
  return {
    ...(yield* buildRouteInSteps({ ownerId, name, track, roadbook: { ...route.plan, notes: [] } })),
    id,
    createdAt,
    status,
    junctionsOnly,
    hasConversionFailed,
  };
}

function* buildLineChanges(request: SaveRequest): Steps<{ route: Route; changes: Change[] }> {
  const { isLineEdited } = request.draft;
  if (!isLineEdited && request.route) return { route: request.route, changes: [] };
  const unchangedTrack = isLineEdited ? null : request.track;
  const track = unchangedTrack ?? buildEditedTrack(request);
  yield;
  const route = yield* buildRouteWithTrack(request, track);
  const trackChanges = unchangedTrack ? [] : [createPutChange('track', track)];
  const routeChange = request.route
    ? createPutChange('route', route)
    : createNewRouteChange(route, track);
  return { route, changes: [...trackChanges, routeChange] };
}

/** Returns everything that one save stores, in the order in which the server must receive it. */
export function* buildDraftChanges(
  request: SaveRequest
): Steps<{ routeId: string; changes: Change[] }> {
  const { route, changes: lineChanges } = yield* buildLineChanges(request);
  const changes = [...lineChanges, ...listPlanChanges(route, request.draft)];
  const needsConversion = route.version > 0 || route.status === 'converting';
  if (changes.length > 0 && needsConversion) {
    const { id: recordId, junctionsOnly } = route;
    changes.push({ kind: 'convert', recordType: 'route', recordId, junctionsOnly });
  }
  return { routeId: route.id, changes };
}
