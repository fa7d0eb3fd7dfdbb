import { randomUUID } from 'expo-crypto';
import type { RoadbookNote, Route } from '@/shared/api';
import type { Change } from '@/shared/sync';

/** One step of the undo history. */
export interface NoteEdit {
  noteId: string;
  noteNumber: number;
  /** The route version whose distances the notes use. */
  routeVersion: number;
  /** Null for an insertion. */
  before: RoadbookNote | null;
  /** Null for a deletion. */
  after: RoadbookNote | null;
}

export function invertNoteEdit(edit: NoteEdit): NoteEdit {
  return { ...edit, before: edit.after, after: edit.before };
}

export function getNoteEditKind({ before, after }: NoteEdit): 'insertion' | 'deletion' | 'edit' {
  if (!before) return 'insertion';
  return after ? 'edit' : 'deletion';
}

export function createNoteChange(route: Route, { noteId, routeVersion, after }: NoteEdit): Change {
  const otherNotes = route.notes.filter(({ id }) => id !== noteId);
  const notes = after ? [...otherNotes, after] : otherNotes;
  const lastDistM = notes.reduce((maxM, { totalDistM }) => Math.max(maxM, totalDistM), 0);
  const routeChange = {
    recordType: 'route' as const,
    recordId: route.id,
    totals: {
      noteCount: notes.length,
      distanceM: route.roadbookOnly ? lastDistM : route.distanceM,
    },
  };
  if (!after) return { ...routeChange, kind: 'deleteNote', itemId: noteId };
  return { ...routeChange, kind: 'putNote', routeVersion, contentId: randomUUID(), content: after };
}
