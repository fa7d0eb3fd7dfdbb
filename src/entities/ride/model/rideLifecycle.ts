import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import type { RidePoint } from '@/shared/api';
import { runSteps } from '@/shared/lib/steps';
import { getServices } from '@/shared/platform';
import { readSetting, recordingIntervalSetting } from '@/shared/settings';
import { prepareRide } from './preparedRide';
import {
  createRideHeader,
  createRideLog,
  deleteRideLog,
  hasUnsavedRide,
  readLogTail,
  readRideHeader,
  type LoggedEvent,
  type RiddenRoute,
} from './rideLog';
import { NAVIGATION_INTERVAL_S, RideSession } from './rideSession';

/** Tells the background task whose log to continue, also when nobody is signed in. */
const RIDING_USER_KEY = 'ridingUserId';
const TICK_INTERVAL_MS = 1000;
/** After a longer gap, such as a flat battery, the phone may be on its way home. */
const MAX_INTERRUPTION_MS = 10 * 60_000;

type UnsavedRide =
  | { status: 'none'; session: null }
  /** `interrupted` is a ride from an earlier process that the rider has not yet resumed or ended. */
  | { status: 'recording' | 'interrupted' | 'ended'; session: RideSession };

/** The ride belongs to the process and not to a screen, so no unmount, render error or sign-out ends it. */
export const unsavedRideStore = createStore<UnsavedRide>(() => ({ status: 'none', session: null }));

/** Serialises the exported functions, which screens and the background task call independently. */
const mutex = new Mutex();
let tickTimer: ReturnType<typeof setInterval> | undefined;

async function startRecording(session: RideSession): Promise<void> {
  // Skipping an unnecessary write lets a ride resume on a full disk.
  if ((await AsyncStorage.getItem(RIDING_USER_KEY)) !== session.userId)
    await AsyncStorage.setItem(RIDING_USER_KEY, session.userId);
  await getServices().location.startUpdates({
    intervalS: session.getFixIntervalS(),
    onFixes: recordFixes,
  });
  clearInterval(tickTimer);
  tickTimer = setInterval(() => session.advanceClock(), TICK_INTERVAL_MS);
  unsavedRideStore.setState({ status: 'recording', session });
}

async function stopRecording(): Promise<void> {
  await getServices().location.stopUpdates();
  clearInterval(tickTimer);
  await unsavedRideStore.getState().session?.log.flushEvents();
}

async function unloadRide(): Promise<void> {
  await stopRecording();
  unsavedRideStore.setState({ status: 'none', session: null });
}

async function loadRide(userId: string | null): Promise<RideSession | null> {
  if (userId === null || !(await hasUnsavedRide(userId))) {
    await unloadRide();
    return null;
  }
  const loadedSession = unsavedRideStore.getState().session;
  if (loadedSession?.userId === userId) return loadedSession;
  if (loadedSession) await unloadRide();
  const ride = await runSteps(prepareRide(await readRideHeader(userId)));
  const session = new RideSession(userId, ride, await readLogTail(userId));
  unsavedRideStore.setState({ status: 'interrupted', session });
  return session;
}

/** Returns the user's unsaved ride. Location updates that belong to no ride of this user are stopped. */
export function loadUnsavedRide(userId: string): Promise<RideSession | null> {
  return mutex.runExclusive(() => loadRide(userId));
}

/** Pass null as `route` to record only. The user must have no unsaved ride. */
export function startRide(userId: string, route: RiddenRoute | null): Promise<void> {
  return mutex.runExclusive(async () => {
    if (await loadRide(userId)) throw new Error(`userId=${userId} already has an unsaved ride`);
    const fixIntervalS = route
      ? NAVIGATION_INTERVAL_S
      : await readSetting(recordingIntervalSetting);
    const ride = await runSteps(prepareRide(createRideHeader(route)));
    const events: LoggedEvent[] = [{ type: 'start', t: Date.now(), fixIntervalS }];
    try {
      await createRideLog(userId, ride.header, events);
      const session = new RideSession(userId, ride, { snapshot: null, events });
      unsavedRideStore.setState({ status: 'recording', session });
      await startRecording(session);
    } catch (error) {
      await unloadRide();
      await deleteRideLog(userId);
      throw error;
    }
  });
}

export function resumeRide(session: RideSession): Promise<void> {
  return mutex.runExclusive(() => startRecording(session));
}

/** Stops recording. The ride stays on the phone, and can be resumed, until it is deleted. */
export function endRide(): Promise<void> {
  return mutex.runExclusive(async () => {
    await stopRecording();
    const { session } = unsavedRideStore.getState();
    if (session) unsavedRideStore.setState({ status: 'ended', session });
  });
}

/** Stops the user's unsaved ride, if there is one, and deletes its log. */
export function deleteUnsavedRide(userId: string): Promise<void> {
  return mutex.runExclusive(async () => {
    await unloadRide();
    await deleteRideLog(userId);
    await AsyncStorage.removeItem(RIDING_USER_KEY);
  });
}

/** The one path of all fixes. In a process that the background task has started, it loads the ride first. */
export function recordFixes(fixes: RidePoint[]): Promise<void> {
  return mutex.runExclusive(async () => {
    if (fixes.length === 0) return;
    if (unsavedRideStore.getState().status === 'none')
      await loadRide(await AsyncStorage.getItem(RIDING_USER_KEY));
    const { status, session } = unsavedRideStore.getState();
    if (status === 'none' || status === 'ended') return;
    const isAfterLongGap = fixes.every(
      ({ t }) => t - session.getLastFixTimeMs() > MAX_INTERRUPTION_MS
    );
    if (status === 'interrupted' && isAfterLongGap) await stopRecording();
    else await session.addFixes(fixes);
  });
}
