import { createRequire } from 'node:module';
import { PRINT_PALETTE, type Drawing } from '@dustbook/core/drawing';
import { drawSymbol, type SymbolName } from '@dustbook/core/symbols';
import { TULIP_HEIGHT, TULIP_WIDTH, drawTulip } from '@dustbook/core/tulip';
import { WORDING_SEPARATOR, insertNoBreakSpaces } from '@dustbook/core/wording';
import { createCanvas, GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { encodePalettePng } from './palettePng';

const IMAGE_WIDTH_PX = 330;
const IMAGE_HEIGHT_PX = Math.round((IMAGE_WIDTH_PX * TULIP_HEIGHT) / TULIP_WIDTH);
const PADDING_PX = 12;
const CONTENT_WIDTH_PX = IMAGE_WIDTH_PX - 2 * PADDING_PX;
const MAX_SYMBOL_SIZE_PX = 76;
const MAX_SYMBOL_COUNT = 8;
const FONT_SIZES_PX = [44, 38, 32, 27, 23];
const MIN_FONT_SIZE_PX = 19;
const LINE_HEIGHT_RATIO = 1.2;
const FONT_FAMILY = 'Inter Bold';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  FONT_FAMILY
);

export type RowImageContent =
  | { cell: 'tulip'; note: Parameters<typeof drawTulip>[0] }
  | { cell: 'description'; text: string; symbols: SymbolName[] };

const canvas = createCanvas(IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);

function paintDrawing(
  context: SKRSContext2D,
  drawing: Drawing,
  { x, y, widthPx }: { x: number; y: number; widthPx: number }
): void {
  context.save();
  context.translate(x, y);
  context.scale(widthPx / drawing.width, widthPx / drawing.width);
  context.lineJoin = 'round';
  for (const shape of drawing.shapes) {
    if (shape.paint === 'fill') {
      context.fillStyle = PRINT_PALETTE[shape.color];
      context.fill(new Path2D(shape.path));
    } else {
      context.strokeStyle = PRINT_PALETTE[shape.color];
      context.lineWidth = shape.strokeWidth;
      context.lineCap = shape.lineCap;
      context.setLineDash(shape.dash);
      context.stroke(new Path2D(shape.path));
    }
  }
  context.restore();
}

/** A word or a line. Its width includes a trailing space. */
interface MeasuredText {
  text: string;
  widthEm: number;
}

function measureWords(context: SKRSContext2D, phrase: string): MeasuredText[] {
  return insertNoBreakSpaces(phrase)
    .trim()
    .split(/[ \t\r\n]+/)
    .map((text) => ({ text, widthEm: context.measureText(`${text} `).width / FONT_SIZES_PX[0] }));
}

function wrapWords(words: readonly MeasuredText[], maxWidthEm: number): string[] {
  const lines: MeasuredText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && line.widthEm + word.widthEm <= maxWidthEm) {
      line.text += ` ${word.text}`;
      line.widthEm += word.widthEm;
    } else {
      lines.push({ ...word });
    }
  }
  return lines.map(({ text }) => text);
}

/** Paints `text` in the largest font size at which it fits `heightPx`. */
function paintText(context: SKRSContext2D, text: string, heightPx: number): void {
  context.font = `${FONT_SIZES_PX[0]}px "${FONT_FAMILY}"`;
  const phrases = text.split(WORDING_SEPARATOR).map((phrase) => measureWords(context, phrase));
  const listLines = (sizePx: number): string[] =>
    phrases.flatMap((words) => wrapWords(words, CONTENT_WIDTH_PX / sizePx));
  const fontSizePx =
    FONT_SIZES_PX.find(
      (sizePx) => listLines(sizePx).length * sizePx * LINE_HEIGHT_RATIO <= heightPx
    ) ?? MIN_FONT_SIZE_PX;
  const lines = listLines(fontSizePx);
  const lineHeightPx = fontSizePx * LINE_HEIGHT_RATIO;
  context.font = `${fontSizePx}px "${FONT_FAMILY}"`;
  context.fillStyle = PRINT_PALETTE.ink;
  context.textBaseline = 'top';
  lines.forEach((line, index) =>
    context.fillText(line, PADDING_PX, PADDING_PX + index * lineHeightPx, CONTENT_WIDTH_PX)
  );
}

/** Shows `text` above a line of `symbols`. */
function paintDescription(context: SKRSContext2D, text: string, symbols: SymbolName[]): void {
  const shownSymbols = symbols.slice(0, MAX_SYMBOL_COUNT);
  const symbolSizePx =
    shownSymbols.length === 0
      ? 0
      : Math.min(MAX_SYMBOL_SIZE_PX, CONTENT_WIDTH_PX / shownSymbols.length);
  const symbolsY = IMAGE_HEIGHT_PX - PADDING_PX - symbolSizePx;
  paintText(context, text, symbolsY - PADDING_PX);
  shownSymbols.forEach((symbol, index) =>
    paintDrawing(context, drawSymbol(symbol), {
      x: PADDING_PX + index * symbolSizePx,
      y: symbolsY,
      widthPx: symbolSizePx,
    })
  );
}

/** Returns the data URL of a PNG. It runs in a worker thread. */
export function paintRowImage(content: RowImageContent): string {
  const context = canvas.getContext('2d');
  context.reset();
  context.fillStyle = PRINT_PALETTE.background;
  context.fillRect(0, 0, IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);
  if (content.cell === 'tulip') {
    paintDrawing(context, drawTulip(content.note), { x: 0, y: 0, widthPx: IMAGE_WIDTH_PX });
  } else {
    paintDescription(context, content.text, content.symbols);
  }
  const png = encodePalettePng(canvas.data(), IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);
  return `data:image/png;base64,${png.toString('base64')}`;
}
