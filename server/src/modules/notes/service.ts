import { measurePath } from '@dustbook/core/geometry';
import type { Transaction } from '../../common/database/database';
import { appendDetachedItems, getRouteVersion } from '../route-versions/repository';
import type { RouteVersionKey } from '../route-versions/schemas';
import { mergeEditedNotes } from './editedNotes';
import { deleteNotes, upsertNotes } from './repository';
import type { NoteInput } from './schemas';

/** An edit that was made on an earlier route version is repositioned by coordinate. */
export async function putNote(
  transaction: Transaction,
  currentVersion: RouteVersionKey,
  { routeVersion, ...note }: NoteInput & { id: string }
): Promise<void> {
  if (routeVersion === currentVersion.version)
    return upsertNotes(transaction, currentVersion, [note]);

  const { geometry, notes } = await getRouteVersion(transaction, currentVersion);
  const merged = mergeEditedNotes(notes, [note], measurePath(geometry));
  const mergedIds = new Set(merged.notes.map(({ id }) => id));
  await deleteNotes(
    transaction,
    currentVersion,
    notes.map(({ id }) => id).filter((id) => !mergedIds.has(id))
  );
  await upsertNotes(
    transaction,
    currentVersion,
    merged.notes.filter(({ id }) => id === note.id)
  );
  await appendDetachedItems(transaction, currentVersion, merged.detachedItems);
}
