import { AppState } from 'react-native';
import { createSampleFixes, sampleRiddenRoute } from '@dev/fixtures/sampleRides';
import { createRideServices, getRideSession, simulateProcessExit } from '@test/rideServices';
import {
  deleteUnsavedRide,
  endRide,
  loadUnsavedRide,
  recordFixes,
  resumeRide,
  startRide,
} from './rideLifecycle';
import { hasUnsavedRide, readLogTail } from './rideLog';

const USER_ID = 'rider';
const START_T = Date.UTC(2026, 3, 17, 9);
const LOG_DIRECTORY = `users/${USER_ID}/unsaved-ride`;

let mockServices: ReturnType<typeof createRideServices>;
jest.mock('@/shared/platform', () => ({ getServices: () => mockServices }));

const createFixes = (fromM: number, toM: number, offsetM = 0) =>
  createSampleFixes({ fromM, toM, offsetM, startT: START_T });
const getReadings = () => getRideSession().readings.getState();
const listLoggedFixes = () => getRideSession().log.listFixes();
const increaseCounter = () => getRideSession().sendCommand({ type: 'correct_counter', deltaM: 10 });

async function restartApp() {
  simulateProcessExit();
  await loadUnsavedRide(USER_ID);
}

function simulateFullDisk() {
  return jest.spyOn(mockServices.fileStore, 'appendText').mockRejectedValue(new Error('ENOSPC'));
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_T });
  mockServices = createRideServices();
  AppState.currentState = 'active';
  simulateProcessExit();
});

afterEach(() => jest.clearAllTimers());

describe('starting', () => {
  it('requests a fix every second for navigation', async () => {
    await startRide(USER_ID, sampleRiddenRoute);

    expect(mockServices.location.startUpdates).toHaveBeenCalledWith({
      intervalS: 1,
      onFixes: recordFixes,
    });
  });

  it('keeps one fix per 5 s in a recording', async () => {
    await startRide(USER_ID, null);

    await recordFixes(createFixes(30, 220));

    expect((await listLoggedFixes()).map(({ t }) => (t - START_T) / 1000)).toEqual([3, 8, 13, 18]);
  });

  it('does not overwrite an unsaved ride', async () => {
    await startRide(USER_ID, sampleRiddenRoute);
    simulateProcessExit();

    await expect(startRide(USER_ID, null)).rejects.toThrow('already has an unsaved ride');
  });

  it('leaves no ride when the location updates fail to start', async () => {
    mockServices.location.startUpdates.mockRejectedValue(new Error('Not in the foreground'));

    await expect(startRide(USER_ID, null)).rejects.toThrow('Not in the foreground');

    expect(await hasUnsavedRide(USER_ID)).toBe(false);
  });

  it('reports a full disk', async () => {
    simulateFullDisk();

    await expect(startRide(USER_ID, null)).rejects.toMatchObject({ code: 'storage_write_failed' });
  });
});

describe('during a ride', () => {
  beforeEach(() => startRide(USER_ID, sampleRiddenRoute));

  it('logs a fix once when both sources deliver it', async () => {
    await recordFixes(createFixes(0, 100));
    await recordFixes(createFixes(0, 100));

    expect(await listLoggedFixes()).toEqual(createFixes(0, 100));
  });

  it('orders a batch by time', async () => {
    await recordFixes(createFixes(0, 100).reverse());

    expect(getReadings().totalM).toBeCloseTo(100, 0);
  });

  it('logs fixes that arrive after later ones', async () => {
    await recordFixes(createFixes(110, 200));
    await recordFixes(createFixes(0, 100));

    expect(await listLoggedFixes()).toHaveLength(21);
  });

  it('publishes no readings in the background', async () => {
    const listener = jest.fn();
    getRideSession().readings.subscribe(listener);
    AppState.currentState = 'background';

    await recordFixes(createFixes(0, 100));
    await jest.advanceTimersByTimeAsync(3000);

    expect(listener).not.toHaveBeenCalled();
  });

  it('shows the distance ridden in the background on return', async () => {
    AppState.currentState = 'background';
    await recordFixes(createFixes(0, 100));

    AppState.currentState = 'active';
    await jest.advanceTimersByTimeAsync(1000);

    expect(getReadings().totalM).toBeCloseTo(100, 0);
  });

  it('detects a lost signal when the clock of the phone is behind that of the fixes', async () => {
    await recordFixes(createFixes(0, 1000));

    await jest.advanceTimersByTimeAsync(6000);

    expect(getReadings().gpsSignal.status).toBe('lost');
  });

  it('ignores fixes after the end', async () => {
    await endRide();

    await recordFixes(createFixes(0, 100));

    expect(await listLoggedFixes()).toEqual([]);
  });

  it('keeps the ride, and hides it, when another user signs in', async () => {
    expect(await loadUnsavedRide('other-rider')).toBeNull();
    expect(await hasUnsavedRide(USER_ID)).toBe(true);
  });

  it('writes no file for a fix that arrives after the deletion', async () => {
    await deleteUnsavedRide(USER_ID);

    await recordFixes(createFixes(0, 100));

    expect(await mockServices.fileStore.listNames('users')).toEqual([]);
  });
});

describe('after a restart', () => {
  beforeEach(() => startRide(USER_ID, sampleRiddenRoute));

  it('restores the corrected counters, the note and the waypoints', async () => {
    await recordFixes(createFixes(0, 7000));
    await increaseCounter();
    const { totalM, partialM, currentNoteIndex } = getReadings();

    await restartApp();

    expect(getReadings()).toMatchObject({ totalM, partialM, currentNoteIndex, waypointsHit: 2 });
  });

  it('replays only the events after the last snapshot', async () => {
    await recordFixes(createFixes(0, 7000));
    await recordFixes(createFixes(7010, 7050));

    expect((await readLogTail(USER_ID)).events).toHaveLength(5);
  });

  it('loses no later fix to a truncated line', async () => {
    await recordFixes(createFixes(0, 100));
    await mockServices.fileStore.appendText(
      `${LOG_DIRECTORY}/entries.ndjson`,
      '\n{"type":"fix","la'
    );
    await restartApp();

    await recordFixes(createFixes(110, 200));

    expect(await listLoggedFixes()).toEqual(createFixes(0, 200));
  });

  it('keeps the fixes as a recording when the header is truncated', async () => {
    await recordFixes(createFixes(0, 7000));
    await mockServices.fileStore.writeFile(`${LOG_DIRECTORY}/header.json`, '{"rideId":');

    await restartApp();

    expect(getRideSession().route).toBeNull();
    expect(await listLoggedFixes()).toHaveLength(701);
  });

  it('stops a surviving task instead of recording after a gap of over 10 minutes', async () => {
    await recordFixes(createFixes(0, 100));
    simulateProcessExit();
    mockServices.location.stopUpdates.mockClear();

    await recordFixes(createFixes(7000, 7100));

    expect(await listLoggedFixes()).toEqual(createFixes(0, 100));
    expect(mockServices.location.stopUpdates).toHaveBeenCalled();
  });

  it('records after any gap once the rider resumes', async () => {
    await restartApp();

    await resumeRide(getRideSession());
    await recordFixes(createFixes(7000, 7100));

    expect(await listLoggedFixes()).toEqual(createFixes(7000, 7100));
  });
});

describe('on a full disk', () => {
  beforeEach(() => startRide(USER_ID, sampleRiddenRoute));

  it('continues to navigate and reports the failure', async () => {
    simulateFullDisk();

    await recordFixes(createFixes(0, 100));

    expect(getReadings()).toMatchObject({ hasWriteFailed: true, totalM: expect.closeTo(100, 0) });
  });

  it('includes the unwritten fixes in the ride', async () => {
    simulateFullDisk();

    await recordFixes(createFixes(0, 100));

    expect(await listLoggedFixes()).toEqual(createFixes(0, 100));
  });

  it('writes the missed fixes once there is space', async () => {
    const failingWrite = simulateFullDisk();
    await recordFixes(createFixes(0, 100));
    failingWrite.mockRestore();

    await recordFixes(createFixes(110, 200));
    await restartApp();

    expect(await listLoggedFixes()).toEqual(createFixes(0, 200));
  });

  it('applies a correction once when the failed write had stored it', async () => {
    const { appendText } = mockServices.fileStore;
    jest.spyOn(mockServices.fileStore, 'appendText').mockImplementationOnce(async (path, text) => {
      await appendText(path, text);
      throw new Error('ENOSPC');
    });
    await increaseCounter();
    await increaseCounter();

    await restartApp();

    expect(getReadings().partialM).toBe(20);
  });
});
