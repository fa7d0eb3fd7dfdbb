import type { Position } from '../geometry';
import type { Maneuver } from './maneuver';
import type { Tulip } from './tulip';

/** Generated notes are at least this far apart. Nearer maneuvers merge into one note. */
export const MIN_NOTE_GAP_M = 100;

/** The rider's corrections of a generated note, relative to what its maneuvers say. */
export interface NoteAdjustment {
  /** Whole metres. A positive value moves the note toward the finish. */
  distanceM: number;
  angleDeg: number;
}

/** One roadbook row. */
export interface RoadbookNote {
  id: string;
  /** Zero-based. The row shows `index + 1`. */
  index: number;
  /** Distance from the start. It never decreases from one note to the next. */
  totalDistM: number;
  partialDistM: number;
  /** -180 to 180. A right turn is positive. */
  turnAngleDeg: number;
  /** Heading after the note, 0 to 359. Null when an imported or hand-written note has none. */
  capDeg: number | null;
  icons: string[];
  /** The metric English wording of `maneuvers`, or the rider's or the imported text. */
  text: string;
  edited: boolean;
  /** 0 to 3. */
  dangerLevel: number;
  /** Null in a roadbook without coordinates. */
  position: Position | null;
  /** Empty in an imported or inserted note. */
  maneuvers: Maneuver[];
  /** Null draws a plain arrow from `turnAngleDeg`. */
  tulip: Tulip | null;
  /** Already included in `totalDistM`, `turnAngleDeg` and `capDeg`. `maneuvers` never change. */
  adjustment?: NoteAdjustment;
  /** Present only in a note that was read from an OpenRally file. */
  imported?: {
    /** The total that the row shows. It differs from `totalDistM` after a reset. */
    printedTotalM: number;
    /** Base64 data URLs. */
    tulipImage: string | null;
    descriptionImage: string | null;
    /** The row's other OpenRally elements, kept so that an export returns them. */
    elements: { name: string; text: string; attributes: Record<string, string> }[];
  };
}
