import { createRequire } from 'node:module';
import { toRadians } from '@dustbook/core/geometry';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { MeasuredLabel } from './labelPlacement';
import type { MapLabel } from './mapScene';
import { LABEL_STYLES, type LabelStyle } from './mapStyle';

const FONT_FILES: Record<LabelStyle['fontFamily'], string> = {
  'Inter Medium': '500Medium/Inter_500Medium.ttf',
  'Inter SemiBold': '600SemiBold/Inter_600SemiBold.ttf',
  'Inter Italic': '400Regular_Italic/Inter_400Regular_Italic.ttf',
};
const PADDING_PX = 4;
const HALO_COLOR = 'rgba(255, 255, 255, 0.85)';
const HALO_WIDTH_PX = 2.5;
const SHIELD_BORDER_COLOR = '#B9B2A4';
const SUMMIT_TEXT_OFFSET_PX = 10;

const require = createRequire(import.meta.url);
for (const [fontFamily, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/inter/${file}`), fontFamily);
}

function setFont(context: SKRSContext2D, { fontSizePx, fontFamily }: LabelStyle): void {
  context.font = `${fontSizePx}px "${fontFamily}"`;
}

export function measureLabel(context: SKRSContext2D, label: MapLabel): MeasuredLabel {
  const style = LABEL_STYLES[label.kind];
  setFont(context, style);
  const offsetPx = style.decoration === 'summit' ? SUMMIT_TEXT_OFFSET_PX : 0;
  const widthPx = context.measureText(label.text).width + 2 * PADDING_PX;
  const heightPx = style.fontSizePx + 2 * (PADDING_PX + offsetPx);
  const sine = Math.abs(Math.sin(toRadians(label.angleDeg)));
  const cosine = Math.abs(Math.cos(toRadians(label.angleDeg)));
  return {
    ...label,
    widthPx: widthPx * cosine + heightPx * sine,
    heightPx: widthPx * sine + heightPx * cosine,
  };
}

/** Paints `text` with a halo, centred on (`x`, `y`). */
export function paintText(
  context: SKRSContext2D,
  { text, x, y }: Pick<MapLabel, 'text' | 'x' | 'y'>,
  style: LabelStyle
): void {
  setFont(context, style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = HALO_WIDTH_PX;
  context.strokeStyle = HALO_COLOR;
  context.strokeText(text, x, y);
  context.fillStyle = style.color;
  context.fillText(text, x, y);
}

function paintShield(context: SKRSContext2D, label: MeasuredLabel): void {
  const widthPx = label.widthPx - 1;
  const heightPx = label.heightPx - 3;
  context.beginPath();
  context.roundRect(-widthPx / 2, -heightPx / 2, widthPx, heightPx, 3);
  context.fillStyle = '#FFFFFF';
  context.fill();
  context.lineWidth = 1;
  context.strokeStyle = SHIELD_BORDER_COLOR;
  context.stroke();
}

function paintSummit(context: SKRSContext2D, color: string): void {
  context.beginPath();
  context.moveTo(0, -4);
  context.lineTo(4, 3);
  context.lineTo(-4, 3);
  context.fillStyle = color;
  context.fill();
}

export function paintLabel(context: SKRSContext2D, label: MeasuredLabel): void {
  const style = LABEL_STYLES[label.kind];
  context.save();
  context.translate(label.x, label.y);
  context.rotate(toRadians(label.angleDeg));
  if (style.decoration === 'shield') paintShield(context, label);
  if (style.decoration === 'summit') paintSummit(context, style.color);
  const y = style.decoration === 'summit' ? SUMMIT_TEXT_OFFSET_PX : 0;
  paintText(context, { text: label.text, x: 0, y }, style);
  context.restore();
}
