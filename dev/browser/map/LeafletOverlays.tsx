import { normalizeSignedDeg, type Position } from '@dustbook/core/geometry';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { sizes } from '@/shared/config';
import {
  DASH_PATTERN,
  MarkerSymbol,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from '@/shared/map';

/** Larger than a screen, since Leaflet adds a marker's vertical pixel position to its z-index. */
const MARKER_Z_INDEX_STEP = 2000;

export function convertToPosition({ lat, lng }: L.LatLng): Position {
  return { lat, lon: normalizeSignedDeg(lng) };
}

/** Leaflet does not wrap at the antimeridian, so longitudes are kept near the centre of the map. */
function convertToLatLngs(map: L.Map, positions: readonly Position[]): L.LatLngTuple[] {
  const centerLon = map.getCenter().lng;
  return positions.map(({ lat, lon }) => [lat, centerLon + normalizeSignedDeg(lon - centerLon)]);
}

export function LeafletLine({ map, line }: { map: L.Map; line: MapLine }): null {
  const { positions, color, width, isDashed } = line;
  const polyline = useMemo(
    () =>
      L.polyline([], {
        color,
        weight: width,
        interactive: false,
        ...(isDashed && { dashArray: DASH_PATTERN, lineCap: 'butt' }),
      }),
    [color, width, isDashed]
  );

  useEffect(() => {
    polyline.setLatLngs(convertToLatLngs(map, positions)).addTo(map);
    return () => void polyline.remove();
  }, [map, polyline, positions]);

  // Effects run in the order of the lines, which restores that order after any line has changed.
  useEffect(() => void polyline.bringToFront());
  return null;
}

interface LeafletMarkerProps extends Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  map: L.Map;
  marker: MapMarker;
  zIndex: number;
}

export function LeafletMarker({
  map,
  marker,
  zIndex,
  onMarkerPress,
  onMarkerDragEnd,
}: LeafletMarkerProps): ReactElement {
  const {
    id,
    position: { lat, lon },
    accessibilityLabel,
    isDraggable = false,
  } = marker;
  const isPressable = onMarkerPress !== undefined;
  const [symbolContainer] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onMarkerPress?.(id));
  const reportDragEnd = useEffectEvent((latLng: L.LatLng) =>
    onMarkerDragEnd?.(id, convertToPosition(latLng))
  );

  useEffect(() => {
    const [latLng] = convertToLatLngs(map, [{ lat, lon }]);
    const leafletMarker = L.marker(latLng, {
      icon: L.divIcon({
        html: symbolContainer,
        className: '',
        iconSize: [sizes.touch, sizes.touch],
      }),
      draggable: isDraggable,
      interactive: isPressable || isDraggable,
      zIndexOffset: zIndex * MARKER_Z_INDEX_STEP,
    });
    leafletMarker
      .on('click', () => reportPress())
      .on('dragend', () => {
        reportDragEnd(leafletMarker.getLatLng());
        // Only a new `position` moves the marker, so a refused drag leaves it where it was.
        leafletMarker.setLatLng(latLng);
      })
      .addTo(map);
    leafletMarker.getElement()?.setAttribute('aria-label', accessibilityLabel);
    return () => void leafletMarker.remove();
  }, [map, symbolContainer, lat, lon, accessibilityLabel, isDraggable, isPressable, zIndex]);

  return createPortal(
    <div style={{ rotate: `${marker.headingDeg ?? 0}deg` }}>
      <MarkerSymbol kind={marker.kind} text={marker.text} />
    </div>,
    symbolContainer
  );
}
