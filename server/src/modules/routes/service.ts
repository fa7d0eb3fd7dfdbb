import { buildTrackRouteVersion } from '@dustbook/core/route-version';
import { completeSteps } from '@dustbook/core/steps';
import { enforceCountLimit } from '../../common/count-limits/countLimits';
import type { Database, Queryable, Transaction } from '../../common/database/database';
import { ConflictError, NotFoundError } from '../../common/errors';
import { simplifyLineInSteps } from '../../common/lineSimplification';
import { applyEdit, applyOnce, type RecordEdit } from '../../common/sync/edits';
import { markRecordChanged } from '../../common/sync/repository';
import { copyHiddenEdits } from '../notes/hiddenEditsRepository';
import { getRoutePlan, upsertSpeedZones, upsertWaypoints } from '../route-plans/repository';
import { findRouteVersion, getRouteVersion, saveRouteVersion } from '../route-versions/repository';
import type { RouteVersion } from '../route-versions/schemas';
import { findTrackIncludingDeleted } from '../tracks/repository';
import type { Track } from '../tracks/schemas';
import {
  activateRouteVersion,
  insertRoute,
  listRouteSummariesByIds,
  markRouteDeleted,
  renewRouteContentId,
  updateRouteName,
  updateRouteTrack,
  type NewRoute,
} from './repository';
import type { Route, RouteInput, RouteSummary } from './schemas';

export async function getRouteSummary(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<RouteSummary> {
  const summary = (await listRouteSummariesByIds(database, ownerId, [id])).at(0);
  if (!summary) throw new NotFoundError('Route', id);
  return summary;
}

/** The draft is not a previous version. */
async function findPreviousVersion(
  database: Queryable,
  { id, version }: RouteSummary
): Promise<RouteVersion | null> {
  return version > 1 ? findRouteVersion(database, { routeId: id, version: version - 1 }) : null;
}

export async function getRoute(
  database: Queryable,
  ownerId: string,
  id: string,
  previousVersion: 'include' | 'omit' = 'omit'
): Promise<Route> {
  // The summary is read first, so that its contentId is never newer than the content.
  const summary = await getRouteSummary(database, ownerId, id);
  return {
    ...summary,
    ...(await getRouteVersion(database, { routeId: id, version: summary.version })),
    plan: await getRoutePlan(database, id),
    previousVersion:
      previousVersion === 'include' ? await findPreviousVersion(database, summary) : null,
  };
}

export function markRouteChanged(
  transaction: Transaction,
  ownerId: string,
  routeId: string
): Promise<void> {
  return markRecordChanged(transaction, { ownerId, recordType: 'route', recordId: routeId });
}

/** Stores a new route with `firstVersion` and adds it to the owner's change feed. */
export async function createRoute(
  transaction: Transaction,
  route: NewRoute,
  firstVersion: RouteVersion
): Promise<void> {
  const { version, geometry, waypoints, speedZones } = firstVersion;
  const status = version === 0 ? 'draft' : 'ready';
  const isInserted = await insertRoute(transaction, {
    ...route,
    status,
    version,
    roadbookOnly: geometry.length === 0,
  });
  if (!isInserted) throw new NotFoundError('Route', route.id);
  await saveRouteVersion(transaction, route.id, firstVersion);
  await upsertWaypoints(
    transaction,
    route.id,
    waypoints.filter((waypoint) => !waypoint.generated)
  );
  await upsertSpeedZones(transaction, route.id, speedZones);
  await markRouteChanged(transaction, route.ownerId, route.id);
}

function buildVersionFromTrack(
  track: Track | null,
  roadbook: RouteInput['roadbook']
): RouteVersion {
  return completeSteps(buildTrackRouteVersion(track?.points ?? [], roadbook, simplifyLineInSteps));
}

/** A converted route keeps its line until the next conversion. A draft follows its track at once. */
async function replaceRouteTrack(
  transaction: Transaction,
  route: RouteSummary,
  track: Track
): Promise<void> {
  if (route.roadbookOnly)
    throw new ConflictError(
      'roadbook_only',
      `Route ${route.id} is roadbook-only and cannot take trackId=${track.id}`
    );
  await updateRouteTrack(transaction, route.id, track);
  if (route.version > 0) return;
  const plan = await getRoutePlan(transaction, route.id);
  await saveRouteVersion(
    transaction,
    route.id,
    buildVersionFromTrack(track, { ...plan, notes: [] })
  );
  await renewRouteContentId(transaction, route.id);
}

export function putRoute(
  database: Database,
  edit: RecordEdit,
  { name, trackId, roadbook, storedDraft }: RouteInput
): Promise<void> {
  const { ownerId, recordId: id } = edit;
  return applyEdit(database, { ...edit, recordType: 'route' }, async (transaction, editedAt) => {
    // Another phone can have deleted the track since, and the routes of a deleted track stay.
    const track = trackId ? await findTrackIncludingDeleted(transaction, ownerId, trackId) : null;
    if (trackId && !track) throw new NotFoundError('Track', trackId);
    const isExistingRoute = await updateRouteName(transaction, ownerId, id, name);
    if (!isExistingRoute) {
      const firstVersion = buildVersionFromTrack(track, roadbook);
      const isStoredDraft =
        firstVersion.version === 0 && storedDraft?.trackContentId === track?.contentId;
      const route = {
        id,
        ownerId,
        trackId,
        name,
        sourceShareId: track?.sourceShareId ?? null,
        createdAt: editedAt,
        contentId: isStoredDraft ? storedDraft?.contentId : undefined,
      };
      await createRoute(transaction, route, firstVersion);
    } else if (track) {
      await replaceRouteTrack(transaction, await getRouteSummary(transaction, ownerId, id), track);
    }
    await enforceCountLimit(transaction, 'route', ownerId);
  });
}

export function renameRoute(database: Database, edit: RecordEdit, name: string): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'route' }, async (transaction) => {
    const isOwnRoute = await updateRouteName(transaction, edit.ownerId, edit.recordId, name);
    if (!isOwnRoute) throw new NotFoundError('Route', edit.recordId);
    await enforceCountLimit(transaction, 'route', edit.ownerId);
  });
}

export function deleteRoute(database: Database, edit: RecordEdit): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'route' }, async (transaction) => {
    const isOwnRoute = await markRouteDeleted(transaction, edit.ownerId, edit.recordId);
    if (!isOwnRoute) throw new NotFoundError('Route', edit.recordId);
  });
}

/** Adds a copy of the previous version, so that a version number always names one line. */
export function restorePreviousVersion(database: Database, edit: RecordEdit): Promise<void> {
  return applyOnce(database, edit, async (transaction) => {
    const route = await getRouteSummary(transaction, edit.ownerId, edit.recordId);
    const previousVersion = await findPreviousVersion(transaction, route);
    if (!previousVersion)
      throw new ConflictError(
        'no_previous_version',
        `Route ${route.id} has no version before version=${route.version}`
      );
    await saveRouteVersion(transaction, route.id, {
      ...previousVersion,
      version: route.version + 1,
    });
    const previousKey = { routeId: route.id, version: previousVersion.version };
    await copyHiddenEdits(transaction, previousKey, route.version + 1);
    await activateRouteVersion(transaction, route.id, route.version + 1);
    await markRouteChanged(transaction, route.ownerId, route.id);
  });
}
