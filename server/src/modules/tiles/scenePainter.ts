import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { measureLabel, paintLabel, paintText } from './labelPainter';
import { fitLabels, selectVisibleLabels, type MeasuredLabel } from './labelPlacement';
import { paintLayers } from './layerPainter';
import type { MapScene, Pixel, Viewport } from './mapScene';
import { BACKGROUND_COLOR, type LabelStyle } from './mapStyle';
import { paintOverlay, sampleLine } from './overlayPainter';

/** Under an overlay, ways have the widths of a lower zoom, so that the overlay stands out. */
const OVERLAY_WIDTH_ZOOM_OFFSET = -2;
const ATTRIBUTION_TEXT = '© OpenStreetMap contributors';
const ATTRIBUTION_STYLE: LabelStyle = {
  fontFamily: 'Inter Medium',
  fontSizePx: 8,
  color: '#67625A',
};
const ATTRIBUTION_HALF_WIDTH_PX = 64;
const ATTRIBUTION_HALF_HEIGHT_PX = 8;

function getAttributionCenter({ widthPx, heightPx }: Viewport): Pixel {
  return { x: widthPx - ATTRIBUTION_HALF_WIDTH_PX, y: heightPx - ATTRIBUTION_HALF_HEIGHT_PX };
}

function placeLabels(
  context: SKRSContext2D,
  { labels, overlay, viewport }: MapScene
): MeasuredLabel[] {
  const measuredLabels = labels.map((label) => measureLabel(context, label));
  if (!overlay) return selectVisibleLabels(measuredLabels);
  const { x, y } = getAttributionCenter(viewport);
  const obstacles = [
    ...overlay.dots,
    ...overlay.lines.flatMap(({ points }) => sampleLine(points)),
    ...sampleLine([
      { x: x - ATTRIBUTION_HALF_WIDTH_PX, y },
      { x: viewport.widthPx, y },
    ]),
  ];
  return selectVisibleLabels(fitLabels(measuredLabels, viewport, obstacles));
}

/** Returns a PNG with a palette, which the canvas cannot write and which is much smaller than RGBA. */
export function paintScene(scene: MapScene): Promise<Buffer> {
  const { viewport, pixelRatio, layers, overlay } = scene;
  const width = viewport.widthPx * pixelRatio;
  const height = viewport.heightPx * pixelRatio;
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.scale(pixelRatio, pixelRatio);

  paintLayers(context, layers, viewport.zoom + (overlay ? OVERLAY_WIDTH_ZOOM_OFFSET : 0));
  for (const label of placeLabels(context, scene)) paintLabel(context, label);
  if (overlay) paintOverlay(context, overlay);
  if (overlay && layers.length > 0) {
    paintText(
      context,
      { text: ATTRIBUTION_TEXT, ...getAttributionCenter(viewport) },
      ATTRIBUTION_STYLE
    );
  }

  const pixels = context.getImageData(0, 0, width, height).data;
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .png({ palette: true, dither: 0, effort: 4 })
    .toBuffer();
}
