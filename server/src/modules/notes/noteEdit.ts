import { getPositionAtDistance, type MeasuredPath, type Position } from '@dustbook/core/geometry';
import { getGeneratedDistM, measureLineTurn, type LineTurn } from '@dustbook/core/roadbook';
import type { StoredNote } from './repository';

/** A note that the rider has edited, inserted or deleted, as it was on the line of that time. */
export interface NoteEdit {
  note: StoredNote;
  isDeletion: boolean;
  /** The turn of that line at the note. Null when the line is no longer stored. */
  lineTurn: LineTurn | null;
}

/** An edit without a row in the roadbook. */
export interface HiddenEdit extends NoteEdit {
  /** False for a deletion that is in effect. Its `note` then belongs to the current line. */
  isDetached: boolean;
}

export function createNoteEdit(note: StoredNote, path: MeasuredPath | null): NoteEdit {
  if (!path) return { note, isDeletion: false, lineTurn: null };
  const position = note.position ?? getPositionAtDistance(path, note.totalDistM);
  const lineTurn = measureLineTurn(path, getGeneratedDistM(note));
  return { note: { ...note, position }, isDeletion: false, lineTurn };
}

export function createDeletion(note: StoredNote): NoteEdit {
  return { note, isDeletion: true, lineTurn: null };
}

/** Returns false for an inserted or imported note. */
export function isGeneratedNote({ maneuvers }: StoredNote): boolean {
  return maneuvers.length > 0;
}

/** Returns where a generated note stood before the rider moved it, and where any other note stands. */
export function getAnchorPosition(note: StoredNote): Position | null {
  return note.maneuvers.find(({ distM }) => distM >= getGeneratedDistM(note)) ?? note.position;
}
