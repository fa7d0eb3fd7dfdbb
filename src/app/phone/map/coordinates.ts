import type { Position } from '@dustbook/core/geometry';
import type { LatLng, Region } from 'react-native-maps';
import { computeZoom, type MapViewport } from '@/shared/map';

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

export function convertToViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  mapWidth: number
): MapViewport {
  // Across the antimeridian the library reports a negative delta.
  const lonSpanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    bounds: {
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - lonSpanDeg / 2,
      east: longitude + lonSpanDeg / 2,
    },
    zoom: computeZoom(mapWidth / lonSpanDeg),
  };
}
