import { MAX_SPEED_LIMIT_KMH } from '@dustbook/core/limits';
import { findOpenRallyElement } from '@dustbook/core/openrally';
import type { SpeedZone } from '@dustbook/core/route';
import type { SkippedCounts } from '../fileContent';
import type { MeasuredRow } from './distances';
import { readRowNumber } from './units';

function readLimitKmh(row: MeasuredRow): number | null {
  const limitKmh =
    readRowNumber(row, 'speed', MAX_SPEED_LIMIT_KMH) ??
    readRowNumber(row, 'dz', MAX_SPEED_LIMIT_KMH);
  return limitKmh !== null && limitKmh >= 1 ? Math.round(limitKmh) : null;
}

/**
 * A zone starts at `dz`, or where `speed` changes inside a zone. It ends at `fz`, at the next
 * start or at the last row. Adds the zones without a limit or length to `skipped`.
 */
export function buildSpeedZones(
  rows: readonly MeasuredRow[],
  createId: () => string,
  skipped: SkippedCounts
): SpeedZone[] {
  const spans: { startRow: MeasuredRow; endRow: MeasuredRow; limitKmh: number | null }[] = [];
  let isInsideZone = false;
  for (const row of rows) {
    const limitKmh = readLimitKmh(row);
    const openSpan = isInsideZone ? spans.at(-1) : undefined;
    if (openSpan) openSpan.endRow = row;
    if (findOpenRallyElement(row.elements, 'fz')) isInsideZone = false;
    const changesLimit = isInsideZone && limitKmh !== null && limitKmh !== openSpan?.limitKmh;
    if (changesLimit || findOpenRallyElement(row.elements, 'dz')) {
      spans.push({ startRow: row, endRow: row, limitKmh });
      isInsideZone = true;
    }
  }

  const zones = spans.flatMap(({ startRow, endRow, limitKmh }) => {
    if (limitKmh === null || endRow.totalDistM <= startRow.totalDistM) return [];
    return {
      id: createId(),
      startDistM: startRow.totalDistM,
      endDistM: endRow.totalDistM,
      limitKmh,
      start: startRow.position,
      end: endRow.position,
    };
  });
  skipped.speedZoneCount += spans.length - zones.length;
  return zones;
}
