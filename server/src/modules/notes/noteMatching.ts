import { measureDistanceM, measureTurnDeg, type MeasuredPath } from '@dustbook/core/geometry';
import {
  getGeneratedDistM,
  measureLineTurn,
  type LineTurn,
  type Maneuver,
} from '@dustbook/core/roadbook';
import { repositionOnPath } from '../routes/repositioning';
import { getAnchorPosition, isGeneratedNote, type NoteEdit } from './noteEdit';
import type { StoredNote } from './repository';

const SAME_POSITION_TOLERANCE_M = 30;
const SAME_ANGLE_TOLERANCE_DEG = 20;

export interface EditLocation {
  distM: number;
  lineTurn: LineTurn;
  /** The line enters and leaves this point as it did when the edit was made. */
  isSameTurn: boolean;
}

function isSameAngle(firstDeg: number, secondDeg: number): boolean {
  return Math.abs(measureTurnDeg(firstDeg, secondDeg)) <= SAME_ANGLE_TOLERANCE_DEG;
}

/** The two ways of a shallow fork have nearly the same angle, so the type must be equal too. */
function isSameManeuver(first: Maneuver, second: Maneuver): boolean {
  return (
    first.kind === second.kind &&
    first.turn?.type === second.turn?.type &&
    first.exitNumber === second.exitNumber &&
    Math.abs((first.turn?.angleDeg ?? 0) - (second.turn?.angleDeg ?? 0)) <= SAME_ANGLE_TOLERANCE_DEG
  );
}

function listTurns({ maneuvers }: StoredNote): Maneuver[] {
  return maneuvers.filter(({ kind, turn }) => turn || kind === 'start' || kind === 'finish');
}

function getGeneratedCapDeg({ capDeg, adjustment }: StoredNote): number {
  return (capDeg ?? 0) - (adjustment?.angleDeg ?? 0);
}

function hasSameTurns(first: StoredNote, second: StoredNote): boolean {
  const [firstTurns, secondTurns] = [listTurns(first), listTurns(second)];
  return (
    isSameAngle(getGeneratedCapDeg(first), getGeneratedCapDeg(second)) &&
    firstTurns.length === secondTurns.length &&
    firstTurns.every((turn, index) => isSameManeuver(turn, secondTurns[index]))
  );
}

function hasSameAnchor(first: StoredNote, second: StoredNote): boolean {
  const [firstPosition, secondPosition] = [getAnchorPosition(first), getAnchorPosition(second)];
  if (!firstPosition || !secondPosition) return false;
  return measureDistanceM(firstPosition, secondPosition) <= SAME_POSITION_TOLERANCE_M;
}

function isUneditedGeneratedNote(note: StoredNote): boolean {
  return isGeneratedNote(note) && !note.edited;
}

/** Returns the note of `notes` with the position and the turns of `oldNote`. Of several laps, the nearest wins. */
export function findEquivalentNote(
  notes: StoredNote[],
  oldNote: StoredNote
): StoredNote | undefined {
  if (!isGeneratedNote(oldNote)) return undefined;
  const measureGapM = (note: StoredNote): number => Math.abs(note.totalDistM - oldNote.totalDistM);
  return notes
    .filter(
      (note) =>
        isUneditedGeneratedNote(note) && hasSameAnchor(note, oldNote) && hasSameTurns(note, oldNote)
    )
    .sort((first, second) => measureGapM(first) - measureGapM(second))
    .at(0);
}

export function findGeneratedNoteAt(notes: StoredNote[], distM: number): StoredNote | undefined {
  return notes.find(
    (note) =>
      isUneditedGeneratedNote(note) &&
      Math.abs(note.totalDistM - distM) <= SAME_POSITION_TOLERANCE_M
  );
}

/** Returns where `edit` lies on `path`, or null. Of several passes it prefers one in the same direction. */
export function locateEdit(
  { note, lineTurn: oldTurn }: NoteEdit,
  path: MeasuredPath
): EditLocation | null {
  const position = getAnchorPosition(note);
  const locations: EditLocation[] = [];
  // The two ends select the first and the last pass, such as the legs of an out-and-back section.
  for (const preferredDistM of [getGeneratedDistM(note), 0, path.lengthM]) {
    const distM = position && repositionOnPath(path, position, preferredDistM);
    if (distM === null) return null;
    const lineTurn = measureLineTurn(path, distM);
    const isSameTurn =
      oldTurn !== null &&
      isSameAngle(oldTurn.entryHeadingDeg, lineTurn.entryHeadingDeg) &&
      isSameAngle(oldTurn.capDeg, lineTurn.capDeg);
    const location = { distM: Math.round(distM), lineTurn, isSameTurn };
    if (isSameTurn) return location;
    locations.push(location);
  }
  return locations[0];
}
