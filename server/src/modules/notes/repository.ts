import { renumberNotes, type RoadbookNote } from '@dustbook/core/roadbook';
import type { Queryable } from '../../common/database/database';
import type { RouteVersionKey } from '../route-versions/schemas';

/** `index` and `partialDistM` follow from the order, so they are not stored. */
export type StoredNote = Omit<RoadbookNote, 'index' | 'partialDistM'>;

type NoteRow = Omit<StoredNote, 'imported'> & { imported: StoredNote['imported'] | null };

export async function listNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey
): Promise<RoadbookNote[]> {
  const { rows } = await database.query<NoteRow>(
    `SELECT id, total_dist_m AS "totalDistM", turn_angle_deg AS "turnAngleDeg", cap_deg AS "capDeg",
            icons, text, edited, danger_level AS "dangerLevel", position, maneuvers, tulip, imported
     FROM roadbook_notes WHERE route_id = $1 AND version = $2 ORDER BY sequence_number`,
    [routeId, version]
  );
  return renumberNotes(
    rows.map(({ imported, ...note }) => (imported ? { ...note, imported } : note))
  );
}

export async function upsertNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey,
  notes: StoredNote[]
): Promise<void> {
  await database.query(
    `INSERT INTO roadbook_notes (route_id, version, id, total_dist_m, turn_angle_deg, cap_deg, icons,
                                 text, edited, danger_level, position, maneuvers, tulip, imported)
     SELECT $1, $2, * FROM json_to_recordset($3) AS note(
       id uuid, "totalDistM" float8, "turnAngleDeg" int, "capDeg" int, icons text[], text text,
       edited boolean, "dangerLevel" int, position json, maneuvers json, tulip json, imported json)
     ON CONFLICT (route_id, version, id) DO UPDATE
     SET total_dist_m = excluded.total_dist_m, turn_angle_deg = excluded.turn_angle_deg,
         cap_deg = excluded.cap_deg, icons = excluded.icons, text = excluded.text,
         edited = excluded.edited, danger_level = excluded.danger_level,
         position = excluded.position, maneuvers = excluded.maneuvers, tulip = excluded.tulip,
         imported = excluded.imported`,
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
