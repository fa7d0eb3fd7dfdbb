import { findPartitionIndex } from './binarySearch';

/** Keeps the start note current while drift moves a waiting rider along the route. */
const MIN_END_DIST_M = 20;

/** The fields of a `RoadbookNote` that navigation reads. */
export interface NavigationNote {
  totalDistM: number;
  maneuvers: readonly { distM: number }[];
  imported?: { printedTotalM: number };
}

export interface PreparedNote {
  totalDistM: number;
  /** The distance of the last maneuver. It never decreases from one note to the next. */
  endDistM: number;
  /** What the roadbook's resets have subtracted from the printed total up to this note. */
  resetOffsetM: number;
}

export interface CurrentNoteState {
  /** The note that the rider sees as current. */
  index: number;
  /** The number of notes behind the rider. It differs from `index` after a step by hand. */
  passedCount: number;
  isAutomatic: boolean;
}

export const INITIAL_CURRENT_NOTE: CurrentNoteState = {
  index: 0,
  passedCount: 0,
  isAutomatic: true,
};

/** `notes` are in roadbook order. */
export function prepareNotes(notes: readonly NavigationNote[]): PreparedNote[] {
  let endDistM = MIN_END_DIST_M;
  return notes.map(({ totalDistM, maneuvers, imported }) => {
    endDistM = Math.max(endDistM, totalDistM, maneuvers.at(-1)?.distM ?? 0);
    const resetOffsetM = imported ? totalDistM - imported.printedTotalM : 0;
    return { totalDistM, endDistM, resetOffsetM };
  });
}

/**
 * Returns `state` itself unless the rider has passed a note, or is more than `hysteresisM` back
 * before one.
 */
export function advanceCurrentNote(
  notes: readonly PreparedNote[],
  state: CurrentNoteState,
  progressM: number,
  hysteresisM: number
): CurrentNoteState {
  const minProgressM = (notes[state.passedCount - 1]?.endDistM ?? -Infinity) - hysteresisM;
  const maxProgressM = notes[state.passedCount]?.endDistM ?? Infinity;
  if (progressM > minProgressM && progressM <= maxProgressM) return state;
  const passedCount = findPartitionIndex(notes, ({ endDistM }) => endDistM >= progressM);
  const index = state.isAutomatic ? clampNoteIndex(notes, passedCount) : state.index;
  return { ...state, index, passedCount };
}

export function stepCurrentNote(
  notes: readonly PreparedNote[],
  state: CurrentNoteState,
  offset: number
): CurrentNoteState {
  return { ...state, index: clampNoteIndex(notes, state.index + offset) };
}

/** Switching automatic advance on returns to the next note ahead. */
export function setAutomaticAdvance(
  notes: readonly PreparedNote[],
  state: CurrentNoteState,
  isAutomatic: boolean
): CurrentNoteState {
  const index = isAutomatic ? clampNoteIndex(notes, state.passedCount) : state.index;
  return { ...state, index, isAutomatic };
}

/** Converts `totalM` to the scale that is printed on the next note. */
export function convertToPrintedTotalM(notes: readonly PreparedNote[], totalM: number): number {
  if (notes.length === 0) return totalM;
  const nextIndex = findPartitionIndex(notes, ({ totalDistM }) => totalDistM >= totalM);
  return Math.max(0, totalM - notes[clampNoteIndex(notes, nextIndex)].resetOffsetM);
}

function clampNoteIndex(notes: readonly PreparedNote[], index: number): number {
  return Math.max(0, Math.min(notes.length - 1, index));
}
