import type { RoadbookNote, RoadbookRow } from '@dustbook/core/roadbook';
import {
  WORDING_NAMESPACE,
  describeNote,
  type NoteWording,
  type TranslateWording,
  type Units,
} from '@dustbook/core/wording';
import { i18n, type UnitFormatter } from '@/shared/i18n';

export const translateWording: TranslateWording = (key, values) =>
  i18n.t(key, { ns: WORDING_NAMESPACE, replace: values });

/** Returns the bold title and the detail line of `note`, with distances and speeds in `units`. */
export function getNoteWording(note: RoadbookNote, units: Units): NoteWording {
  return describeNote(note, translateWording, units);
}

/** Returns what a screen reader announces for a row. A phrase that repeats is announced once. */
export function formatRowLabel(
  row: RoadbookRow,
  { title, detail }: NoteWording,
  { formatDistance, formatSpeed }: UnitFormatter
): string {
  const { note, noteNumber, limitKmh } = row;
  const phrases = [
    i18n.t('roadbook.row.note', { noteNumber }),
    i18n.t('roadbook.row.total', { distance: formatDistance(row.printedTotalM, 2).text }),
    note.dangerLevel > 0 && i18n.t('roadbook.row.danger', { dangerLevel: note.dangerLevel }),
    title,
    detail,
    ...row.symbols.map((name) => i18n.t(`roadbook.symbols.${name}`)),
    ...row.waypointNumbers.map((number) => i18n.t('common.map.waypoint', { number })),
    limitKmh !== null && i18n.t('roadbook.row.speedLimit', { speed: formatSpeed(limitKmh).text }),
    row.isZoneEnd && i18n.t('roadbook.row.zoneEnd'),
    note.capDeg !== null && i18n.t('roadbook.row.cap', { capDeg: note.capDeg }),
    i18n.t('roadbook.row.partial', { distance: formatDistance(note.partialDistM, 2).text }),
    note.edited && i18n.t('roadbook.row.edited'),
  ];
  return [...new Set(phrases.filter(Boolean))].join(', ');
}
