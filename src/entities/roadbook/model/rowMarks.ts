import type { RoadbookRow } from '@dustbook/core/roadbook';
import type { SymbolName } from '@dustbook/core/symbols';
import { convertSpeedLimit, type Units } from '@dustbook/core/wording';
import { i18n } from '@/shared/i18n';

export type RowMark =
  | { kind: 'symbol'; name: SymbolName }
  | { kind: 'speedSign' | 'waypointDisc' | 'speedZone' | 'speedZoneEnd'; label: string };

/** Returns the symbols, the speed sign and the discs of the description cell, in reading order. */
export function listRowMarks(row: RoadbookRow, units: Units): RowMark[] {
  const marks: RowMark[] = row.symbols.map((name) => ({ kind: 'symbol', name }));
  for (const number of row.waypointNumbers) {
    marks.push({ kind: 'waypointDisc', label: String(number) });
  }
  if (row.isZoneEnd)
    marks.push({ kind: 'speedZoneEnd', label: i18n.t('roadbook.row.zoneEndMark') });
  if (row.limitKmh !== null) {
    marks.push({ kind: 'speedSign', label: String(convertSpeedLimit(row.limitKmh, units)) });
  }
  if (row.isZoneStart)
    marks.push({ kind: 'speedZone', label: i18n.t('roadbook.row.zoneStartMark') });
  return marks;
}
