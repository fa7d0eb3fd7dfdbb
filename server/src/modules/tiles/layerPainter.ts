import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { MapLayer } from './mapScene';
import { AREA_STYLES, LINE_STYLES, type LineStyle } from './mapStyle';

const AREA_OUTLINE_WIDTH_PX = 0.7;
const MAX_CASING_WIDTH_PX = 1.4;

export function strokePath(
  context: SKRSContext2D,
  path: Path2D,
  { color, widthPx, dashesPx = [] }: { color: string; widthPx: number; dashesPx?: number[] }
): void {
  context.save();
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.lineJoin = 'round';
  context.lineCap = dashesPx.length > 0 ? 'butt' : 'round';
  context.setLineDash(dashesPx);
  context.stroke(path);
  context.restore();
}

function computeWidthPx({ widthsPx: [zoom10Px, zoom15Px] }: LineStyle, zoom: number): number {
  return zoom10Px * (zoom15Px / zoom10Px) ** ((zoom - 10) / 5);
}

/** Returns the layers that have a style in `stylesByKind`, in the order of its keys. */
function listStyledPaths<Style>(
  layers: MapLayer[],
  stylesByKind: Record<string, Style>
): { path: Path2D; style: Style }[] {
  return Object.entries(stylesByKind).flatMap(([kind, style]) =>
    layers
      .filter((layer) => layer.kind === kind)
      .map(({ pathData }) => ({ path: new Path2D(pathData), style }))
  );
}

export function paintLayers(context: SKRSContext2D, layers: MapLayer[], zoom: number): void {
  for (const { path, style } of listStyledPaths(layers, AREA_STYLES)) {
    context.fillStyle = style.color;
    context.fill(path);
    if (style.outlineColor)
      strokePath(context, path, { color: style.outlineColor, widthPx: AREA_OUTLINE_WIDTH_PX });
  }

  // All casings come before all fills, so that no casing crosses a junction.
  const lines = listStyledPaths(layers, LINE_STYLES);
  for (const { path, style } of lines) {
    if (!style.casingColor) continue;
    const fillWidthPx = computeWidthPx(style, zoom);
    const widthPx = fillWidthPx + Math.min(MAX_CASING_WIDTH_PX, fillWidthPx * 0.7);
    strokePath(context, path, { color: style.casingColor, widthPx });
  }
  for (const { path, style } of lines) {
    const widthPx = computeWidthPx(style, zoom);
    const dashesPx = style.dashPattern?.map((factor) => factor * Math.max(1, widthPx));
    strokePath(context, path, { color: style.color, widthPx, dashesPx });
  }
}
