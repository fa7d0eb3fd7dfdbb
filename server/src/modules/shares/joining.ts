import { randomUUID } from 'node:crypto';
import { buildFirstRouteVersion } from '@dustbook/core/route-version';
import { enforceCountLimit } from '../../common/count-limits/countLimits';
import type { Database, Transaction } from '../../common/database/database';
import { ConflictError } from '../../common/errors';
import { runWithOwnerLock } from '../../common/sync/ownerLock';
import { getServerTime, markRecordChanged } from '../../common/sync/repository';
import type { RouteVersion } from '../route-versions/schemas';
import { markRouteDeleted, type NewRoute } from '../routes/repository';
import { createRoute } from '../routes/service';
import { markTrackDeleted, upsertTrack } from '../tracks/repository';
import { buildTrack } from '../tracks/service';
import { lockShare } from './repository';
import { deleteRider, getShareCopy, insertRider, listCopiedRecords } from './riderRepository';
import type { Share, ShareCopy } from './schemas';
import type { SharedRoadbook, ShareSnapshot } from './snapshot';
import { findSnapshot } from './snapshotRepository';
import { getVisibleShare } from './viewing';

type CopyFields = Omit<NewRoute, 'id' | 'trackId'>;

function renewIds<Item extends { id: string }>(items: Item[]): Item[] {
  return items.map((item) => ({ ...item, id: randomUUID() }));
}

function buildCopiedVersion(
  { geometry, segments }: ShareSnapshot,
  { notes, waypoints, speedZones, accessWarnings }: SharedRoadbook
): RouteVersion {
  const firstVersion = buildFirstRouteVersion(geometry, {
    notes: renewIds(notes),
    waypoints: renewIds(waypoints),
    speedZones: renewIds(speedZones),
  });
  return { ...firstVersion, segments, accessWarnings };
}

async function createTrackCopy(
  transaction: Transaction,
  { ownerId, name, sourceShareId, createdAt }: CopyFields,
  { geometry }: ShareSnapshot
): Promise<string> {
  const id = randomUUID();
  const points = geometry.map((point) => ({ ...point, t: null }));
  await upsertTrack(
    transaction,
    buildTrack({ name, source: 'gpx', sourceShareId, points }, { id, ownerId, createdAt })
  );
  await markRecordChanged(transaction, { ownerId, recordType: 'track', recordId: id });
  return id;
}

/** Creates the track and the route, except one that the rider already has. */
async function completeCopy(
  transaction: Transaction,
  share: Share,
  userId: string
): Promise<ShareCopy> {
  let { trackId, routeId } = await getShareCopy(transaction, share.id, userId);
  const snapshot = await findSnapshot(transaction, share.id);
  if (!snapshot) return { trackId, routeId };
  const createdAt = await getServerTime(transaction);
  const fields = { ownerId: userId, name: share.name, sourceShareId: share.id, createdAt };
  if (!trackId && !share.roadbookOnly) {
    trackId = await createTrackCopy(transaction, fields, snapshot);
    await enforceCountLimit(transaction, 'track', userId);
  }
  if (!routeId && snapshot.roadbook) {
    routeId = randomUUID();
    const firstVersion = buildCopiedVersion(snapshot, snapshot.roadbook);
    await createRoute(transaction, { ...fields, id: routeId, trackId }, firstVersion);
    await enforceCountLimit(transaction, 'route', userId);
  }
  return { trackId, routeId };
}

async function takeSlot(transaction: Transaction, share: Share, userId: string): Promise<void> {
  if (share.ownerId === userId) {
    throw new ConflictError('own_share', `Share ${share.id} belongs to the caller`);
  }
  if (share.ridersCount >= share.capacity) {
    throw new ConflictError(
      'share_full',
      `Share ${share.id} has reached capacity=${share.capacity}`
    );
  }
  await insertRider(transaction, share.id, userId);
}

export function joinShare(database: Database, userId: string, id: string): Promise<ShareCopy> {
  return runWithOwnerLock(database, userId, async (transaction) => {
    await lockShare(transaction, id);
    const share = await getVisibleShare(transaction, userId, id);
    if (!share.hasJoined) await takeSlot(transaction, share, userId);
    return completeCopy(transaction, share, userId);
  });
}

/** Without a slot nothing changes, so the copy of a share that has ended is never deleted. */
export function leaveShare(database: Database, userId: string, id: string): Promise<void> {
  return runWithOwnerLock(database, userId, async (transaction) => {
    const hadSlot = await deleteRider(transaction, id, userId);
    if (!hadSlot) {
      // Throws NotFoundError for a share that the caller cannot see.
      await getVisibleShare(transaction, userId, id);
      return;
    }
    // The edit time keeps an older queued edit from restoring the copy.
    const editedAt = await getServerTime(transaction);
    for (const record of await listCopiedRecords(transaction, id, userId)) {
      const markDeleted = record.recordType === 'track' ? markTrackDeleted : markRouteDeleted;
      await markDeleted(transaction, userId, record.recordId);
      await markRecordChanged(transaction, { ...record, ownerId: userId }, editedAt);
    }
  });
}
