import type { RideState } from '@dustbook/core/navigation';
import { Mutex } from 'async-mutex';
import type { RidePoint } from '@/shared/api';
import {
  appendLogEntries,
  createSnapshot,
  extractFixes,
  readLoggedFixes,
  type LogEntry,
  type LoggedEvent,
} from './rideLog';

const EVENTS_PER_SNAPSHOT = 600;

/** Appends a ride's events in order. Those that cannot be written stay in memory for the next attempt. */
export class RideLogWriter {
  hasWriteFailed = false;
  private unwrittenEvents: LoggedEvent[] = [];
  private readonly mutex = new Mutex();

  constructor(
    private readonly userId: string,
    /** Returns the state after all queued events. */
    private readonly getState: () => RideState,
    private eventCountSinceSnapshot: number
  ) {}

  queueEvent(event: LoggedEvent): void {
    this.unwrittenEvents.push(event);
    this.eventCountSinceSnapshot++;
  }

  /** Never rejects: a failure sets `hasWriteFailed`. */
  flushEvents(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const eventCount = this.unwrittenEvents.length;
      if (eventCount === 0) return;
      const entries: LogEntry[] = [...this.unwrittenEvents];
      // A failed write may have stored some events. The snapshot keeps a replay from applying them twice.
      if (this.hasWriteFailed || this.eventCountSinceSnapshot >= EVENTS_PER_SNAPSHOT) {
        entries.push(createSnapshot(this.getState()));
        this.eventCountSinceSnapshot = 0;
      }
      try {
        await appendLogEntries(this.userId, entries);
        this.unwrittenEvents = this.unwrittenEvents.slice(eventCount);
        this.hasWriteFailed = false;
      } catch {
        this.hasWriteFailed = true;
      }
    });
  }

  /** Returns the written and the unwritten fixes, in the order of arrival. */
  listFixes(): Promise<RidePoint[]> {
    return this.mutex.runExclusive(async () => [
      ...(await readLoggedFixes(this.userId)),
      ...extractFixes(this.unwrittenEvents),
    ]);
  }
}
