import type { Queryable } from '../../common/database/database';
import type { RouteVersionKey } from '../route-versions/schemas';
import type { HiddenEdit } from './noteEdit';

export async function listHiddenEdits(
  database: Queryable,
  { routeId, version }: RouteVersionKey
): Promise<HiddenEdit[]> {
  const { rows } = await database.query<HiddenEdit>(
    `SELECT note, line_turn AS "lineTurn", is_deletion AS "isDeletion", is_detached AS "isDetached"
     FROM hidden_note_edits WHERE route_id = $1 AND version = $2 ORDER BY note -> 'totalDistM'`,
    [routeId, version]
  );
  return rows;
}

export async function insertHiddenEdits(
  database: Queryable,
  { routeId, version }: RouteVersionKey,
  edits: HiddenEdit[]
): Promise<void> {
  await database.query(
    `INSERT INTO hidden_note_edits (route_id, version, note_id, note, line_turn, is_deletion, is_detached)
     SELECT $1, $2, (note ->> 'id')::uuid, * FROM json_to_recordset($3)
       AS edit(note jsonb, "lineTurn" jsonb, "isDeletion" boolean, "isDetached" boolean)`,
    [routeId, version, JSON.stringify(edits)]
  );
}

export async function deleteHiddenEdit(
  database: Queryable,
  { routeId, version }: RouteVersionKey,
  noteId: string
): Promise<void> {
  await database.query(
    'DELETE FROM hidden_note_edits WHERE route_id = $1 AND version = $2 AND note_id = $3',
    [routeId, version, noteId]
  );
}

export async function copyHiddenEdits(
  database: Queryable,
  source: RouteVersionKey,
  targetVersion: number
): Promise<void> {
  const edits = await listHiddenEdits(database, source);
  await insertHiddenEdits(database, { routeId: source.routeId, version: targetVersion }, edits);
}
