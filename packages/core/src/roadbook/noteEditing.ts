import { getPositionAtDistance, normalizeBearingDeg, type MeasuredPath } from '../geometry';
import type { NoteAdjustment, RoadbookNote } from './note';

type EditableNote = Omit<RoadbookNote, 'index' | 'partialDistM'>;

/** Returns the distance at which the note stood before the rider moved it. */
export function getGeneratedDistM(note: Pick<RoadbookNote, 'totalDistM' | 'adjustment'>): number {
  return note.totalDistM - (note.adjustment?.distanceM ?? 0);
}

function addAdjustment(
  { maneuvers, adjustment }: EditableNote,
  distanceChangeM: number,
  angleChangeDeg: number
): NoteAdjustment | undefined {
  if (maneuvers.length === 0) return undefined;
  return {
    distanceM: (adjustment?.distanceM ?? 0) + distanceChangeM,
    angleDeg: (adjustment?.angleDeg ?? 0) + angleChangeDeg,
  };
}

/** Sets the angle. The CAP turns with it, and the tulip becomes a plain arrow. */
export function turnNote<Note extends EditableNote>(note: Note, turnAngleDeg: number): Note {
  const changeDeg = turnAngleDeg - note.turnAngleDeg;
  if (changeDeg === 0) return note;
  return {
    ...note,
    turnAngleDeg,
    capDeg: note.capDeg === null ? null : normalizeBearingDeg(note.capDeg + changeDeg),
    tulip: null,
    adjustment: addAdjustment(note, 0, changeDeg),
    imported: note.imported && { ...note.imported, tulipImage: null },
  };
}

/** Moves `note` by `changeM` whole metres. Without a `path` it keeps its position. */
export function moveNote<Note extends EditableNote>(
  note: Note,
  changeM: number,
  path: MeasuredPath | null
): Note {
  if (changeM === 0) return note;
  const totalDistM = Math.max(0, note.totalDistM + changeM);
  return {
    ...note,
    totalDistM,
    position: path ? getPositionAtDistance(path, totalDistM) : note.position,
    adjustment: addAdjustment(note, Math.round(totalDistM - note.totalDistM), 0),
    imported: note.imported && {
      ...note.imported,
      printedTotalM: Math.max(0, note.imported.printedTotalM + changeM),
    },
  };
}
