import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import type { RidePoint } from '@/shared/api';

/** For a value that the receiver does not know, Android reports 0 and iOS a negative number. */
function convertMeasurement(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return value === 0 && Platform.OS === 'android' ? null : value;
}

export function convertToFix({ coords, timestamp }: LocationObject): RidePoint {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // Both platforms report an unknown altitude as exactly 0.
    ele: coords.altitude === 0 ? null : coords.altitude,
    t: Math.round(timestamp),
    accuracyM: convertMeasurement(coords.accuracy),
    speedMps: convertMeasurement(coords.speed),
    headingDeg: convertMeasurement(coords.heading),
  };
}
