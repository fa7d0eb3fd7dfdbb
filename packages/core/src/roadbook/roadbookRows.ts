import { MAX_DANGER_LEVEL } from '../limits';
import type { SpeedZone, Waypoint } from '../route';
import { findPartitionIndex } from '../search';
import { isSymbolName, type SymbolName } from '../symbols';
import { MIN_NOTE_GAP_M, type RoadbookNote } from './note';

const CLOSE_NOTE_DISTANCE_M = 300;
/** Maneuver distances are whole metres, and those of waypoints and zones are not. */
const ROUNDING_TOLERANCE_M = 1;

/** What a row shows beside its tulip and its wording. */
export interface RoadbookRow {
  note: RoadbookNote;
  /** 1 for the first row. */
  noteNumber: number;
  printedTotalM: number;
  /** The distance cell is green. */
  isClose: boolean;
  /** The row has a red frame. */
  hasDangerFrame: boolean;
  /** The note's icons that have a symbol. */
  symbols: SymbolName[];
  /** One disc for each. */
  waypointNumbers: number[];
  /** The DZ disc. */
  isZoneStart: boolean;
  /** The FZ disc. */
  isZoneEnd: boolean;
  /** The orange frame, from the DZ row to the FZ row inclusive. */
  isInsideZone: boolean;
  /** The speed sign, on the first row of a zone. */
  limitKmh: number | null;
}

interface RoadbookContent {
  /** In ascending order of `totalDistM`. */
  notes: readonly RoadbookNote[];
  waypoints: readonly Pick<Waypoint, 'distM' | 'order'>[];
  speedZones: readonly Pick<SpeedZone, 'startDistM' | 'endDistM' | 'limitKmh'>[];
}

/** Returns the index of the first note after `distM`, or `notes.length` when there is none. */
export function findNextNoteIndex(notes: readonly { totalDistM: number }[], distM: number): number {
  return findPartitionIndex(notes, ({ totalDistM }) => totalDistM <= distM);
}

/** Returns the index of the note whose maneuvers span `distM`, or else of the nearest within 100 m. */
function findRowIndex(notes: readonly RoadbookNote[], distM: number): number | null {
  const nextIndex = findNextNoteIndex(notes, distM);
  const nextGapM = nextIndex < notes.length ? notes[nextIndex].totalDistM - distM : Infinity;
  if (nextIndex > 0) {
    const { totalDistM, maneuvers } = notes[nextIndex - 1];
    const endDistM = maneuvers.at(-1)?.distM ?? totalDistM;
    const isNearest = distM - totalDistM < Math.min(nextGapM, MIN_NOTE_GAP_M);
    if (distM < endDistM + ROUNDING_TOLERANCE_M || isNearest) return nextIndex - 1;
  }
  return nextGapM < MIN_NOTE_GAP_M ? nextIndex : null;
}

function createRow(note: RoadbookNote, index: number): RoadbookRow {
  return {
    note,
    noteNumber: index + 1,
    printedTotalM: note.imported?.printedTotalM ?? note.totalDistM,
    isClose: index > 0 && note.partialDistM < CLOSE_NOTE_DISTANCE_M,
    hasDangerFrame: note.dangerLevel === MAX_DANGER_LEVEL,
    symbols: note.icons.filter(isSymbolName),
    waypointNumbers: [],
    isZoneStart: false,
    isZoneEnd: false,
    isInsideZone: false,
    limitKmh: null,
  };
}

/** Assigns waypoints and zones to rows by distance, so imported and inserted notes get them too. */
export function buildRoadbookRows({
  notes,
  waypoints,
  speedZones,
}: RoadbookContent): RoadbookRow[] {
  const rows = notes.map(createRow);
  for (const { distM, order } of waypoints) {
    const rowIndex = findRowIndex(notes, distM);
    if (rowIndex !== null) rows[rowIndex].waypointNumbers.push(order);
  }
  for (const { startDistM, endDistM, limitKmh } of speedZones) {
    const startIndex = findRowIndex(notes, startDistM);
    const endIndex = findRowIndex(notes, endDistM);
    if (startIndex !== null) rows[startIndex].isZoneStart = true;
    if (endIndex !== null) rows[endIndex].isZoneEnd = true;

    const firstIndex = startIndex ?? findNextNoteIndex(notes, startDistM);
    const lastIndex = endIndex ?? findNextNoteIndex(notes, endDistM) - 1;
    for (let index = firstIndex; index <= lastIndex; index++) rows[index].isInsideZone = true;
    if (firstIndex <= lastIndex) rows[firstIndex].limitKmh = limitKmh;
  }
  return rows;
}
