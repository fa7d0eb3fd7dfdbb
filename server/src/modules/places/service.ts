import { enforceCountLimit } from '../../common/count-limits/countLimits';
import type { Database, Queryable } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import { applyEdit, type RecordEdit } from '../../common/sync/edits';
import { deleteOwnPlace, listPlacesByIds, upsertPlace } from './repository';
import type { Place, PlaceInput } from './schemas';

export async function getPlace(database: Queryable, ownerId: string, id: string): Promise<Place> {
  const place = (await listPlacesByIds(database, ownerId, [id])).at(0);
  if (!place) throw new NotFoundError('Place', id);
  return place;
}

export function putPlace(database: Database, edit: RecordEdit, input: PlaceInput): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'place' }, async (transaction, editedAt) => {
    const place = { ...input, id: edit.recordId, ownerId: edit.ownerId, createdAt: editedAt };
    const isOwnPlace = await upsertPlace(transaction, place);
    if (!isOwnPlace) throw new NotFoundError('Place', edit.recordId);
    await enforceCountLimit(transaction, 'place', edit.ownerId);
  });
}

export function deletePlace(database: Database, edit: RecordEdit): Promise<void> {
  return applyEdit(database, { ...edit, recordType: 'place' }, async (transaction) => {
    const isOwnPlace = await deleteOwnPlace(transaction, edit.ownerId, edit.recordId);
    if (!isOwnPlace) throw new NotFoundError('Place', edit.recordId);
  });
}
