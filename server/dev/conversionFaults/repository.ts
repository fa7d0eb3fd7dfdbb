import pg from 'pg';
import type { Queryable } from '../../src/common/database/database';

/** Makes every later conversion of the route fail when it stores its result. */
export async function rejectNewRouteVersions(database: Queryable, routeId: string): Promise<void> {
  await database.query(
    `ALTER TABLE route_versions ADD CHECK (route_id <> ${pg.escapeLiteral(routeId)}) NOT VALID`
  );
}
