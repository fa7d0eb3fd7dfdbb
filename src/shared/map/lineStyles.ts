import type { Position } from '@dustbook/core/geometry';
import { fixedColors } from '../config';
import { i18n } from '../i18n';
import { simplifyLineInSteps } from '../lib/lines';
import { completeSteps, type Steps } from '../lib/steps';
import type { MapLine, MapMarker } from './mapViewProps';

export const DASH_PATTERN = [6, 5];
export const LINE_WIDTH = 4;
const CASING_WIDTH = 7;
const MIN_TOLERANCE_M = 1;
/** A line of 50,000 points is simplified with a tolerance of 10 m. */
const TOLERANCE_M_PER_POINT = 1 / 5000;

export function getDisplayToleranceM(pointCount: number): number {
  return Math.max(MIN_TOLERANCE_M, pointCount * TOLERANCE_M_PER_POINT);
}

export function createCasingLine(id: string, positions: readonly Position[]): MapLine {
  return { id: `${id}-casing`, positions, color: fixedColors.white, width: CASING_WIDTH };
}

/** Returns one simplified line in `color`, on a white casing. */
export function* createCasedLinesInSteps(
  id: string,
  allPositions: readonly Position[],
  color: string
): Steps<MapLine[]> {
  const toleranceM = getDisplayToleranceM(allPositions.length);
  const positions = yield* simplifyLineInSteps(allPositions, toleranceM);
  return [createCasingLine(id, positions), { id, positions, color, width: LINE_WIDTH }];
}

/** Use it only for a short line, since it does not pause. */
export function createCasedLines(
  id: string,
  positions: readonly Position[],
  color: string
): MapLine[] {
  return completeSteps(createCasedLinesInSteps(id, positions, color));
}

export function createEndMarkers(positions: readonly Position[]): MapMarker[] {
  if (positions.length === 0) return [];
  return [
    {
      id: 'finish',
      kind: 'finish',
      position: positions[positions.length - 1],
      accessibilityLabel: i18n.t('common.map.finish'),
    },
    {
      id: 'start',
      kind: 'start',
      position: positions[0],
      accessibilityLabel: i18n.t('common.map.start'),
    },
  ];
}
