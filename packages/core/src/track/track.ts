import type { Position } from '../geometry';

export const TRACK_SOURCES = ['gpx', 'openrally', 'drawn', 'recorded'] as const;

export interface TrackPoint extends Position {
  /** Elevation in metres. */
  ele: number | null;
  /** Epoch milliseconds. */
  t: number | null;
}

/** `original` keeps an imported or recorded line. `dirt` and `shortest` follow roads. */
export const LEG_MODES = ['original', 'straight', 'dirt', 'shortest'] as const;
export type LegMode = (typeof LEG_MODES)[number];

/** The part of a track between two control points. It starts where the previous leg ends. */
export interface Leg {
  /** Index of the track point that is the leg's last control point. */
  toIdx: number;
  mode: LegMode;
  /** The mode that the rider chose, when routing failed and the leg is `straight` instead. */
  requestedMode?: LegMode;
}
