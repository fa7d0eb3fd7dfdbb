import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Route } from '@/shared/api';
import { useSaveChanges } from '@/shared/session';
import { createNoteChange, invertNoteEdit, type NoteEdit } from './noteEdit';

interface EditHistory {
  lastEdit: NoteEdit | null;
  /** The note of the latest edit or undo. */
  changedNoteId: string | null;
  isSaving: boolean;
  saveEdit: (route: Route, edit: NoteEdit, onSaved: () => void) => void;
  undoLastEdit: (route: Route) => void;
}

/** Every edit is saved at once, so an undo is a further change with the opposite effect. */
export function useEditHistory(): EditHistory {
  const [edits, setEdits] = useState<NoteEdit[]>([]);
  const [changedNoteId, setChangedNoteId] = useState<string | null>(null);
  const { mutate: saveChanges, isPending } = useMutation({ mutationFn: useSaveChanges() });
  const lastEdit = edits.at(-1) ?? null;
  return {
    lastEdit,
    changedNoteId,
    isSaving: isPending,
    saveEdit(route, edit, onSaved) {
      saveChanges([createNoteChange(route, edit)], {
        onSuccess() {
          setEdits([...edits, edit]);
          setChangedNoteId(edit.noteId);
          onSaved();
        },
      });
    },
    undoLastEdit(route) {
      if (!lastEdit) return;
      saveChanges([createNoteChange(route, invertNoteEdit(lastEdit))], {
        onSuccess() {
          setEdits(edits.slice(0, -1));
          setChangedNoteId(lastEdit.noteId);
        },
      });
    },
  };
}
