import * as Location from 'expo-location';
import { colorsByScheme } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import type { LocationService } from '@/shared/platform';
import { convertToFix } from './fixConversion';
import {
  canRequestBackgroundAccess,
  getAccess,
  openSettings,
  requestBackgroundAccess,
} from './locationAccess';
import { LOCATION_TASK_NAME } from './locationTask';

const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000;

let foregroundSubscription: Location.LocationSubscription | null = null;

function stopForegroundUpdates(): void {
  foregroundSubscription?.remove();
  foregroundSubscription = null;
}

export const phoneLocation: LocationService = {
  getAccess,
  canRequestBackgroundAccess,
  requestBackgroundAccess,
  openSettings,

  async getCurrentPosition(options) {
    const access = await getAccess(options);
    if (access === 'denied' || access === 'services_off') return null;
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      // The request rejects when the phone finds no position.
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: options.canAskPermission,
      }).catch(() => null));
    return location && { lat: location.coords.latitude, lon: location.coords.longitude };
  },

  // Android delivers the task's fixes late and in batches, and pauses the watch in the background.
  // A ride therefore uses both.
  async startUpdates({ intervalS, onFixes }) {
    const options: Location.LocationOptions = {
      accuracy: Location.Accuracy.BestForNavigation,
      // Without it, Android derives a distance filter from the accuracy.
      distanceInterval: 0,
      timeInterval: intervalS * 1000,
      // The dialog asks for network positioning, and declining it would fail the request.
      mayShowUserSettingsDialog: false,
    };
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...options,
      activityType: Location.ActivityType.OtherNavigation,
      // The native default is true, and iOS does not resume paused updates.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('riding.notification.title'),
        notificationBody: i18n.t('riding.notification.body'),
        notificationColor: colorsByScheme.light.accent,
        killServiceOnDestroy: false,
      },
    });
    stopForegroundUpdates();
    foregroundSubscription = await Location.watchPositionAsync(options, (location) =>
      onFixes([convertToFix(location)])
    );
  },

  async stopUpdates() {
    stopForegroundUpdates();
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
