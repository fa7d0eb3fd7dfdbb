import { ApiError, type Connection } from '../api';
import { StorageWriteError } from '../storage';
import type { LocalStore } from './localStore';
import { pullChanges } from './pullChanges';
import { findWaitingEntry, pushChanges } from './pushChanges';

const CONVERSION_POLL_INTERVAL_MS = 400;
const IDLE_POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;

export type SyncStatus =
  'starting' | 'synced' | 'offline' | 'signedOut' | 'storageFull' | 'failing';

function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof StorageWriteError) return 'storageFull';
  if (!(error instanceof ApiError)) return 'failing';
  if (error.status === null) return 'offline';
  return error.status === 401 ? 'signedOut' : 'failing';
}

/** Decides when to push and pull: on request, with backoff after a failure, and often during a conversion. */
export class SyncScheduler {
  private status: SyncStatus = 'starting';
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;
  private isUploading = false;
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;

  constructor(
    private readonly store: LocalStore,
    private readonly connection: Connection,
    private readonly onStatusChange: () => void
  ) {}

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Resolves after a run that started after this call. A failure sets the status and never rejects. */
  requestSync(): Promise<void> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = null;
      this.currentRun = this.runSync();
      return this.currentRun;
    });
    return this.nextRun;
  }

  stopSync(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private setStatus(status: SyncStatus): void {
    if (status === this.status || this.isStopped) return;
    this.status = status;
    this.onStatusChange();
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    try {
      await pushChanges(this.store.tables, this.connection, 'edits');
      await pullChanges(this.store.tables, this.connection);
      this.failureCount = 0;
      this.setStatus('synced');
      void this.uploadFiles();
    } catch (error) {
      this.failureCount++;
      this.setStatus(getFailureStatus(error));
    }
    if (!this.isStopped) this.timer = setTimeout(() => this.requestSync(), this.getDelayMs());
  }

  /** A failed upload stays in the queue, and the next run starts it again. */
  private async uploadFiles(): Promise<void> {
    if (this.isUploading || !findWaitingEntry(this.store.tables, 'files')) return;
    this.isUploading = true;
    try {
      await pushChanges(this.store.tables, this.connection, 'files');
    } catch (error) {
      this.setStatus(getFailureStatus(error));
    }
    this.isUploading = false;
  }

  private getDelayMs(): number {
    if (this.failureCount > 0)
      return Math.min(IDLE_POLL_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1));
    const isConverting = this.store
      .listSummaries('route')
      .some(({ status }) => status === 'converting');
    return isConverting ? CONVERSION_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  }
}
