import {
  computeBounds,
  measurePath,
  movePosition,
  slicePath,
  type Position,
} from '@dustbook/core/geometry';
import { MIN_SHARED_LENGTH_M } from '@dustbook/core/limits';
import { computeTrimmedRange } from '@dustbook/core/trimming';
import { mapColors } from '@/shared/config';
import type { Steps } from '@/shared/lib/steps';
import {
  createCasedLinesInSteps,
  createEndMarkers,
  type MapLine,
  type MapViewProps,
} from '@/shared/map';

const CIRCLE_SEGMENT_COUNT = 36;
const CIRCLE_LINE_WIDTH = 1.5;

function createCircleLine(id: string, center: Position, radiusM: number): MapLine {
  const positions = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    movePosition(center, (360 * index) / CIRCLE_SEGMENT_COUNT, radiusM)
  );
  return { id, positions, color: mapColors.text, width: CIRCLE_LINE_WIDTH };
}

/** Draws the whole line in grey, the hidden radii as circles, and the shared part in the accent colour. */
function* createTrimLines(positions: readonly Position[], radiusM: number): Steps<MapLine[]> {
  if (radiusM === 0) return yield* createCasedLinesInSteps('whole', positions, mapColors.accent);

  const lines = [
    ...(yield* createCasedLinesInSteps('hidden', positions, mapColors.secondary)),
    createCircleLine('start-radius', positions[0], radiusM),
    createCircleLine('end-radius', positions[positions.length - 1], radiusM),
  ];
  const path = measurePath(positions);
  const { startDistM, endDistM } = computeTrimmedRange(path, { startM: radiusM, endM: radiusM });
  if (endDistM - startDistM >= MIN_SHARED_LENGTH_M) {
    const sharedPositions = slicePath(path, startDistM, endDistM);
    lines.push(...(yield* createCasedLinesInSteps('shared', sharedPositions, mapColors.accent)));
  }
  return lines;
}

export function* createTrimMapProps(
  positions: readonly Position[],
  radiusM: number
): Steps<MapViewProps> {
  const lines = yield* createTrimLines(positions, radiusM);
  return {
    camera: { bounds: computeBounds(lines.flatMap((line) => line.positions)) },
    lines,
    markers: radiusM === 0 ? createEndMarkers(positions) : [],
  };
}
