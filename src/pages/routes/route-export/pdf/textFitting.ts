import { renderText, type Box } from './svgElements';

const LINE_HEIGHT_EM = 1.16;
const FONT_SCALE_STEP = 0.95;
/** Down to this scale, text shrinks rather than breaks inside a word. */
const MIN_WHOLE_WORD_SCALE = 0.65;

/** Upper estimates of the advance in Helvetica Bold, which is wider than Roboto Bold. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[\s.,:;!'’·()/fijltI-]/, 0.33],
  [/[r°]/, 0.4],
  [/[mwMW%@]/, 0.95],
  [/[\daceksvxyz]/, 0.58],
  [/[A-Z&]/, 0.76],
  [/[!-~à-ÿ]/, 0.62],
  [/[\u0080-\u052f]/, 0.8],
];
/** Ideographs and emoji. */
const DEFAULT_CHARACTER_WIDTH_EM = 1.25;
const REGULAR_TO_BOLD_RATIO = 0.94;

interface Paragraph {
  text: string;
  fontSize: number;
  isBold: boolean;
}

const cachedWidthsEm = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = cachedWidthsEm.get(character);
  if (widthEm === undefined) {
    const entry = CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character));
    widthEm = entry?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM;
    cachedWidthsEm.set(character, widthEm);
  }
  return widthEm;
}

/** SVG does not wrap text and the app cannot measure the printer's font, so widths are estimated. */
function estimateWidthEm(text: string): number {
  return [...text].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

/** Returns `maxFontSize`, or the smaller size at which `text` fits `width` on one line. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / estimateWidthEm(text));
}

function listWords(text: string): string[] {
  return text.match(/[^ \t\r\n]+/g) ?? [];
}

/** Breaks at spaces, and inside a word that is wider than `maxWidthEm`. */
function wrapText(text: string, maxWidthEm: number): string[] {
  const pieces = listWords(text).flatMap((word) =>
    estimateWidthEm(word) <= maxWidthEm ? [` ${word}`] : [' ', ...word]
  );
  const lines = [''];
  for (const piece of pieces) {
    const extendedLine = lines[lines.length - 1] + piece;
    if (estimateWidthEm(extendedLine.trim()) <= maxWidthEm) lines[lines.length - 1] = extendedLine;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

function wrapParagraphs(paragraphs: Paragraph[], width: number, fontScale: number): Paragraph[] {
  return paragraphs.flatMap(({ text, fontSize: maxFontSize, isBold }) => {
    const fontSize = maxFontSize * fontScale;
    const maxWidthEm = width / fontSize / (isBold ? 1 : REGULAR_TO_BOLD_RATIO);
    return wrapText(text, maxWidthEm).map((line) => ({ text: line, fontSize, isBold }));
  });
}

function measureHeight(lines: Paragraph[]): number {
  return lines.reduce((height, { fontSize }) => height + fontSize * LINE_HEIGHT_EM, 0);
}

/** Returns the largest scale at which every word fits `width`, within the allowed range. */
function selectInitialScale(paragraphs: Paragraph[], width: number): number {
  const wordWidths = paragraphs.flatMap(({ text, fontSize }) =>
    listWords(text).map((word) => fontSize * estimateWidthEm(word))
  );
  const wholeWordScale = Math.floor((100 * width) / Math.max(width, ...wordWidths)) / 100;
  return Math.max(MIN_WHOLE_WORD_SCALE, wholeWordScale);
}

/** Wraps `paragraphs`, and reduces their font sizes together until all text fits `box`. */
export function renderParagraphs(paragraphs: Paragraph[], box: Box): string {
  let fontScale = selectInitialScale(paragraphs, box.width);
  let lines = wrapParagraphs(paragraphs, box.width, fontScale);
  while (measureHeight(lines) > box.height) {
    fontScale *= FONT_SCALE_STEP;
    lines = wrapParagraphs(paragraphs, box.width, fontScale);
  }
  return lines
    .map((line, index) => {
      const baselineY = box.y + measureHeight(lines.slice(0, index)) + line.fontSize;
      return renderText(line.text, box.x, baselineY, line);
    })
    .join('');
}
