import { WORDING_SEPARATOR, type NoteWording } from '@dustbook/core/wording';

export const LINE_HEIGHT_EM = 1.18;

const TITLE_FONT_SIZE = 17;
const DETAIL_TO_TITLE_RATIO = 14 / 17;
/** Title sizes: below the first a text counts as small, and below the second remarks are cut. */
const SMALL_FONT_SIZE = 14;
const MIN_COMPLETE_FONT_SIZE = 12;
const MIN_FONT_SIZE = 8;
/** Upper estimates of the mean advance in English text, for Inter Bold and Inter Medium. */
const TITLE_CHARACTER_WIDTH_EM = 0.57;
const DETAIL_CHARACTER_WIDTH_EM = 0.53;

export interface TextLayout {
  titleFontSize: number;
  detailFontSize: number;
  /** Undefined when the number of lines is not limited. */
  maxDetailLineCount?: number;
  isSmall: boolean;
}

interface TextBox {
  width: number;
  height: number;
}

function countLines(text: string, lineLength: number): number {
  let lineCount = 0;
  let freeLength = 0;
  for (const word of text.split(/[ \n]/).filter(Boolean)) {
    if (word.length + 1 <= freeLength) {
      freeLength -= word.length + 1;
    } else {
      const wordLineCount = Math.ceil(word.length / lineLength);
      lineCount += wordLineCount;
      freeLength = wordLineCount * lineLength - word.length;
    }
  }
  return lineCount;
}

export function getFullSizeText(scale: number): TextLayout {
  const titleFontSize = TITLE_FONT_SIZE * scale;
  return { titleFontSize, detailFontSize: titleFontSize * DETAIL_TO_TITLE_RATIO, isSmall: false };
}

/**
 * Returns the largest font sizes at which `wording` fits `box`. Where that would be unreadable, the
 * last remarks are cut instead. The first part of the detail names merged turns and always stays.
 * `adjustsFontSizeToFit` cannot do this, since it sizes each `Text` alone and has no priorities.
 */
export function fitWording(
  { title, detail }: NoteWording,
  scale: number,
  box: TextBox
): TextLayout {
  const [mergedTurns] = detail.split(WORDING_SEPARATOR);
  for (let titleFontSize = Math.round(TITLE_FONT_SIZE * scale); ; titleFontSize -= 0.5) {
    const detailFontSize = titleFontSize * DETAIL_TO_TITLE_RATIO;
    const titleLineCount = countLines(title, box.width / titleFontSize / TITLE_CHARACTER_WIDTH_EM);
    const freeHeight = box.height - titleLineCount * titleFontSize * LINE_HEIGHT_EM;
    const freeLineCount = Math.floor(freeHeight / (detailFontSize * LINE_HEIGHT_EM));
    const requiredLineCount = countLines(
      titleFontSize > MIN_COMPLETE_FONT_SIZE ? detail : mergedTurns,
      box.width / detailFontSize / DETAIL_CHARACTER_WIDTH_EM
    );
    if (requiredLineCount <= freeLineCount || titleFontSize <= MIN_FONT_SIZE) {
      return {
        titleFontSize,
        detailFontSize,
        maxDetailLineCount: Math.max(1, requiredLineCount, freeLineCount),
        isSmall: titleFontSize < SMALL_FONT_SIZE,
      };
    }
  }
}
