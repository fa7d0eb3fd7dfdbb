import { measureTurnDeg } from '@dustbook/core/geometry';
import { listTurnShapes, type TurnExtent, type TurnShape } from './maneuvers/routeEvent';
import type { NoteGroup } from './noteGroups';
import { findSpan, measureHeadingDeg, type RouteLine } from './routeLine';

/** The heading before or after a note is that of the chord between these distances from it. */
const CHORD_NEAR_M = 10;
const CHORD_FAR_M = 35;
const UNKNOWN_SURFACE_CHORD_FAR_M = 100;
const MIN_CHORD_LENGTH_M = 5;
/** A smaller curve before the first turn or after the last one is drawn straight. */
const MIN_ENTRY_CURVE_DEG = 25;
const MIN_EXIT_CURVE_DEG = 10;

/** The part of the route that a note describes. `exitHeadingDeg` is its CAP. */
export interface NoteFrame extends TurnExtent {
  shapes: TurnShape[];
  /** Where the previous note ends and the next one starts. */
  previousEndDistM: number;
  nextStartDistM: number;
}

type NoteExtent = Omit<NoteFrame, 'entryHeadingDeg' | 'exitHeadingDeg'>;

/** A ring already includes its exit. */
function listShapes({ events }: NoteGroup): TurnShape[] {
  const shapes = listTurnShapes(events);
  return shapes.filter(
    ({ form, endDistM }) =>
      form === 'ring' || !shapes.some((ring) => ring.form === 'ring' && ring.endDistM === endDistM)
  );
}

function measureExitHeadingDeg(line: RouteLine, extent: NoteExtent): number {
  const { shapes, endDistM, nextStartDistM } = extent;
  const lastShape = shapes.findLast((shape) => shape.endDistM === endDistM) ?? shapes.at(-1);
  const finalShape = lastShape && endDistM - lastShape.endDistM <= CHORD_NEAR_M ? lastShape : null;
  const nearDistM = endDistM + CHORD_NEAR_M;
  if (nextStartDistM - nearDistM < MIN_CHORD_LENGTH_M) {
    return finalShape?.exitHeadingDeg ?? measureHeadingDeg(line, endDistM - CHORD_NEAR_M, endDistM);
  }

  const { surface } = findSpan(line, nearDistM);
  // Off-piste, the rider follows the CAP all the way to the next note.
  if (surface === 'off_piste') return measureHeadingDeg(line, endDistM, nextStartDistM);
  if (surface === 'unknown') {
    const farDistM = Math.min(endDistM + UNKNOWN_SURFACE_CHORD_FAR_M, nextStartDistM);
    return measureHeadingDeg(line, endDistM, farDistM);
  }
  if (finalShape && finalShape.form !== 'vertex') return finalShape.exitHeadingDeg;
  const farDistM = Math.min(endDistM + CHORD_FAR_M, nextStartDistM);
  const headingDeg = measureHeadingDeg(line, nearDistM, farDistM);
  return snapHeadingDeg(headingDeg, lastShape?.exitHeadingDeg ?? headingDeg, MIN_EXIT_CURVE_DEG);
}

function measureEntryHeadingDeg(
  line: RouteLine,
  extent: NoteExtent,
  exitHeadingDeg: number
): number {
  const { shapes, startDistM, previousEndDistM } = extent;
  const firstShape = shapes.find((shape) => shape.startDistM === startDistM) ?? shapes.at(0);
  const firstHeadingDeg = firstShape?.entryHeadingDeg ?? exitHeadingDeg;
  const nearDistM = startDistM - CHORD_NEAR_M;
  if (!firstShape || firstShape.startDistM - startDistM > CHORD_NEAR_M) {
    const headingDeg = measureHeadingDeg(line, nearDistM, startDistM + CHORD_NEAR_M);
    return snapHeadingDeg(headingDeg, firstHeadingDeg, MIN_ENTRY_CURVE_DEG);
  }
  const farDistM = Math.max(startDistM - CHORD_FAR_M, previousEndDistM);
  if (firstShape.form !== 'vertex' || nearDistM - farDistM < MIN_CHORD_LENGTH_M) {
    return firstHeadingDeg;
  }
  const headingDeg = measureHeadingDeg(line, farDistM, nearDistM);
  return snapHeadingDeg(headingDeg, firstHeadingDeg, MIN_ENTRY_CURVE_DEG);
}

function snapHeadingDeg(headingDeg: number, targetDeg: number, toleranceDeg: number): number {
  return Math.abs(measureTurnDeg(targetDeg, headingDeg)) < toleranceDeg ? targetDeg : headingDeg;
}

/** A tulip does not show a waypoint or a zone after its pin, so neither moves the arrow and the CAP. */
function measureEndDistM(group: NoteGroup): number {
  return group.events
    .filter(({ kind }) => kind !== 'waypoint' && kind !== 'speed_zone')
    .reduce((max, { shape, distM }) => Math.max(max, shape?.endDistM ?? distM), group.distM);
}

/** Returns one frame for each group. */
export function measureNoteFrames(line: RouteLine, groups: readonly NoteGroup[]): NoteFrame[] {
  const startDistancesM = groups.map(({ events }) =>
    Math.min(...events.map(({ shape, distM }) => shape?.startDistM ?? distM))
  );
  const endDistancesM = groups.map(measureEndDistM);
  return groups.map((group, index) => {
    const extent: NoteExtent = {
      shapes: listShapes(group),
      startDistM: startDistancesM[index],
      endDistM: endDistancesM[index],
      previousEndDistM: endDistancesM[index - 1] ?? 0,
      nextStartDistM: startDistancesM[index + 1] ?? line.lengthM,
    };
    const exitHeadingDeg = measureExitHeadingDeg(line, extent);
    const entryHeadingDeg = measureEntryHeadingDeg(line, extent, exitHeadingDeg);
    return Object.assign(extent, { entryHeadingDeg, exitHeadingDeg });
  });
}
