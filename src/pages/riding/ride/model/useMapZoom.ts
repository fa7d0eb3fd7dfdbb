import { useState } from 'react';
import type { TilePack } from '@/shared/map';

const MIN_ZOOM = 10;
const INITIAL_ZOOM = 15;
const MAX_ZOOM = 18;

export interface MapZoom {
  zoom: number;
  canZoomIn: boolean;
  canZoomOut: boolean;
  setZoom: (zoom: number) => void;
}

/** With an offline map, the zoom stays within the levels that it has. */
export function useMapZoom(tilePack: TilePack | null): MapZoom {
  const [selectedZoom, setZoom] = useState(INITIAL_ZOOM);
  const minZoom = Math.max(MIN_ZOOM, tilePack?.minZoom ?? MIN_ZOOM);
  const maxZoom = tilePack?.maxZoom ?? MAX_ZOOM;
  const zoom = Math.min(maxZoom, Math.max(minZoom, selectedZoom));
  return { zoom, canZoomIn: zoom < maxZoom, canZoomOut: zoom > minZoom, setZoom };
}
