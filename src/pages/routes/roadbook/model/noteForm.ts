import { normalizeBearingDeg } from '@dustbook/core/geometry';
import { MAX_NOTE_TEXT_LENGTH, MAX_ROUTE_LENGTH_M } from '@dustbook/core/limits';
import {
  buildRoadbookRows,
  measureLineTurn,
  moveNote,
  renumberNotes,
  turnNote,
  type RoadbookRow,
} from '@dustbook/core/roadbook';
import { formatNoteText, formatRowDistance, hasGeneratedText } from '@dustbook/core/wording';
import { z } from 'zod';
import { translateWording } from '@/entities/roadbook';
import { NoteInput, type RoadbookNote } from '@/shared/api';
import { i18n, type UnitFormatter } from '@/shared/i18n';
import type { EditTarget } from './editTarget';

export interface NoteFormValues extends Pick<
  RoadbookNote,
  'turnAngleDeg' | 'dangerLevel' | 'icons'
> {
  /** Null while the note has its generated wording, which follows the angle and the units. */
  text: string | null;
  /** The printed total in kilometres or miles. */
  distance: string;
  /** Only a roadbook-only route has this field. On any other route, the line gives the CAP. */
  cap: string;
}

function getPrintedTotalM(note: RoadbookNote): number {
  return note.imported?.printedTotalM ?? note.totalDistM;
}

export function getInitialValues({ note }: EditTarget, { units }: UnitFormatter): NoteFormValues {
  return {
    text: hasGeneratedText(note, translateWording) ? null : note.text,
    distance: formatRowDistance(getPrintedTotalM(note), units),
    cap: note.capDeg === null ? '' : String(note.capDeg),
    turnAngleDeg: note.turnAngleDeg,
    dangerLevel: note.dangerLevel,
    icons: note.icons,
  };
}

/** Returns the printed totals at which the note is at the start and at the end of the route. */
function getDistanceRange({ note, path }: EditTarget): { minM: number; maxM: number } {
  const resetOffsetM = getPrintedTotalM(note) - note.totalDistM;
  // The printed distances of an imported roadbook can exceed the length of its line.
  const endDistM = Math.max(path?.lengthM ?? MAX_ROUTE_LENGTH_M, note.totalDistM);
  return { minM: Math.max(0, resetOffsetM), maxM: endDistM + resetOffsetM };
}

/** Returns by how many whole metres `distance` moves the note, or null when it is not valid. */
function parseDistanceChangeM(
  distance: string,
  target: EditTarget,
  formatter: UnitFormatter
): number | null {
  // The decimal keypad of many regions has a comma.
  if (!/^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(distance)) return null;
  const amount = Number(distance.replace(',', '.'));
  const roundAsPrinted = (distanceM: number): number =>
    Number(formatRowDistance(distanceM, formatter.units));
  const printedTotalM = getPrintedTotalM(target.note);
  if (amount === roundAsPrinted(printedTotalM)) return 0;

  const { minM, maxM } = getDistanceRange(target);
  if (amount < roundAsPrinted(minM) || amount > roundAsPrinted(maxM)) return null;
  return Math.round(Math.min(amount * formatter.metersPerUnit, maxM) - printedTotalM);
}

export function parseCapDeg(cap: string): number | null {
  return /^\d{1,3}$/.test(cap) && Number(cap) < 360 ? Number(cap) : null;
}

export function createNoteSchema(
  target: EditTarget,
  formatter: UnitFormatter
): z.ZodType<NoteFormValues, NoteFormValues> {
  const { minM, maxM } = getDistanceRange(target);
  const distanceMessage = i18n.t('roadbook.editor.distanceInvalid', {
    min: formatter.formatDistance(minM, 2).value,
    max: formatter.formatDistance(maxM, 2).text,
  });
  const textMessage = i18n.t('common.textTooLong', { maxLength: MAX_NOTE_TEXT_LENGTH });
  return NoteInput.pick({ turnAngleDeg: true, dangerLevel: true, icons: true }).extend({
    text: z.string().max(MAX_NOTE_TEXT_LENGTH, textMessage).nullable(),
    distance: z
      .string()
      .refine(
        (distance) => parseDistanceChangeM(distance, target, formatter) !== null,
        distanceMessage
      ),
    cap: z
      .string()
      .refine(
        (cap) => cap === '' || parseCapDeg(cap) !== null,
        i18n.t('roadbook.editor.capInvalid')
      ),
  });
}

function selectCapDeg(
  note: RoadbookNote,
  values: NoteFormValues,
  { path }: EditTarget
): number | null {
  if (!path) return parseCapDeg(values.cap);
  if (note.maneuvers.length > 0 || note.imported) return note.capDeg;
  return normalizeBearingDeg(
    measureLineTurn(path, note.totalDistM).entryHeadingDeg + note.turnAngleDeg
  );
}

/** Returns the edited note. An invalid distance does not move it, so that a preview always exists. */
export function applyFormValues(
  values: NoteFormValues,
  target: EditTarget,
  formatter: UnitFormatter
): RoadbookNote {
  const changeM = parseDistanceChangeM(values.distance, target, formatter) ?? 0;
  const note = moveNote(turnNote(target.note, values.turnAngleDeg), changeM, target.path);
  return {
    ...note,
    edited: true,
    text: values.text?.replace(/\s+/g, ' ').trim() ?? formatNoteText(note, translateWording),
    capDeg: selectCapDeg(note, values, target),
    dangerLevel: values.dangerLevel,
    icons: values.icons,
  };
}

/** Returns the row of `note` with the number, partial and discs that it has once it is saved. */
export function buildPreviewRow(note: RoadbookNote, { route, isNew }: EditTarget): RoadbookRow {
  const notes = renumberNotes(
    isNew
      ? [...route.notes, note]
      : route.notes.map((other) => (other.id === note.id ? note : other))
  );
  return buildRoadbookRows({ ...route, notes })[notes.findIndex(({ id }) => id === note.id)];
}
