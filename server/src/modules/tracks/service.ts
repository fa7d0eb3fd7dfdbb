import { randomUUID } from 'node:crypto';
import { measurePathLengthM } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M } from '@dustbook/core/limits';
import { enforceCountLimit } from '../../common/count-limits/countLimits';
import type { Database, Queryable } from '../../common/database/database';
import { InvalidRequestError, NotFoundError } from '../../common/errors';
import { encodeOutline } from '../../common/lineSimplification';
import { applyEdit, type RecordEdit } from '../../common/sync/edits';
import { findTrack, markTrackDeleted, updateTrackName, upsertTrack } from './repository';
import type { Track, TrackInput } from './schemas';

export async function getTrack(database: Queryable, ownerId: string, id: string): Promise<Track> {
  const track = await findTrack(database, ownerId, id);
  if (!track) throw new NotFoundError('Track', id);
  return track;
}

/** Adds the fields that the server derives from `input`. */
export function buildTrack(
  input: TrackInput,
  identity: Pick<Track, 'id' | 'ownerId' | 'createdAt'>
): Track {
  const distanceM = measurePathLengthM(input.points);
  if (distanceM > MAX_ROUTE_LENGTH_M) {
    throw new InvalidRequestError(
      'route_too_long',
      `distanceM=${Math.round(distanceM)} exceeds the maximum of ${MAX_ROUTE_LENGTH_M}`
    );
  }
  return {
    ...input,
    ...identity,
    sourceShareId: input.sourceShareId ?? null,
    contentId: input.contentId ?? randomUUID(),
    legs: input.legs ?? null,
    pointCount: input.points.length,
    distanceM,
    outline: encodeOutline(input.points),
  };
}

export function putTrack(database: Database, edit: RecordEdit, input: TrackInput): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'track' }, async (transaction, editedAt) => {
    const track = buildTrack(input, {
      id: edit.recordId,
      ownerId: edit.ownerId,
      createdAt: editedAt,
    });
    const isOwnTrack = await upsertTrack(transaction, track);
    if (!isOwnTrack) throw new NotFoundError('Track', edit.recordId);
    await enforceCountLimit(transaction, 'track', edit.ownerId);
  });
}

export function renameTrack(database: Database, edit: RecordEdit, name: string): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'track' }, async (transaction) => {
    const isOwnTrack = await updateTrackName(transaction, edit.ownerId, edit.recordId, name);
    if (!isOwnTrack) throw new NotFoundError('Track', edit.recordId);
    await enforceCountLimit(transaction, 'track', edit.ownerId);
  });
}

export function deleteTrack(database: Database, edit: RecordEdit): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'track' }, async (transaction) => {
    const isOwnTrack = await markTrackDeleted(transaction, edit.ownerId, edit.recordId);
    if (!isOwnTrack) throw new NotFoundError('Track', edit.recordId);
  });
}
