import type { Bounds, Position } from '@dustbook/core/geometry';

/** Lines are drawn in array order. Keep `positions` stable, so that it is not sent to the map again. */
export interface MapLine {
  id: string;
  positions: readonly Position[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker {
  id: string;
  position: Position;
  kind:
    | 'start'
    | 'finish'
    | 'waypoint'
    | 'hit'
    | 'missed'
    | 'control'
    | 'selected'
    | 'flag'
    | 'speedLimit'
    | 'speedLimitEnd'
    | 'place'
    | 'track'
    | 'rider';
  /** The text inside the marker. */
  text?: string;
  accessibilityLabel: string;
  /** The direction of the `rider` marker. */
  headingDeg?: number;
  isDraggable?: boolean;
}

/** The map moves when a value changes, and otherwise stays where the rider has panned it. */
export type MapCamera = ({ bounds: Bounds } | { center: Position; zoom: number }) & {
  /** Change it to return to the same camera after the rider has panned away. */
  revision?: number;
};

/** Raster tiles of 256 px on the phone. */
export interface TilePack {
  id: string;
  /** A file store path with `{z}`, `{x}` and `{y}`. */
  pathTemplate: string;
  minZoom: number;
  maxZoom: number;
}

export interface MapViewport {
  /** The area between the covered insets. */
  bounds: Bounds;
  zoom: number;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  camera: MapCamera;
  /** The heights that other views cover. The camera uses the area between them. */
  coveredInsets?: MapInsets;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** Replaces the online base map. */
  tilePack?: TilePack | null;
  isInteractive?: boolean;
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (markerId: string, position: Position) => void;
  onViewportChange?: (viewport: MapViewport) => void;
}
