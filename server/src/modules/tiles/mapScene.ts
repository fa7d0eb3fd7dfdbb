import type { AreaKind, LabelKind, LineKind } from '../map-data/mapKinds';

/** Pixels right (`x`) of and below (`y`) the image's top left corner, before `pixelRatio`. */
export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport {
  /** EPSG:3857 coordinates of the top left corner. */
  westM: number;
  northM: number;
  widthPx: number;
  heightPx: number;
  /** Can be fractional. */
  zoom: number;
}

export interface MapLayer {
  kind: AreaKind | LineKind;
  /** All features of the kind, as SVG path data in pixels. */
  pathData: string;
}

export interface MapLabel extends Pixel {
  id: number;
  kind: LabelKind;
  text: string;
  angleDeg: number;
}

export interface MapOverlay {
  lines: { points: Pixel[]; color: string; isDashed: boolean }[];
  dots: (Pixel & { color: string; radiusPx: number })[];
}

/** Everything that a worker thread needs to paint one image. */
export interface MapScene {
  viewport: Viewport;
  pixelRatio: number;
  layers: MapLayer[];
  labels: MapLabel[];
  /** Null for a tile, which continues in its neighbours. An image with an overlay stands alone. */
  overlay: MapOverlay | null;
}

/** Wider labels are not drawn. */
export const MAX_LABEL_WIDTH_PX = 200;
/** Contains each label that reaches into the viewport, and each label that conflicts with one. */
export const LABEL_BUFFER_PX = 1.6 * MAX_LABEL_WIDTH_PX;
