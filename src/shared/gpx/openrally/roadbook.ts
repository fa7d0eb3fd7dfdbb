import { getPositionAtDistance, measurePath, type MeasuredPath } from '@dustbook/core/geometry';
import { MAX_DANGER_LEVEL, MAX_WAYPOINT_RADIUS_M } from '@dustbook/core/limits';
import {
  DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE,
  isWaypointElement,
  type OpenRallyElement,
} from '@dustbook/core/openrally';
import { measureLineTurn, renumberNotes, type RoadbookNote } from '@dustbook/core/roadbook';
import { DEFAULT_WAYPOINT_RADIUS_M, renumberWaypoints, type Waypoint } from '@dustbook/core/route';
import type { FileRoadbook, FileTrack, SkippedCounts } from '../fileContent';
import type { GpxDocument } from '../gpxDocument';
import { parseNumber } from '../values';
import { alignRowsWithPath, measureRows, type MeasuredRow } from './distances';
import { buildSpeedZones } from './speedZones';
import { convertRowsToMetric, readRowNumber } from './units';

/** Elements that become fields of the note. */
const NOTE_FIELD_ELEMENTS = new Set(['distance', 'cap', 'danger']);

function readCapDeg(row: MeasuredRow): number | null {
  const capDeg = readRowNumber(row, 'cap', 360);
  return capDeg === null ? null : Math.round(capDeg) % 360;
}

function buildNote(
  row: MeasuredRow,
  path: MeasuredPath | null,
  id: string
): Omit<RoadbookNote, 'index' | 'partialDistM'> {
  return {
    id,
    totalDistM: row.totalDistM,
    turnAngleDeg: path ? measureLineTurn(path, row.totalDistM).turnAngleDeg : 0,
    capDeg: readCapDeg(row),
    icons: [],
    text: row.text,
    edited: false,
    dangerLevel: Math.round(readRowNumber(row, 'danger', MAX_DANGER_LEVEL) ?? 0),
    position: row.position,
    maneuvers: [],
    tulip: null,
    imported: {
      printedTotalM: row.printedTotalM,
      tulipImage: row.tulipImage,
      descriptionImage: row.descriptionImage,
      elements: row.elements.filter(({ name }) => !NOTE_FIELD_ELEMENTS.has(name)),
    },
  };
}

function readRadiusM({ name, attributes }: OpenRallyElement): number {
  const radiusM = Math.round(parseNumber(attributes.clear) ?? 0);
  if (radiusM >= 1) return Math.min(radiusM, MAX_WAYPOINT_RADIUS_M);
  return DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE.get(name) ?? DEFAULT_WAYPOINT_RADIUS_M;
}

/** A row gives at most one waypoint, and none without coordinates. */
function buildWaypoints(rows: readonly MeasuredRow[], createId: () => string): Waypoint[] {
  const waypoints = rows.flatMap((row) => {
    const element = row.elements.find(isWaypointElement);
    if (!element || !row.position) return [];
    return {
      ...row.position,
      id: createId(),
      name: element.attributes.name ?? '',
      distM: row.totalDistM,
      radiusM: readRadiusM(element),
      mandatory: !row.isWaypointOptional,
      generated: false,
    };
  });
  return renumberWaypoints(waypoints);
}

function addMissingPosition(row: MeasuredRow, path: MeasuredPath): MeasuredRow {
  return { ...row, position: row.position ?? getPositionAtDistance(path, row.totalDistM) };
}

/** Builds the roadbook of `document.rows`, and adds what it leaves out to `skipped`. */
export function* buildRoadbook(
  document: GpxDocument,
  track: FileTrack | undefined,
  createId: () => string,
  skipped: SkippedCounts
): Generator<undefined, FileRoadbook> {
  const path = track ? measurePath(track.points) : null;
  let rows = measureRows(convertRowsToMetric(document.rows, document.unitsName));
  if (path) {
    rows = (yield* alignRowsWithPath(rows, path)).map((row) => addMissingPosition(row, path));
  }
  const notes = [];
  for (const row of rows) {
    notes.push(buildNote(row, path, createId()));
    skipped.imageCount += row.skippedImageCount;
    yield;
  }
  return {
    notes: renumberNotes(notes),
    waypoints: buildWaypoints(rows, createId),
    speedZones: buildSpeedZones(rows, createId, skipped),
  };
}
