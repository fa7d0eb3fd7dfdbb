import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { createSampleFixes, sampleRiddenRoute } from '@dev/fixtures/sampleRides';
import { createRideServices, simulateProcessExit } from '@test/rideServices';
import { recordFixes, startRide } from './rideLifecycle';

const START_T = Date.UTC(2026, 3, 17, 9);

let mockServices: ReturnType<typeof createRideServices>;
jest.mock('@/shared/platform', () => ({ getServices: () => mockServices }));

const createFixes = (fromM: number, toM: number, offsetM = 0) =>
  createSampleFixes({ fromM, toM, offsetM, startT: START_T });

async function recordEachFix(fixes: ReturnType<typeof createFixes>) {
  for (const fix of fixes) await recordFixes([fix]);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_T });
  mockServices = createRideServices();
  AppState.currentState = 'active';
  simulateProcessExit();
  return startRide('rider', sampleRiddenRoute);
});

afterEach(() => jest.clearAllTimers());

it('vibrates once per excursion, also in the background', async () => {
  AppState.currentState = 'background';

  await recordEachFix(createFixes(500, 800, 80));

  expect(mockServices.rideDevice.startVibration.mock.calls).toEqual([['warning']]);
});

it('plays the warning above a speed limit', async () => {
  await recordEachFix(createFixes(2350, 2450));

  expect(mockServices.rideDevice.playTone.mock.calls).toEqual([['warning']]);
});

it('warns of a lost signal', async () => {
  await recordEachFix(createFixes(0, 100));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(mockServices.rideDevice.playTone.mock.calls).toEqual([['warning']]);
});

it('does not warn between two batches in the background', async () => {
  AppState.currentState = 'background';
  await recordEachFix(createFixes(0, 100));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(mockServices.rideDevice.playTone).not.toHaveBeenCalled();
});

it('confirms a waypoint', async () => {
  await recordEachFix(createFixes(4200, 4350));

  expect(mockServices.rideDevice.playTone.mock.calls).toEqual([['confirmation']]);
});

it('only vibrates when sounds are off', async () => {
  await AsyncStorage.setItem('settings/sounds', 'false');

  await recordEachFix(createFixes(2350, 2450));

  expect(mockServices.rideDevice.startVibration).toHaveBeenCalled();
  expect(mockServices.rideDevice.playTone).not.toHaveBeenCalled();
});
