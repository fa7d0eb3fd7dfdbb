import { getPositionAtDistance, type MeasuredPath } from '@dustbook/core/geometry';
import { MAX_NOTE_TEXT_LENGTH, MAX_NOTE_ICON_COUNT } from '@dustbook/core/limits';
import { moveNote, turnNote } from '@dustbook/core/roadbook';
import { WORDING_SEPARATOR, formatNoteText, hasGeneratedText } from '@dustbook/core/wording';
import { createEnglishTranslator } from '../conversion/englishTranslator';
import { clampTurnDeg } from '../conversion/maneuvers/routeEvent';
import { listManeuverIcons } from './maneuverIcons';
import { isGeneratedNote } from './noteEdit';
import type { EditLocation } from './noteMatching';
import type { StoredNote } from './repository';

const DIRECTION_PATTERN = /\b(left|right|straight|hairpin|exit \d+|cap \d+)\b/i;

function listAddedIcons(note: StoredNote): string[] {
  const maneuverIcons = listManeuverIcons(note.maneuvers);
  return note.icons.filter((icon) => !maneuverIcons.includes(icon));
}

function mergeIcons(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, MAX_NOTE_ICON_COUNT);
}

/** Returns the parts of `text` that the rider wrote, without the generated parts left beside them. */
function extractRemark(note: StoredNote): string {
  const translate = createEnglishTranslator();
  const generatedParts = (['km', 'mi'] as const).flatMap((units) =>
    formatNoteText(note, translate, units).split(WORDING_SEPARATOR)
  );
  return note.text
    .split(WORDING_SEPARATOR)
    .filter((part) => !generatedParts.includes(part))
    .join(WORDING_SEPARATOR);
}

/** Returns whether the rider's part of `note` says something, and is still true at `location`. */
export function isValidAt(note: StoredNote, { isSameTurn }: EditLocation): boolean {
  if (isSameTurn) return true;
  const remark = extractRemark(note);
  const hasContent = remark !== '' || note.dangerLevel > 0 || listAddedIcons(note).length > 0;
  return hasContent && !DIRECTION_PATTERN.test(remark);
}

/** Applies every change of `edited` to `equivalent`, which is the same note on the new line. */
export function copyAllChanges(
  edited: StoredNote,
  equivalent: StoredNote,
  path: MeasuredPath
): StoredNote {
  const translate = createEnglishTranslator();
  const { distanceM = 0, angleDeg = 0 } = edited.adjustment ?? {};
  const remainingM = Math.max(0, Math.floor(path.lengthM - equivalent.totalDistM));
  const movedNote = moveNote(equivalent, Math.min(distanceM, remainingM), path);
  const note = angleDeg === 0 ? movedNote : turnNote(movedNote, edited.turnAngleDeg);

  const [oldIcons, newIcons] = [
    listManeuverIcons(edited.maneuvers),
    listManeuverIcons(equivalent.maneuvers),
  ];
  return {
    ...note,
    id: edited.id,
    edited: edited.edited,
    text: hasGeneratedText(edited, translate) ? formatNoteText(note, translate) : edited.text,
    dangerLevel: edited.dangerLevel,
    icons: mergeIcons(
      edited.icons.filter((icon) => !oldIcons.includes(icon) || newIcons.includes(icon)),
      newIcons.filter((icon) => !oldIcons.includes(icon))
    ),
    // A note that was turned has lost its tulip, and the undo brings it back.
    tulip: note.tulip ?? edited.tulip,
  };
}

/**
 * Adds the rider's remark, icons and danger level to `generated`, whose turn and wording stay.
 * Returns null when the two texts do not fit one note.
 */
export function appendRemark(edited: StoredNote, generated: StoredNote): StoredNote | null {
  const text = [generated.text, extractRemark(edited)].filter(Boolean).join(WORDING_SEPARATOR);
  if (text.length > MAX_NOTE_TEXT_LENGTH) return null;
  const icons = mergeIcons(generated.icons, listAddedIcons(edited));
  return {
    ...generated,
    id: edited.id,
    edited: true,
    text,
    icons,
    dangerLevel: edited.dangerLevel,
  };
}

/** Returns `edited` as a row of its own. Where the line has changed, it shows the line's turn. */
export function createStandaloneNote(
  edited: StoredNote,
  location: EditLocation,
  path: MeasuredPath
): StoredNote {
  const { distM, lineTurn, isSameTurn } = location;
  const note: StoredNote = {
    ...edited,
    totalDistM: distM,
    position: getPositionAtDistance(path, distM),
    text: extractRemark(edited),
    icons: listAddedIcons(edited),
    maneuvers: [],
    tulip: null,
    adjustment: undefined,
    imported: edited.imported && { ...edited.imported, printedTotalM: distM },
  };
  // The angle and CAP of a generated note can belong to a turn up to 100 m further on.
  if (isSameTurn && !isGeneratedNote(edited)) return note;
  return {
    ...note,
    turnAngleDeg: lineTurn.turnAngleDeg,
    capDeg: lineTurn.capDeg,
    imported: note.imported && { ...note.imported, tulipImage: null, descriptionImage: null },
  };
}

/** Returns a generated note without the rider's changes. */
export function revertChanges(edited: StoredNote, path: MeasuredPath): StoredNote {
  if (!edited.edited) return edited;
  const { distanceM = 0, angleDeg = 0 } = edited.adjustment ?? {};
  const note = moveNote(
    turnNote(edited, clampTurnDeg(edited.turnAngleDeg - angleDeg)),
    -distanceM,
    path
  );
  return {
    ...note,
    edited: false,
    text: formatNoteText(note, createEnglishTranslator()),
    icons: listManeuverIcons(note.maneuvers),
    dangerLevel: 0,
    adjustment: undefined,
  };
}
