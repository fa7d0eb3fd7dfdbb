import { movePosition, slicePath, type MeasuredPath, type Position } from '@dustbook/core/geometry';
import { MIN_SHARED_LENGTH_M } from '@dustbook/core/limits';
import { computeTrimmedRange } from '@dustbook/core/trimming';
import { mapColors } from '@/shared/config';
import { createCasedLines, createEndMarkers, type MapLine, type MapMarker } from '@/shared/map';

const CIRCLE_SEGMENT_COUNT = 36;
const CIRCLE_LINE_WIDTH = 1.5;

function createCircleLine(id: string, center: Position, radiusM: number): MapLine {
  const positions = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    movePosition(center, (360 * index) / CIRCLE_SEGMENT_COUNT, radiusM)
  );
  return { id, positions, color: mapColors.text, width: CIRCLE_LINE_WIDTH };
}

/** Draws the whole line in grey, the hidden radii as circles, and the shared part in the accent colour. */
export function createTrimOverlays(
  path: MeasuredPath,
  radiusM: number
): { lines: MapLine[]; markers: MapMarker[] } {
  const { positions } = path;
  if (radiusM === 0) {
    return {
      lines: createCasedLines('whole', positions, mapColors.accent),
      markers: createEndMarkers(positions),
    };
  }

  const lines = [
    ...createCasedLines('hidden', positions, mapColors.secondary),
    createCircleLine('start-radius', positions[0], radiusM),
    createCircleLine('end-radius', positions[positions.length - 1], radiusM),
  ];
  const { startDistM, endDistM } = computeTrimmedRange(path, { startM: radiusM, endM: radiusM });
  if (endDistM - startDistM >= MIN_SHARED_LENGTH_M) {
    lines.push(
      ...createCasedLines('shared', slicePath(path, startDistM, endDistM), mapColors.accent)
    );
  }
  return { lines, markers: [] };
}
