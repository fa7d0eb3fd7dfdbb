import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { createRideServices, getRideSession, simulateProcessExit } from '@test/rideServices';
import { startRide } from '@/entities/ride';
import type { AppServices } from '@/shared/platform';
import { convertToFix } from './fixConversion';
import { phoneLocation } from './phoneLocation';

let mockServices: Partial<AppServices>;
jest.mock('@/shared/platform', () => ({ getServices: () => mockServices }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];
const executionInfo = { eventId: 'event', taskName };

function createLocation(
  coords: Partial<Location.LocationObjectCoords> = {}
): Location.LocationObject {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 29,
      longitude: -6,
      altitude: 800,
      altitudeAccuracy: 8,
      accuracy: 4,
      speed: 12,
      heading: 90,
      ...coords,
    },
  };
}

const EXPECTED_FIX = {
  lat: 29,
  lon: -6,
  ele: 800,
  t: 1000,
  accuracyM: 4,
  speedMps: 12,
  headingDeg: 90,
};

function setPermission(fields: Partial<Location.LocationPermissionResponse>) {
  const response = {
    granted: true,
    status: Location.PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never' as const,
    ...fields,
  };
  location.getForegroundPermissionsAsync.mockResolvedValue(response);
  location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockServices = { ...createRideServices(), location: phoneLocation };
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  setPermission({});
  simulateProcessExit();
});

describe('updates', () => {
  it('starts the task without a distance filter or automatic pauses, in a foreground service', async () => {
    await phoneLocation.startUpdates({ intervalS: 5, onFixes: jest.fn() });

    expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.OtherNavigation,
        distanceInterval: 0,
        timeInterval: 5000,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({
          notificationTitle: 'Recording your ride',
          killServiceOnDestroy: false,
        }),
      })
    );
  });

  it('delivers the fixes of the foreground watch', async () => {
    const onFixes = jest.fn();
    await phoneLocation.startUpdates({ intervalS: 1, onFixes });
    const [, reportLocation] = location.watchPositionAsync.mock.calls[0];

    reportLocation(createLocation());

    expect(onFixes).toHaveBeenCalledWith([EXPECTED_FIX]);
  });

  it('stops both the watch and the task', async () => {
    const subscription = { remove: jest.fn() };
    location.watchPositionAsync.mockResolvedValueOnce(subscription);
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await phoneLocation.startUpdates({ intervalS: 1, onFixes: jest.fn() });

    await phoneLocation.stopUpdates();

    expect(subscription.remove).toHaveBeenCalled();
    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });
});

describe('background task', () => {
  it('continues the log in a process that has no screen', async () => {
    await startRide('rider', null);
    simulateProcessExit();

    await runTask({ data: { locations: [createLocation()] }, error: null, executionInfo });

    expect(await getRideSession().log.listFixes()).toEqual([EXPECTED_FIX]);
  });

  it('stops itself when there is no ride', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await runTask({ data: { locations: [createLocation()] }, error: null, executionInfo });

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it('does not fail on an error event', async () => {
    const error = { code: 0, message: 'kCLErrorLocationUnknown' };

    await expect(runTask({ data: null, error, executionInfo })).resolves.toBeUndefined();
  });
});

describe('conversion', () => {
  it.each([
    ['android', 0],
    ['ios', -1],
  ] as const)('converts the unknown value of %s to null', (platform, value) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const fix = convertToFix(
      createLocation({ accuracy: value, speed: value, heading: value, altitude: 0 })
    );

    expect(fix).toMatchObject({ accuracyM: null, speedMps: null, headingDeg: null, ele: null });
  });

  it('keeps a speed of 0 on iOS', () => {
    expect(convertToFix(createLocation({ speed: 0 })).speedMps).toBe(0);
  });
});

describe('access', () => {
  it.each([
    ['granted', { android: { accuracy: 'fine' } }],
    ['denied', { granted: false }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['approximate', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ] as const)('is %s for %j', async (expectedAccess, permission) => {
    setPermission(permission);

    expect(await phoneLocation.getAccess({ canAskPermission: true })).toBe(expectedAccess);
  });

  it('is restricted while location services are off', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await phoneLocation.getAccess({ canAskPermission: true })).toBe('services_off');
  });

  it('opens the location switch on Android when services are off', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await phoneLocation.openSettings('services_off');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('current position', () => {
  it('is null without a dialog when it must not ask for the permission', async () => {
    setPermission({ granted: false });

    expect(await phoneLocation.getCurrentPosition({ canAskPermission: false })).toBeNull();
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('accepts an approximate permission', async () => {
    setPermission({ android: { accuracy: 'coarse' } });
    location.getCurrentPositionAsync.mockResolvedValueOnce(createLocation());

    expect(await phoneLocation.getCurrentPosition({ canAskPermission: true })).toEqual({
      lat: 29,
      lon: -6,
    });
  });

  it('is null when the phone finds no position', async () => {
    location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));

    expect(await phoneLocation.getCurrentPosition({ canAskPermission: true })).toBeNull();
  });
});
