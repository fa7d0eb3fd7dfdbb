import { randomUUID } from 'node:crypto';
import type { Database, Queryable } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import { applyEdit, type RecordEdit } from '../../common/sync/edits';
import { deleteTripResult } from '../trips/resultRepository';
import {
  findRide,
  markRideDeleted,
  updateRideName,
  upsertRide,
  type StoredRide,
} from './repository';
import type { RideUpload } from './rideUpload';
import { requestScoring } from './scoringJobs';

export async function getRide(
  database: Queryable,
  userId: string,
  id: string
): Promise<StoredRide> {
  const ride = await findRide(database, userId, id);
  if (!ride) throw new NotFoundError('Ride', id);
  return ride;
}

/** Stores the phone's figures. A job replaces them when the rider has access to the route. */
export function putRide(database: Database, edit: RecordEdit, upload: RideUpload): Promise<void> {
  const { ownerId: userId, recordId: id } = edit;
  return applyEdit(database, { ...edit, recordType: 'ride' }, async (transaction) => {
    const isOwnRide = await upsertRide(transaction, {
      ...upload,
      id,
      userId,
      contentId: upload.contentId ?? randomUUID(),
    });
    if (!isOwnRide) throw new NotFoundError('Ride', id);
    await deleteTripResult(transaction, id);
    await requestScoring(transaction, userId, id);
  });
}

export function renameRide(database: Database, edit: RecordEdit, name: string): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'ride' }, async (transaction) => {
    const isOwnRide = await updateRideName(transaction, edit.ownerId, edit.recordId, name);
    if (!isOwnRide) throw new NotFoundError('Ride', edit.recordId);
  });
}

export function deleteRide(database: Database, edit: RecordEdit): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'ride' }, async (transaction) => {
    const isOwnRide = await markRideDeleted(transaction, edit.ownerId, edit.recordId);
    if (!isOwnRide) throw new NotFoundError('Ride', edit.recordId);
  });
}
