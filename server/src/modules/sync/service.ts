import type { Database } from '../../common/database/database';
import { getServerTime, listChangedRecords } from '../../common/sync/repository';
import { listPlacesByIds } from '../places/repository';
import { listRideSummariesByIds } from '../rides/repository';
import { listRouteSummariesByIds } from '../routes/repository';
import { listTrackSummariesByIds } from '../tracks/repository';
import { getUser } from '../users/repository';
import { FEED_RECORD_TYPES, type Changes, type ChangesQuery } from './schemas';

type ListSummaries<Summary> = (
  database: Database,
  ownerId: string,
  ids: string[]
) => Promise<Summary[]>;

export async function listChanges(
  database: Database,
  ownerId: string,
  { cursor, limit }: ChangesQuery
): Promise<Changes> {
  const changedRecords = await listChangedRecords(database, ownerId, {
    recordTypes: FEED_RECORD_TYPES,
    cursor,
    limit,
  });
  const deletions: Changes['deletions'] = [];

  /** A changed record that has no summary has been deleted. */
  async function collectSummaries<Summary extends { id: string }>(
    recordType: (typeof FEED_RECORD_TYPES)[number],
    listSummaries: ListSummaries<Summary>
  ): Promise<Summary[]> {
    const ids = changedRecords
      .filter((record) => record.recordType === recordType)
      .map((record) => record.recordId);
    const summaries = ids.length > 0 ? await listSummaries(database, ownerId, ids) : [];
    const deletedIds = ids.filter((id) => !summaries.some((summary) => summary.id === id));
    deletions.push(...deletedIds.map((recordId) => ({ recordType, recordId })));
    return summaries;
  }

  return {
    user: await getUser(database, ownerId),
    tracks: await collectSummaries('track', listTrackSummariesByIds),
    routes: await collectSummaries('route', listRouteSummariesByIds),
    rides: await collectSummaries('ride', listRideSummariesByIds),
    places: await collectSummaries('place', listPlacesByIds),
    deletions,
    cursor: changedRecords.at(-1)?.changeNumber ?? cursor,
    hasMore: changedRecords.length === limit,
    serverTime: await getServerTime(database),
  };
}
