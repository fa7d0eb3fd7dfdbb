import { renderSvg, type Drawing } from '@dustbook/core/drawing';
import escapeHtml from 'escape-html';
import { colorsByScheme } from '@/shared/config';

export const paperColors = colorsByScheme.light;

const RULE_WIDTH = 1.4;
/** Half the height of a capital letter, in em. */
const BASELINE_OFFSET_EM = 0.36;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

interface TextStyle {
  fontSize: number;
  isBold?: boolean;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export function insetBox({ x, y, width, height }: Box, inset: number): Box {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

function formatBox({ x, y, width, height }: Box): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

function formatShapeStyle({
  fill = 'none',
  stroke = paperColors.rule,
  strokeWidth = RULE_WIDTH,
}: ShapeStyle): string {
  return `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"`;
}

export function renderRectangle(box: Box, style: ShapeStyle = {}): string {
  return `<rect ${formatBox(box)} ${formatShapeStyle(style)}/>`;
}

export function renderDisc(box: Box, style: ShapeStyle): string {
  return `<rect ${formatBox(box)} rx="${box.width / 2}" ${formatShapeStyle(style)}/>`;
}

/** All text of the document passes through here, where it is escaped. */
export function renderText(
  text: string,
  x: number,
  baselineY: number,
  { fontSize, isBold = false, color = paperColors.rule, anchor = 'start' }: TextStyle
): string {
  const font = `font-size="${fontSize}" font-weight="${isBold ? 700 : 400}"`;
  return `<text x="${x}" y="${baselineY}" ${font} fill="${color}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

/** Centres one bold line in `box`. */
export function renderLabel(text: string, box: Box, fontSize: number, color?: string): string {
  const baselineY = box.y + box.height / 2 + fontSize * BASELINE_OFFSET_EM;
  return renderText(text, box.x + box.width / 2, baselineY, {
    fontSize,
    color,
    isBold: true,
    anchor: 'middle',
  });
}

export function renderDrawing(drawing: Drawing, box: Box): string {
  return `<svg ${formatBox(box)}>${renderSvg(drawing)}</svg>`;
}

export function renderImage(dataUrl: string, box: Box): string {
  return `<image ${formatBox(box)} href="${escapeHtml(dataUrl)}"/>`;
}
