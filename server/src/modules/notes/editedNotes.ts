import type { MeasuredPath } from '@dustbook/core/geometry';
import { appendRemark, copyAllChanges, createStandaloneNote, isValidAt } from './editTransfer';
import { isGeneratedNote, type HiddenEdit, type NoteEdit } from './noteEdit';
import { findEquivalentNote, findGeneratedNoteAt, locateEdit } from './noteMatching';
import type { StoredNote } from './repository';

interface MergedNotes {
  /** In no particular order. A note that an edit has changed has the id of that edit. */
  notes: StoredNote[];
  hiddenEdits: HiddenEdit[];
}

interface EditEffect {
  removedNote?: StoredNote;
  addedNote?: StoredNote;
  hiddenEdit?: HiddenEdit;
}

/** A landmark, zone or surface change that the rider has not seen brings a deleted note back. */
function hasNewManeuver(note: StoredNote, deletedNote: StoredNote): boolean {
  return note.maneuvers.some(
    ({ kind, landmark }) =>
      !deletedNote.maneuvers.some(
        (deleted) => deleted.kind === kind && deleted.landmark === landmark
      )
  );
}

function resolveDeletion(notes: StoredNote[], edit: NoteEdit): EditEffect {
  const note = findEquivalentNote(notes, edit.note);
  if (!note || hasNewManeuver(note, edit.note))
    return { hiddenEdit: { ...edit, isDetached: true } };
  return {
    removedNote: note,
    hiddenEdit: { ...edit, note: { ...note, id: edit.note.id }, isDetached: false },
  };
}

function resolveEdit(notes: StoredNote[], edit: NoteEdit, path: MeasuredPath): EditEffect {
  const { note } = edit;
  const equivalentNote = findEquivalentNote(notes, note);
  if (equivalentNote) {
    return { removedNote: equivalentNote, addedNote: copyAllChanges(note, equivalentNote, path) };
  }
  // An undo has restored a note of the old line, which holds nothing of the rider's.
  if (!note.edited) return {};

  const location = locateEdit(edit, path);
  if (!location || !isValidAt(note, location)) return { hiddenEdit: { ...edit, isDetached: true } };

  const generatedNote = isGeneratedNote(note)
    ? findGeneratedNoteAt(notes, location.distM)
    : undefined;
  const combinedNote = generatedNote && appendRemark(note, generatedNote);
  if (combinedNote) return { removedNote: generatedNote, addedNote: combinedNote };
  return { addedNote: createStandaloneNote(note, location, path) };
}

/** Applies `edits`, which were made on earlier lines, to the notes of `path`. See docs/note-editing.md. */
export function mergeNoteEdits(
  currentNotes: StoredNote[],
  edits: NoteEdit[],
  path: MeasuredPath
): MergedNotes {
  let notes = currentNotes;
  const hiddenEdits: HiddenEdit[] = [];
  for (const edit of edits) {
    const { removedNote, addedNote, hiddenEdit } = edit.isDeletion
      ? resolveDeletion(notes, edit)
      : resolveEdit(notes, edit, path);
    notes = notes.filter((note) => note !== removedNote);
    if (addedNote) notes.push(addedNote);
    if (hiddenEdit) hiddenEdits.push(hiddenEdit);
  }
  return { notes, hiddenEdits };
}
