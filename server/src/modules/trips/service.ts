import { enforceCountLimit } from '../../common/count-limits/countLimits';
import {
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../common/database/database';
import { ConflictError, NotFoundError } from '../../common/errors';
import { lockGroupAsMember, runAsOrganiser } from '../groups/groupAccess';
import { getRouteVersion } from '../route-versions/repository';
import { getRouteSummary } from '../routes/service';
import {
  deleteParticipant,
  deleteTripRow,
  findTrip,
  insertParticipant,
  insertTrip,
  updateTripSettings,
} from './repository';
import { buildRouteOverview } from './resultLines';
import { hasResults } from './resultRepository';
import type { Trip, TripInput, TripRoute, TripUpdate } from './schemas';
import { findTripRouteOfParticipant, lockTripRoute, saveTripRoute } from './tripRouteRepository';

export async function getTrip(database: Queryable, userId: string, id: string): Promise<Trip> {
  const trip = await findTrip(database, userId, id);
  if (!trip) throw new NotFoundError('Trip', id);
  return trip;
}

/** Fixes the current version of the organiser's route as the route of the trip. */
async function assignRoute(
  transaction: Transaction,
  organiserId: string,
  tripId: string,
  routeId: string
): Promise<void> {
  const route = await getRouteSummary(transaction, organiserId, routeId);
  // Participants would receive the shared route without taking a slot of the share's capacity.
  if (route.sourceShareId) {
    throw new ConflictError(
      'route_from_share',
      `Route ${routeId} has sourceShareId=${route.sourceShareId} and cannot be used in a trip`
    );
  }
  if (route.version === 0) {
    throw new ConflictError('route_not_ready', `Route ${routeId} has no roadbook: version=0`);
  }
  const routeVersion = await getRouteVersion(transaction, { routeId, version: route.version });
  await saveTripRoute(transaction, tripId, route, buildRouteOverview(routeVersion));
}

export function createTrip(database: Database, userId: string, input: TripInput): Promise<Trip> {
  return runAsOrganiser(database, userId, input.groupId, async (transaction) => {
    const id = await insertTrip(transaction, input);
    await enforceCountLimit(transaction, 'trip', input.groupId);
    await assignRoute(transaction, userId, id, input.routeId);
    await insertParticipant(transaction, id, userId);
    return getTrip(transaction, userId, id);
  });
}

export async function updateTrip(
  database: Database,
  userId: string,
  id: string,
  update: TripUpdate
): Promise<Trip> {
  const { groupId } = await getTrip(database, userId, id);
  return runAsOrganiser(database, userId, groupId, async (transaction) => {
    await updateTripSettings(transaction, id, update);
    return getTrip(transaction, userId, id);
  });
}

export async function replaceTripRoute(
  database: Database,
  userId: string,
  id: string,
  routeId: string
): Promise<Trip> {
  const { groupId } = await getTrip(database, userId, id);
  return runAsOrganiser(database, userId, groupId, async (transaction) => {
    const isExistingTrip = await lockTripRoute(transaction, id);
    if (!isExistingTrip) throw new NotFoundError('Trip', id);
    if (await hasResults(transaction, id)) {
      throw new ConflictError('trip_has_results', `Trip ${id} has results on its current route`);
    }
    await assignRoute(transaction, userId, id, routeId);
    return getTrip(transaction, userId, id);
  });
}

export async function deleteTrip(database: Database, userId: string, id: string): Promise<void> {
  const { groupId } = await getTrip(database, userId, id);
  await runAsOrganiser(database, userId, groupId, (transaction) => deleteTripRow(transaction, id));
}

export async function joinTrip(database: Database, userId: string, id: string): Promise<Trip> {
  const { groupId } = await getTrip(database, userId, id);
  return runTransaction(database, async (transaction) => {
    await lockGroupAsMember(transaction, userId, groupId);
    await insertParticipant(transaction, id, userId);
    return getTrip(transaction, userId, id);
  });
}

export async function leaveTrip(database: Database, userId: string, id: string): Promise<Trip> {
  await deleteParticipant(database, id, userId);
  return getTrip(database, userId, id);
}

export async function getTripRoute(
  database: Database,
  userId: string,
  id: string
): Promise<TripRoute> {
  const { participantIds } = await getTrip(database, userId, id);
  if (!participantIds.includes(userId)) {
    throw new ConflictError('participant_required', `User ${userId} has not joined trip ${id}`);
  }
  const tripRoute = await findTripRouteOfParticipant(database, userId, id);
  if (!tripRoute) throw new NotFoundError('The route of trip', id);
  const { routeId, contentId, name, roadbookOnly, waypoints } = tripRoute;
  const routeVersion = await getRouteVersion(database, tripRoute);
  return {
    routeId,
    contentId,
    name,
    roadbookOnly,
    // Detached items belong to the owner's plan and are not part of the route.
    routeVersion: { ...routeVersion, waypoints, detachedItems: [] },
  };
}
