import { renumberNotes, type RoadbookNote } from '@dustbook/core/roadbook';
import { queryFirstRow, type Queryable } from '../../common/database/database';
import type { RouteVersionKey } from '../route-versions/schemas';

/** `index` and `partialDistM` follow from the order, so they are not stored. */
export type StoredNote = Omit<RoadbookNote, 'index' | 'partialDistM'>;

type NoteRow = Omit<StoredNote, 'adjustment' | 'imported'> & {
  adjustment: StoredNote['adjustment'] | null;
  imported: StoredNote['imported'] | null;
};

export async function listNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey
): Promise<RoadbookNote[]> {
  const { rows } = await database.query<NoteRow>(
    `SELECT id, total_dist_m AS "totalDistM", turn_angle_deg AS "turnAngleDeg", cap_deg AS "capDeg",
            icons, text, edited, danger_level AS "dangerLevel", position, maneuvers, tulip,
            adjustment, imported
     FROM roadbook_notes WHERE route_id = $1 AND version = $2 ORDER BY sequence_number`,
    [routeId, version]
  );
  return renumberNotes(
    rows.map(({ adjustment, imported, ...note }) => ({
      ...note,
      ...(adjustment && { adjustment }),
      ...(imported && { imported }),
    }))
  );
}

export async function upsertNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey,
  notes: StoredNote[]
): Promise<void> {
  await database.query(
    `INSERT INTO roadbook_notes (route_id, version, id, total_dist_m, turn_angle_deg, cap_deg, icons,
                                 text, edited, danger_level, position, maneuvers, tulip, adjustment,
                                 imported)
     SELECT $1, $2, * FROM json_to_recordset($3) AS note(
       id uuid, "totalDistM" float8, "turnAngleDeg" int, "capDeg" int, icons text[], text text,
       edited boolean, "dangerLevel" int, position json, maneuvers json, tulip json,
       adjustment json, imported json)
     ON CONFLICT (route_id, version, id) DO UPDATE
     SET total_dist_m = excluded.total_dist_m, turn_angle_deg = excluded.turn_angle_deg,
         cap_deg = excluded.cap_deg, icons = excluded.icons, text = excluded.text,
         edited = excluded.edited, danger_level = excluded.danger_level,
         position = excluded.position, maneuvers = excluded.maneuvers, tulip = excluded.tulip,
         adjustment = excluded.adjustment, imported = excluded.imported`,
    [routeId, version, JSON.stringify(notes)]
  );
}

export async function deleteNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey,
  ids: string[]
): Promise<void> {
  await database.query(
    'DELETE FROM roadbook_notes WHERE route_id = $1 AND version = $2 AND id = ANY($3)',
    [routeId, version, ids]
  );
}

/** Returns the latest route version that shows the note, or null when none does. */
export async function findLatestVersionOfNote(
  database: Queryable,
  routeId: string,
  noteId: string
): Promise<RouteVersionKey | null> {
  return queryFirstRow(
    database,
    `SELECT route_id AS "routeId", version FROM roadbook_notes
     WHERE route_id = $1 AND id = $2 ORDER BY version DESC LIMIT 1`,
    [routeId, noteId]
  );
}

/** Updates what a version derives from its notes: the detached ones, and a roadbook-only length. */
export async function refreshRouteVersion(
  database: Queryable,
  { routeId, version }: RouteVersionKey
): Promise<void> {
  await database.query(
    `UPDATE route_versions
     SET detached_items = jsonb_path_query_array(detached_items, '$[*] ? (@.kind != "note")') || (
           SELECT coalesce(jsonb_agg(jsonb_build_object('kind', 'note', 'label', note ->> 'text')
                                     ORDER BY note -> 'totalDistM'), '[]')
           FROM hidden_note_edits WHERE route_id = $1 AND version = $2 AND NOT is_deletion),
         distance_m = CASE WHEN routes.roadbook_only THEN (
           SELECT coalesce(max(total_dist_m), 0)
           FROM roadbook_notes WHERE route_id = $1 AND version = $2) ELSE distance_m END
     FROM routes WHERE routes.id = $1 AND route_id = $1 AND route_versions.version = $2`,
    [routeId, version]
  );
}
