import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationRestriction } from '@/shared/platform';

export async function getAccess({
  canAskPermission,
}: {
  canAskPermission: boolean;
}): Promise<LocationAccess> {
  // With location services off, iOS reports the permission as denied, and updates start without an error.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { granted, ios, android } = canAskPermission
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export async function canRequestBackgroundAccess(): Promise<boolean> {
  const { status } = await Location.getBackgroundPermissionsAsync();
  return status === Location.PermissionStatus.UNDETERMINED;
}

export async function requestBackgroundAccess(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

/** iOS lets an app open only its own page of the settings. */
export function openSettings(restriction: LocationRestriction): Promise<void> {
  return restriction === 'services_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
