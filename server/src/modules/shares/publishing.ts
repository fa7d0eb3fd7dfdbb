import type { Database, Queryable, Transaction } from '../../common/database/database';
import { ConflictError, InvalidRequestError, NotFoundError } from '../../common/errors';
import { runWithOwnerLock } from '../../common/sync/ownerLock';
import { getPlace } from '../places/service';
import {
  countOtherOwnTracks,
  deleteOwnShare,
  findOwnShare,
  findShareIdByAudience,
  insertShare,
  lockGroupMembership,
  lockShare,
  updateSharePosition,
  updateShareSettings,
  type ShareTarget,
} from './repository';
import type {
  OwnShare,
  Share,
  ShareChanges,
  ShareInput,
  ShareSettings,
  ShareTrim,
} from './schemas';
import { findStartPosition } from './snapshot';
import { replaceSnapshot } from './snapshotRepository';
import { loadTrackSource, type TrackSource } from './trackSource';
import { trimSnapshot } from './trimming/trimSnapshot';

const MIN_OTHER_TRACK_COUNT = 2;
const NO_TRIM: ShareTrim = { startM: 0, endM: 0 };

async function getOwnShare(database: Queryable, ownerId: string, id: string): Promise<OwnShare> {
  const share = await findOwnShare(database, ownerId, id);
  if (!share) throw new NotFoundError('Share', id);
  return share;
}

async function requireOtherTracks(
  database: Queryable,
  ownerId: string,
  targetId: string
): Promise<void> {
  const otherTrackCount = await countOtherOwnTracks(database, ownerId, targetId);
  if (otherTrackCount < MIN_OTHER_TRACK_COUNT) {
    throw new ConflictError(
      'not_enough_tracks',
      `A public track requires ${MIN_OTHER_TRACK_COUNT} other own tracks, but otherTrackCount=${otherTrackCount}`,
      { missingTrackCount: MIN_OTHER_TRACK_COUNT - otherTrackCount }
    );
  }
}

/** Throws unless the owner may start sharing the target with the audience of `settings`. */
async function validateAudience(
  transaction: Transaction,
  { kind, ownerId, targetId }: Pick<Share, 'kind' | 'ownerId' | 'targetId'>,
  settings: ShareSettings
): Promise<void> {
  const { visibility, groupId } = settings;
  if ((visibility === 'group') !== (groupId !== null)) {
    throw new InvalidRequestError(
      'invalid_request',
      `groupId=${groupId} is invalid for visibility=${visibility}`
    );
  }
  if (groupId && !(await lockGroupMembership(transaction, groupId, ownerId))) {
    throw new NotFoundError('Group', groupId);
  }
  const shareId = await findShareIdByAudience(transaction, targetId, settings);
  if (shareId) {
    throw new ConflictError(
      'already_shared',
      `Share ${shareId} already has targetId=${targetId}, visibility=${visibility} and groupId=${groupId}`,
      { shareId }
    );
  }
  if (kind === 'track' && visibility === 'public') {
    await requireOtherTracks(transaction, ownerId, targetId);
  }
}

async function addShare(
  transaction: Transaction,
  { visibility, groupId = null, capacity }: ShareInput,
  target: ShareTarget
): Promise<string> {
  const settings = { visibility, groupId, capacity };
  await validateAudience(transaction, target, settings);
  return insertShare(transaction, { ...target, ...settings });
}

async function publishSnapshot(
  transaction: Transaction,
  id: string,
  source: TrackSource,
  trim: ShareTrim
): Promise<void> {
  const snapshot = trimSnapshot(source.snapshot, trim);
  await replaceSnapshot(transaction, id, snapshot, { sourceContentId: source.contentId, trim });
  await updateSharePosition(transaction, id, findStartPosition(snapshot));
}

async function shareTrack(
  transaction: Transaction,
  ownerId: string,
  input: ShareInput
): Promise<string> {
  const source = await loadTrackSource(transaction, ownerId, input.targetId);
  const id = await addShare(transaction, input, {
    kind: 'track',
    ownerId,
    targetId: source.trackId ?? input.targetId,
    trackId: source.trackId,
    routeId: source.routeId,
    placeId: null,
    name: source.name,
    note: '',
  });
  await publishSnapshot(transaction, id, source, input.trim ?? NO_TRIM);
  return id;
}

async function sharePlace(
  transaction: Transaction,
  ownerId: string,
  input: ShareInput
): Promise<string> {
  const place = await getPlace(transaction, ownerId, input.targetId);
  const id = await addShare(transaction, input, {
    kind: 'place',
    ownerId,
    targetId: place.id,
    trackId: null,
    routeId: null,
    placeId: place.id,
    name: place.name,
    note: place.note,
  });
  await updateSharePosition(transaction, id, place);
  return id;
}

export function createShare(
  database: Database,
  ownerId: string,
  input: ShareInput
): Promise<OwnShare> {
  return runWithOwnerLock(database, ownerId, async (transaction) => {
    const shareTarget = input.kind === 'track' ? shareTrack : sharePlace;
    return getOwnShare(transaction, ownerId, await shareTarget(transaction, ownerId, input));
  });
}

function mergeSettings(current: ShareSettings, changes: ShareChanges): ShareSettings {
  const visibility = changes.visibility ?? current.visibility;
  const defaultGroupId = visibility === 'group' ? current.groupId : null;
  return {
    visibility,
    groupId: changes.groupId === undefined ? defaultGroupId : changes.groupId,
    capacity: changes.capacity ?? current.capacity,
  };
}

export function updateShare(
  database: Database,
  ownerId: string,
  id: string,
  changes: ShareChanges
): Promise<OwnShare> {
  return runWithOwnerLock(database, ownerId, async (transaction) => {
    const share = await getOwnShare(transaction, ownerId, id);
    const settings = mergeSettings(share, changes);
    if (settings.visibility !== share.visibility || settings.groupId !== share.groupId) {
      await validateAudience(transaction, share, settings);
    }
    await lockShare(transaction, id);
    // Riders can join until the share is locked, so the count is read again.
    const { ridersCount } = await getOwnShare(transaction, ownerId, id);
    if (settings.capacity < ridersCount) {
      throw new ConflictError(
        'capacity_below_riders',
        `capacity=${settings.capacity} is less than ridersCount=${ridersCount}`,
        { ridersCount }
      );
    }
    await updateShareSettings(transaction, id, settings);
    if (share.kind === 'track' && changes.trim) {
      const source = await loadTrackSource(transaction, ownerId, share.routeId ?? share.targetId);
      await publishSnapshot(transaction, id, source, changes.trim);
    }
    return getOwnShare(transaction, ownerId, id);
  });
}

export async function endShare(database: Queryable, ownerId: string, id: string): Promise<void> {
  const isOwnShare = await deleteOwnShare(database, ownerId, id);
  if (!isOwnShare) throw new NotFoundError('Share', id);
}
