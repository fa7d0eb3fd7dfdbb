import { getPositionAtDistance, measurePath, type MeasuredPath } from '@dustbook/core/geometry';
import { measureLineTurn } from '@dustbook/core/roadbook';
import { randomUUID } from 'expo-crypto';
import type { RoadbookNote, RouteVersion } from '@/shared/api';

const APPENDED_NOTE_GAP_M = 1000;

/** The note in the editor. It keeps its route version, since a conversion can finish meanwhile. */
export interface EditTarget {
  note: RoadbookNote;
  isNew: boolean;
  route: RouteVersion;
  /** Null for a roadbook-only route. */
  path: MeasuredPath | null;
}

function measureRoutePath({ geometry }: RouteVersion): MeasuredPath | null {
  return geometry.length > 1 ? measurePath(geometry) : null;
}

export function createEditTarget(route: RouteVersion, note: RoadbookNote): EditTarget {
  return { note, isNew: false, route, path: measureRoutePath(route) };
}

function suggestDistanceM(
  notes: RoadbookNote[],
  previousIndex: number,
  path: MeasuredPath | null
): number {
  if (notes.length === 0) return 0;
  const previousDistM = notes[previousIndex].totalDistM;
  const nextDistM = notes.at(previousIndex + 1)?.totalDistM ?? path?.lengthM;
  if (nextDistM === undefined) return previousDistM + APPENDED_NOTE_GAP_M;
  return Math.floor((previousDistM + nextDistM) / 2);
}

/** After a reset in an imported roadbook, a new row counts from the same point as `neighbor`. */
function continuePrintedTotal(
  totalDistM: number,
  neighbor: RoadbookNote | undefined
): RoadbookNote['imported'] {
  if (!neighbor?.imported || neighbor.imported.printedTotalM === neighbor.totalDistM)
    return undefined;
  const printedTotalM = neighbor.imported.printedTotalM + totalDistM - neighbor.totalDistM;
  return {
    printedTotalM: Math.max(0, printedTotalM),
    tulipImage: null,
    descriptionImage: null,
    elements: [],
  };
}

/** Returns a blank note halfway between the note at `previousIndex` and the next one. */
export function createInsertionTarget(route: RouteVersion, previousIndex: number): EditTarget {
  const { notes } = route;
  const path = measureRoutePath(route);
  const totalDistM = suggestDistanceM(notes, previousIndex, path);
  const note: RoadbookNote = {
    id: randomUUID(),
    index: 0,
    totalDistM,
    partialDistM: 0,
    turnAngleDeg: 0,
    capDeg: path && measureLineTurn(path, totalDistM).entryHeadingDeg,
    icons: [],
    text: '',
    edited: true,
    dangerLevel: 0,
    position: path && getPositionAtDistance(path, totalDistM),
    maneuvers: [],
    tulip: null,
    imported: continuePrintedTotal(totalDistM, notes.at(previousIndex + 1) ?? notes.at(-1)),
  };
  return { note, isNew: true, route, path };
}
