import type { Position } from '@dustbook/core/geometry';
import {
  createRideState,
  reduceRide,
  selectRideSummary,
  type Corner,
  type PreparedRoute,
  type RideEvent,
  type RideState,
  type RideSummary,
} from '@dustbook/core/navigation';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { RidePoint } from '@/shared/api';
import type { PreparedRide } from './preparedRide';
import { extendRecentPath } from './recentPath';
import type { LoggedEvent, LogTail, RiddenRoute, RideHeader } from './rideLog';
import { RideLogWriter } from './rideLogWriter';
import { selectNavigationReadings, type ReadingsStore, type RideReadings } from './rideReadings';
import { detectSignal, emitSignal } from './rideSignals';

export const NAVIGATION_INTERVAL_S = 1;

type OmitTime<Event> = Event extends RideEvent ? Omit<Event, 't'> : never;

/** An input from the rider. The session adds its time. */
export type RideCommand = OmitTime<Exclude<RideEvent, { type: 'start' | 'fix' | 'tick' }>>;

/** Runs one ride without React: reduces its events, logs them, signals, and publishes the readings. */
export class RideSession {
  readonly header: RideHeader;
  readonly route: RiddenRoute | null;
  readonly preparedRoute: PreparedRoute;
  readonly readings: ReadingsStore;
  readonly log: RideLogWriter;
  private readonly corners: readonly Corner[];
  private state: RideState;
  private recentPath: readonly Position[] = [];
  /** Unlike `readings`, it is also updated in the background. */
  private latestReadings: RideReadings;
  /** How far the time of the fixes is ahead of the phone's clock. */
  private clockOffsetMs = 0;
  /** The indexes, counted from the epoch, of the fix intervals that already have a fix. */
  private readonly filledIntervalIndexes = new Set<number>();

  constructor(
    readonly userId: string,
    { header, preparedRoute, corners }: PreparedRide,
    { snapshot, events }: LogTail
  ) {
    this.header = header;
    this.route = header.route;
    this.preparedRoute = preparedRoute;
    this.corners = corners;
    this.log = new RideLogWriter(userId, () => this.state, events.length);
    this.state = snapshot ?? createRideState(this.preparedRoute);
    for (const event of events) this.applyEvent(event);
    this.applyEvent({ type: 'tick', t: this.getTimeMs() });
    this.latestReadings = this.computeReadings();
    this.readings = createStore(() => this.latestReadings);
  }

  /** Returns the current time on the clock of the fixes, in epoch milliseconds. */
  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getFixIntervalS(): number {
    return this.state.clock?.fixIntervalS ?? NAVIGATION_INTERVAL_S;
  }

  /** Returns the time of the last accepted fix or, without one, of the start. */
  getLastFixTimeMs(): number {
    return this.state.motion?.fix.t ?? this.state.clock?.startT ?? 0;
  }

  /** Returns the figures so far. They leave out the fixes that arrived late. */
  getLiveSummary(): RideSummary {
    return selectRideSummary(this.preparedRoute, this.state);
  }

  /** Keeps one fix per interval, which drops duplicates and applies the interval on iOS. */
  addFixes(fixes: readonly RidePoint[]): Promise<void> {
    const intervalMs = this.getFixIntervalS() * 1000;
    const events: LoggedEvent[] = [];
    for (const fix of [...fixes].sort((first, second) => first.t - second.t)) {
      const intervalIndex = Math.round(fix.t / intervalMs);
      if (this.filledIntervalIndexes.has(intervalIndex)) continue;
      this.filledIntervalIndexes.add(intervalIndex);
      events.push({ type: 'fix', ...fix });
    }
    return this.recordEvents(events);
  }

  sendCommand(command: RideCommand): Promise<void> {
    return this.recordEvents([{ ...command, t: this.getTimeMs() }]);
  }

  /** Advances the elapsed time and the GPS-loss timeout. */
  advanceClock(): void {
    // In the background fixes arrive in batches, and each gap would count as a lost signal.
    if (AppState.currentState === 'background') return;
    this.applyEvent({ type: 'tick', t: this.getTimeMs() });
    this.publishReadings();
  }

  private async recordEvents(events: readonly LoggedEvent[]): Promise<void> {
    if (events.length === 0) return;
    for (const event of events) {
      this.log.queueEvent(event);
      this.applyEvent(event);
    }
    this.publishReadings();
    await this.log.flushEvents();
    if (this.log.hasWriteFailed !== this.latestReadings.hasWriteFailed) this.publishReadings();
  }

  private applyEvent(event: RideEvent): void {
    this.state = reduceRide(this.preparedRoute, this.state, event);
    const { clock, motion } = this.state;
    if (clock) this.clockOffsetMs = Math.max(this.clockOffsetMs, clock.nowT - Date.now());
    if (motion) this.recentPath = extendRecentPath(this.recentPath, motion.fix);
  }

  private computeReadings(): RideReadings {
    return {
      ...selectNavigationReadings(this.preparedRoute, this.corners, this.state),
      recentPath: this.recentPath,
      hasWriteFailed: this.log.hasWriteFailed,
    };
  }

  private publishReadings(): void {
    const readings = this.computeReadings();
    const signal = detectSignal(this.latestReadings, readings);
    this.latestReadings = readings;
    if (signal) void emitSignal(signal);
    if (AppState.currentState !== 'background') this.readings.setState(readings);
  }
}
