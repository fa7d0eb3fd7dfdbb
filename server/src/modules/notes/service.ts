import { randomUUID } from 'node:crypto';
import { measurePath, type MeasuredPath } from '@dustbook/core/geometry';
import type { Transaction } from '../../common/database/database';
import { findRouteVersionWithoutNotes, getRouteVersion } from '../route-versions/repository';
import type { RouteVersionKey } from '../route-versions/schemas';
import { mergeNoteEdits } from './editedNotes';
import { revertChanges } from './editTransfer';
import { deleteHiddenEdit, insertHiddenEdits, listHiddenEdits } from './hiddenEditsRepository';
import { createDeletion, createNoteEdit, isGeneratedNote, type NoteEdit } from './noteEdit';
import {
  deleteNotes,
  findLatestVersionOfNote,
  listNotes,
  refreshRouteVersion,
  upsertNotes,
} from './repository';
import type { NoteInput } from './schemas';

/** Returns null for a roadbook-only route, and for a version that has been purged. */
async function findPath(
  transaction: Transaction,
  key: RouteVersionKey
): Promise<MeasuredPath | null> {
  const routeVersion = await findRouteVersionWithoutNotes(transaction, key);
  return routeVersion && routeVersion.geometry.length > 1
    ? measurePath(routeVersion.geometry)
    : null;
}

/** Applies `edits`, which were made on earlier versions, to the stored notes of `key`. */
async function applyEarlierEdits(
  transaction: Transaction,
  key: RouteVersionKey,
  edits: NoteEdit[]
): Promise<void> {
  const { geometry, notes } = await getRouteVersion(transaction, key);
  const merged = mergeNoteEdits(notes, edits, measurePath(geometry));
  const storedIds = new Set(notes.map(({ id }) => id));
  const mergedIds = new Set(merged.notes.map(({ id }) => id));
  await deleteNotes(
    transaction,
    key,
    [...storedIds].filter((id) => !mergedIds.has(id))
  );
  await upsertNotes(
    transaction,
    key,
    merged.notes.filter(({ id }) => !storedIds.has(id))
  );
  await insertHiddenEdits(transaction, key, merged.hiddenEdits);
}

/** Undoes what an earlier edit of the note did to version `key`, so that a later edit can replace it. */
async function withdrawEdit(
  transaction: Transaction,
  key: RouteVersionKey,
  noteId: string,
  path: MeasuredPath
): Promise<void> {
  const deletions = (await listHiddenEdits(transaction, key)).filter((edit) => !edit.isDetached);
  const notes = [...(await listNotes(transaction, key)), ...deletions.map(({ note }) => note)];
  const note = notes.find(({ id }) => id === noteId);
  await deleteHiddenEdit(transaction, key, noteId);
  await deleteNotes(transaction, key, [noteId]);
  if (note && isGeneratedNote(note)) {
    await upsertNotes(transaction, key, [{ ...revertChanges(note, path), id: randomUUID() }]);
  }
}

/** Applies the rider's edits, insertions and deletions of `previous` to the version after it. */
export async function carryOverNoteEdits(
  transaction: Transaction,
  previous: RouteVersionKey
): Promise<void> {
  const editedNotes = (await listNotes(transaction, previous)).filter(({ edited }) => edited);
  const hiddenEdits = await listHiddenEdits(transaction, previous);
  if (editedNotes.length === 0 && hiddenEdits.length === 0) return;

  const previousPath = await findPath(transaction, previous);
  const edits = [...editedNotes.map((note) => createNoteEdit(note, previousPath)), ...hiddenEdits];
  const next = { routeId: previous.routeId, version: previous.version + 1 };
  await applyEarlierEdits(transaction, next, edits);
  await refreshRouteVersion(transaction, next);
}

/** An edit that was made on an earlier route version has the same effect as before the conversion. */
export async function putNote(
  transaction: Transaction,
  current: RouteVersionKey,
  { routeVersion, ...note }: NoteInput & { id: string }
): Promise<void> {
  const newerPath = routeVersion < current.version ? await findPath(transaction, current) : null;
  if (newerPath) {
    const editedPath = await findPath(transaction, { ...current, version: routeVersion });
    await withdrawEdit(transaction, current, note.id, newerPath);
    await applyEarlierEdits(transaction, current, [createNoteEdit(note, editedPath)]);
  } else {
    await deleteHiddenEdit(transaction, current, note.id);
    await upsertNotes(transaction, current, [note]);
  }
  await refreshRouteVersion(transaction, current);
}

/** The deletion of a generated note is stored, so that the next conversion does not bring it back. */
export async function deleteNote(
  transaction: Transaction,
  current: RouteVersionKey,
  id: string
): Promise<void> {
  const source = await findLatestVersionOfNote(transaction, current.routeId, id);
  const note = source && (await listNotes(transaction, source)).find((other) => other.id === id);
  const isAlreadyDeleted = (await listHiddenEdits(transaction, current)).some(
    (edit) => edit.isDeletion && edit.note.id === id
  );
  if (isAlreadyDeleted) return;

  await deleteHiddenEdit(transaction, current, id);
  await deleteNotes(transaction, current, [id]);
  if (note && isGeneratedNote(note)) {
    const deletion = createDeletion(note);
    if (source.version < current.version) await applyEarlierEdits(transaction, current, [deletion]);
    else await insertHiddenEdits(transaction, current, [{ ...deletion, isDetached: false }]);
  }
  await refreshRouteVersion(transaction, current);
}
