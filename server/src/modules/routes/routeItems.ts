import { enforceCountLimit } from '../../common/count-limits/countLimits';
import type { Database, Queryable, Transaction } from '../../common/database/database';
import { applyEdit, type RecordEdit } from '../../common/sync/edits';
import { getRoutePlan } from '../route-plans/repository';
import { applyPlanToRouteVersion } from '../route-versions/repository';
import type { RouteVersionKey } from '../route-versions/schemas';
import { renewRouteContentId } from './repository';
import type { Route } from './schemas';
import { getRoute, getRouteSummary, markRouteChanged } from './service';

type RouteItemEdit = RecordEdit & {
  recordType: 'waypoint' | 'speed_zone' | 'note';
  routeId: string;
};

export async function listRouteItems<Item>(
  database: Queryable,
  ownerId: string,
  routeId: string,
  selectItems: (route: Route) => Item[]
): Promise<{ items: (Item & { routeId: string })[] }> {
  const route = await getRoute(database, ownerId, routeId);
  return { items: selectItems(route).map((item) => ({ ...item, routeId })) };
}

/** Applies an edit of a waypoint, speed zone or note, and makes the owner's phones pull the route. */
export function applyRouteItemEdit(
  database: Database,
  edit: RouteItemEdit,
  writeItem: (transaction: Transaction, currentVersion: RouteVersionKey) => Promise<void>
): Promise<void> {
  const { ownerId, routeId } = edit;
  return applyEdit(database, edit, async (transaction) => {
    const { version, roadbookOnly } = await getRouteSummary(transaction, ownerId, routeId);
    await writeItem(transaction, { routeId, version });
    await enforceCountLimit(transaction, edit.recordType, routeId);
    // No conversion has produced a draft or a roadbook-only route, so its plan applies at once.
    if (version === 0 || roadbookOnly) {
      await applyPlanToRouteVersion(
        transaction,
        { routeId, version },
        await getRoutePlan(transaction, routeId)
      );
    }
    await renewRouteContentId(transaction, routeId);
    await markRouteChanged(transaction, ownerId, routeId);
  });
}
