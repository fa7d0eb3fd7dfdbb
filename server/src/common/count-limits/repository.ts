import type { Queryable } from '../database/database';

/** `$1` is the id of the parent: a user, a route or a group. */
const COUNTED_ROWS = {
  track: 'tracks WHERE owner_id = $1 AND deleted_at IS NULL',
  route: 'routes WHERE owner_id = $1 AND deleted_at IS NULL',
  place: 'places WHERE owner_id = $1',
  group: 'group_members WHERE user_id = $1',
  trip: 'trips WHERE group_id = $1',
  waypoint: 'waypoints WHERE route_id = $1',
  speed_zone: 'speed_zones WHERE route_id = $1',
  note: 'roadbook_notes WHERE route_id = $1 AND version = (SELECT version FROM routes WHERE id = $1)',
};

export type CountedRecordType = keyof typeof COUNTED_ROWS;

export async function countRecords(
  database: Queryable,
  recordType: CountedRecordType,
  parentId: string
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*) FROM ${COUNTED_ROWS[recordType]}`,
    [parentId]
  );
  return rows[0].count;
}
