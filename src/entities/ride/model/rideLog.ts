import type { RideEvent, RideState } from '@dustbook/core/navigation';
import { randomUUID } from 'expo-crypto';
import type { RidePoint, RouteVersion } from '@/shared/api';
import { parseChunkedJson, stringifyChunkedJson } from '@/shared/lib/json';
import { runSteps, type Steps } from '@/shared/lib/steps';
import { getServices } from '@/shared/platform';
import { getUserPath, StorageWriteError } from '@/shared/storage';

const DIRECTORY_NAME = 'unsaved-ride';
const HEADER_FILE_NAME = 'header.json';
/** It is created last and deleted first, so a ride exists exactly as long as this file. */
const ENTRIES_FILE_NAME = 'entries.ndjson';
/** Increase it when `RideState` changes. A log with older snapshots is then replayed from its start. */
const SNAPSHOT_VERSION = 1;
const LINES_PER_STEP = 500;

/** A copy of the route version, which sync, conversion and deletion cannot change during the ride. */
export interface RiddenRoute extends Pick<
  RouteVersion,
  'version' | 'geometry' | 'segments' | 'waypoints' | 'speedZones' | 'notes'
> {
  routeId: string;
  tripId: string | null;
  name: string;
}

export interface RideHeader {
  /** The ids of the saved records. Saving again after a crash replaces them instead of adding copies. */
  rideId: string;
  trackId: string;
  /** Null for a recording without a route. */
  route: RiddenRoute | null;
}

export type LoggedEvent = Exclude<RideEvent, { type: 'fix' }> | ({ type: 'fix' } & RidePoint);
export type LogEntry = LoggedEvent | { type: 'snapshot'; version: number; state: RideState };

/** The latest snapshot of a log, and the events after it. */
export interface LogTail {
  snapshot: RideState | null;
  events: LoggedEvent[];
}

function getFilePath(userId: string, fileName: string): string {
  return getUserPath(userId, `${DIRECTORY_NAME}/${fileName}`);
}

/** Returns null for a line that a kill or a full disk has truncated. Only this module writes the file. */
function parseLogEntry(line: string): LogEntry | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

async function readLines(userId: string): Promise<string[]> {
  const text = await getServices().fileStore.readText(getFilePath(userId, ENTRIES_FILE_NAME));
  return text.split('\n');
}

export function createRideHeader(route: RiddenRoute | null): RideHeader {
  return { rideId: randomUUID(), trackId: randomUUID(), route };
}

export function createSnapshot(state: RideState): LogEntry {
  return { type: 'snapshot', version: SNAPSHOT_VERSION, state };
}

/** True from the start of a ride until it is saved or discarded, also after a restart. */
export async function hasUnsavedRide(userId: string): Promise<boolean> {
  const fileNames = await getServices().fileStore.listNames(getUserPath(userId, DIRECTORY_NAME));
  return fileNames.includes(ENTRIES_FILE_NAME);
}

/** The line break precedes each entry, so that a truncated line cannot corrupt the next one. */
export function appendLogEntries(userId: string, entries: readonly LogEntry[]): Promise<void> {
  const text = entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
  return getServices().fileStore.appendText(getFilePath(userId, ENTRIES_FILE_NAME), text);
}

export async function createRideLog(
  userId: string,
  header: RideHeader,
  events: readonly LoggedEvent[]
): Promise<void> {
  const headerPath = getFilePath(userId, HEADER_FILE_NAME);
  const headerText = await runSteps(stringifyChunkedJson(header));
  try {
    await getServices().fileStore.writeFile(headerPath, headerText);
    await appendLogEntries(userId, events);
  } catch (error) {
    throw new StorageWriteError(`the log of rideId=${header.rideId}`, error);
  }
}

/** With a truncated header, the ride becomes a recording, so that its fixes can still be saved. */
export async function readRideHeader(userId: string): Promise<RideHeader> {
  const text = await getServices().fileStore.readText(getFilePath(userId, HEADER_FILE_NAME));
  return runSteps(parseChunkedJson<RideHeader>(text)).catch(() => createRideHeader(null));
}

export async function readLogTail(userId: string): Promise<LogTail> {
  const events: LoggedEvent[] = [];
  for (const line of (await readLines(userId)).reverse()) {
    const entry = parseLogEntry(line);
    if (entry === null) continue;
    if (entry.type !== 'snapshot') events.push(entry);
    else if (entry.version === SNAPSHOT_VERSION)
      return { snapshot: entry.state, events: events.reverse() };
  }
  return { snapshot: null, events: events.reverse() };
}

export function extractFixes(entries: readonly (LogEntry | null)[]): RidePoint[] {
  return entries.filter((entry) => entry?.type === 'fix').map(({ type, ...fix }) => fix);
}

function* parseFixes(lines: readonly string[]): Steps<RidePoint[]> {
  const fixes: RidePoint[] = [];
  for (let index = 0; index < lines.length; index += LINES_PER_STEP) {
    const entries = lines.slice(index, index + LINES_PER_STEP).map(parseLogEntry);
    fixes.push(...extractFixes(entries));
    yield;
  }
  return fixes;
}

export async function readLoggedFixes(userId: string): Promise<RidePoint[]> {
  return runSteps(parseFixes(await readLines(userId)));
}

export async function deleteRideLog(userId: string): Promise<void> {
  const { fileStore } = getServices();
  await fileStore.deleteFile(getFilePath(userId, ENTRIES_FILE_NAME));
  await fileStore.deleteDirectory(getUserPath(userId, DIRECTORY_NAME));
}
