import { computeRouteStatistics } from '@dustbook/core/route';
import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { encodeOutline } from '../../common/lineSimplification';
import type { ShareTrim } from './schemas';
import type { ShareSnapshot } from './snapshot';

/** Returns null for a share of a place. The caller checks access. */
export function findSnapshot(database: Queryable, shareId: string): Promise<ShareSnapshot | null> {
  return queryFirstRow(
    database,
    'SELECT geometry, segments, roadbook FROM share_snapshots WHERE share_id = $1',
    [shareId]
  );
}

export async function replaceSnapshot(
  transaction: Transaction,
  shareId: string,
  { geometry, segments, roadbook }: ShareSnapshot,
  { sourceContentId, trim }: { sourceContentId: string; trim: ShareTrim }
): Promise<void> {
  const notes = roadbook?.notes ?? [];
  const { distanceM, offroadPct, climbM } = computeRouteStatistics({ geometry, segments, notes });
  await transaction.query('DELETE FROM share_snapshots WHERE share_id = $1', [shareId]);
  await transaction.query(
    `INSERT INTO share_snapshots (share_id, source_content_id, trim_start_m, trim_end_m, distance_m,
                                  offroad_pct, climb_m, note_count, roadbook_only, outline,
                                  geometry, segments, roadbook)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [
      shareId,
      sourceContentId,
      trim.startM,
      trim.endM,
      distanceM,
      offroadPct,
      climbM,
      notes.length,
      geometry.length === 0,
      encodeOutline(geometry),
      JSON.stringify(geometry),
      JSON.stringify(segments),
      roadbook && JSON.stringify(roadbook),
    ]
  );
}
