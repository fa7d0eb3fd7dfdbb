import type { Queryable } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import { listRiderResults } from './resultRepository';
import type { TripResults } from './resultSchemas';
import { getTrip } from './service';
import { findRouteOverview } from './tripRouteRepository';

export async function getTripResults(
  database: Queryable,
  userId: string,
  id: string
): Promise<TripResults> {
  const trip = await getTrip(database, userId, id);
  const route = await findRouteOverview(database, id);
  if (!route) throw new NotFoundError('Trip', id);
  return { trip, route, riders: await listRiderResults(database, id) };
}
