import { createRequire } from 'node:module';
import { PRINT_PALETTE, type Drawing } from '@dustbook/core/drawing';
import { drawSymbol, type SymbolName } from '@dustbook/core/symbols';
import { TULIP_HEIGHT, TULIP_WIDTH } from '@dustbook/core/tulip';
import { createCanvas, GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

const IMAGE_WIDTH_PX = 360;
const IMAGE_HEIGHT_PX = Math.round((IMAGE_WIDTH_PX * TULIP_HEIGHT) / TULIP_WIDTH);
const PADDING_PX = 14;
const CONTENT_WIDTH_PX = IMAGE_WIDTH_PX - 2 * PADDING_PX;
const MAX_SYMBOL_SIZE_PX = 84;
const MAX_SYMBOL_COUNT = 8;
const FONT_SIZES_PX = [44, 38, 32, 27, 23, 19];
const LINE_HEIGHT_RATIO = 1.2;
const PHRASE_SEPARATOR = ' · ';
const FONT_FAMILY = 'Inter Bold';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  FONT_FAMILY
);

/** Painting and reading the pixels are synchronous, so all exports can share one canvas. */
const sharedContext = createCanvas(IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX).getContext('2d');

/** Returns the data URL of a 16-colour PNG. The encoder runs outside the event loop. */
async function renderImage(paintContent: (context: SKRSContext2D) => void): Promise<string> {
  sharedContext.reset();
  sharedContext.fillStyle = PRINT_PALETTE.background;
  sharedContext.fillRect(0, 0, IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);
  paintContent(sharedContext);
  const { data, width, height } = sharedContext.getImageData(0, 0, IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png({ palette: true, colours: 16, dither: 0, effort: 1 })
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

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

function wrapText(context: SKRSContext2D, text: string): string[] {
  const [firstWord, ...otherWords] = text.trim().split(/\s+/);
  const lines = [firstWord];
  for (const word of otherWords) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (context.measureText(extendedLine).width > CONTENT_WIDTH_PX) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

/** Paints `text` in the largest font size at which it fits `heightPx`. */
function paintText(context: SKRSContext2D, text: string, heightPx: number): void {
  let lines: string[] = [];
  let lineHeightPx = 0;
  for (const fontSizePx of FONT_SIZES_PX) {
    context.font = `${fontSizePx}px "${FONT_FAMILY}"`;
    lines = text.split(PHRASE_SEPARATOR).flatMap((phrase) => wrapText(context, phrase));
    lineHeightPx = fontSizePx * LINE_HEIGHT_RATIO;
    if (lines.length * lineHeightPx <= heightPx) break;
  }
  context.fillStyle = PRINT_PALETTE.ink;
  context.textBaseline = 'top';
  lines.forEach((line, index) =>
    context.fillText(line, PADDING_PX, PADDING_PX + index * lineHeightPx, CONTENT_WIDTH_PX)
  );
}

export function renderTulipImage(tulip: Drawing): Promise<string> {
  return renderImage((context) =>
    paintDrawing(context, tulip, { x: 0, y: 0, widthPx: IMAGE_WIDTH_PX })
  );
}

/** Shows `text` above a line of `symbols`. */
export function renderDescriptionImage(text: string, symbols: SymbolName[]): Promise<string> {
  const shownSymbols = symbols.slice(0, MAX_SYMBOL_COUNT);
  const symbolSizePx =
    shownSymbols.length === 0
      ? 0
      : Math.min(MAX_SYMBOL_SIZE_PX, CONTENT_WIDTH_PX / shownSymbols.length);
  const symbolsY = IMAGE_HEIGHT_PX - PADDING_PX - symbolSizePx;
  return renderImage((context) => {
    paintText(context, text, symbolsY - PADDING_PX);
    shownSymbols.forEach((symbol, index) =>
      paintDrawing(context, drawSymbol(symbol), {
        x: PADDING_PX + index * symbolSizePx,
        y: symbolsY,
        widthPx: symbolSizePx,
      })
    );
  });
}
