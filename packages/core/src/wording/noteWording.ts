import { MAX_NOTE_TEXT_LENGTH } from '../limits';
import type { Maneuver, RoadbookNote } from '../roadbook';
import { applyAdjustment, type AdjustedNote, type GeneratedNote } from './adjustedManeuvers';
import type { TranslateWording } from './englishWording';
import { describeGap, describeManeuver, describeStep, type WordingLocale } from './maneuverPhrases';
import { SAME_POINT_TOLERANCE_M, outlineNote, type NoteOutline } from './noteOutline';
import type { Units } from './rowFigures';

/** Separates the parts of a detail line, and the title from the detail in a written text. */
export const WORDING_SEPARATOR = ' · ';

export interface NoteWording {
  /** The bold line, such as "Right, then left". */
  title: string;
  /** The line below it, such as "after 60 m · Gate". It can be empty. */
  detail: string;
}

type WordedNote = AdjustedNote & Pick<RoadbookNote, 'text' | 'edited'>;

function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

function joinParts(parts: string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

function joinSequence(phrases: string[], { translate }: WordingLocale): string {
  return phrases.join(translate('stepSeparator'));
}

function describeTitle({ steps }: NoteOutline, locale: WordingLocale): string {
  const phrases = steps.slice(0, 2).map((step) => describeStep(step, locale));
  return capitalizePhrase(joinSequence(phrases, locale));
}

/** Continues the title's sentence: the distance to its second step, then the remaining steps. */
function describeContinuation({ steps }: NoteOutline, locale: WordingLocale): string {
  const phrases = steps.slice(1).map((step, previousIndex) => {
    const previousStep = steps[previousIndex];
    const distance = describeGap(
      step[0].distM - previousStep[previousStep.length - 1].distM,
      locale
    );
    const gap = locale.translate('afterDistance', { distance });
    return previousIndex === 0 ? gap : `${describeStep(step, locale)} ${gap}`;
  });
  return joinSequence(phrases, locale);
}

function describeRemarks(
  { remarks }: NoteOutline,
  { maneuvers, totalDistM }: GeneratedNote,
  locale: WordingLocale
): string[] {
  const phrases = remarks.map((remark) => {
    const event = describeManeuver(remark, locale);
    const gapM = remark.distM - totalDistM;
    if (gapM <= SAME_POINT_TOLERANCE_M) return event;
    return locale.translate('eventAhead', { event, distance: describeGap(gapM, locale) });
  });
  const exitSurface = maneuvers.filter(({ surface }) => surface).at(-1)?.surface;
  if (exitSurface === 'off_piste') phrases.push(locale.translate('followCap'));
  return phrases.map(capitalizePhrase);
}

function describeApproach({ approach }: NoteOutline, locale: WordingLocale): string {
  if (approach.length === 0) return '';
  const bends = approach.map((step) => describeStep(step, locale)).join(', ');
  return capitalizePhrase(locale.translate('afterBends', { bends }));
}

/** Names the road on which the note ends or, when that has no name, the road that it leaves. */
function describeRoad(maneuvers: readonly Maneuver[], { translate }: WordingLocale): string {
  const roadChange = maneuvers
    .filter(({ kind, name, previousRoadName }) => kind !== 'waypoint' && (name ?? previousRoadName))
    .at(-1);
  if (roadChange?.previousRoadName === undefined) return roadChange?.name ?? '';
  return capitalizePhrase(translate('leaveRoad', { name: roadChange.previousRoadName }));
}

/** Returns false when the rider or an imported file wrote `text`. Other edits keep it generated. */
export function hasGeneratedText(note: WordedNote, translate: TranslateWording): boolean {
  if (note.maneuvers.length === 0) return false;
  return !note.edited || note.text === formatNoteText(note, translate);
}

/** Words a note with generated text in the rider's units. Any other note shows its `text`. */
export function describeNote(
  note: WordedNote,
  translate: TranslateWording,
  units: Units
): NoteWording {
  const generated = applyAdjustment(note);
  const outline = hasGeneratedText(note, translate)
    ? outlineNote(generated.maneuvers, generated.totalDistM)
    : null;
  if (!outline) {
    const [title, ...details] = note.text.split(WORDING_SEPARATOR);
    return { title, detail: details.join(WORDING_SEPARATOR) };
  }
  const locale = { translate, units };
  const details = [
    describeContinuation(outline, locale),
    ...describeRemarks(outline, generated, locale),
    describeApproach(outline, locale),
    describeRoad(note.maneuvers, locale),
  ];
  return { title: describeTitle(outline, locale), detail: joinParts(details, WORDING_SEPARATOR) };
}

function truncateText(text: string): string {
  if (text.length <= MAX_NOTE_TEXT_LENGTH) return text;
  // The cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, MAX_NOTE_TEXT_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/**
 * Returns the wording as one text, which in metric units is `RoadbookNote.text`. Beyond
 * `MAX_NOTE_TEXT_LENGTH` it omits the road name first and then the distances between the steps.
 */
export function formatNoteText(
  adjustedNote: AdjustedNote,
  translate: TranslateWording,
  units: Units = 'km'
): string {
  const note = applyAdjustment(adjustedNote);
  const outline = outlineNote(note.maneuvers, note.totalDistM);
  if (!outline) return '';
  const locale: WordingLocale = { translate, units };
  const sentence = joinParts(
    [describeTitle(outline, locale), describeContinuation(outline, locale)],
    ' '
  );
  const remarks = [...describeRemarks(outline, note, locale), describeApproach(outline, locale)];
  const essentialText = joinParts([sentence, ...remarks], WORDING_SEPARATOR);
  const fullText = joinParts(
    [essentialText, describeRoad(note.maneuvers, locale)],
    WORDING_SEPARATOR
  );
  if (fullText.length <= MAX_NOTE_TEXT_LENGTH) return fullText;
  if (essentialText.length <= MAX_NOTE_TEXT_LENGTH) return essentialText;

  const stepList = outline.steps.map((step) => describeStep(step, locale)).join(', ');
  return truncateText(joinParts([capitalizePhrase(stepList), ...remarks], WORDING_SEPARATOR));
}
