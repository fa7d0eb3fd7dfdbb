import { ApiError, type Connection } from '../api';
import { StorageWriteError } from '../storage';
import type { LocalStore } from './localStore';
import { pushChanges } from './pushChanges';
import { syncRecords } from './syncRecords';

const CONVERSION_POLL_INTERVAL_MS = 400;
const IDLE_POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
/** Longer than the timeout of a run's first request, so an unreachable server never counts as slow. */
const SLOW_RUN_DURATION_MS = 20_000;

export type SyncStatus =
  'starting' | 'synced' | 'slow' | 'offline' | 'signedOut' | 'storageFull' | 'failing';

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
  private nextRunTimer?: ReturnType<typeof setTimeout>;
  private slowRunTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;
  private isUploading = false;
  private uploadError: unknown = null;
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

  /** Returns why the latest file upload failed, or null. It has no effect on the status. */
  getUploadError(): unknown {
    return this.uploadError;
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
    clearTimeout(this.nextRunTimer);
    clearTimeout(this.slowRunTimer);
  }

  private setStatus(status: SyncStatus): void {
    if (status === this.status || this.isStopped) return;
    this.status = status;
    this.onStatusChange();
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.nextRunTimer);
    if (this.isStopped) return;
    this.slowRunTimer = setTimeout(() => this.setStatus('slow'), SLOW_RUN_DURATION_MS);
    try {
      await syncRecords(this.store.tables, this.connection);
      this.failureCount = 0;
      this.setStatus('synced');
      void this.uploadFiles();
    } catch (error) {
      this.failureCount++;
      this.setStatus(getFailureStatus(error));
    }
    clearTimeout(this.slowRunTimer);
    if (!this.isStopped)
      this.nextRunTimer = setTimeout(() => this.requestSync(), this.getDelayMs());
  }

  /** A failed upload stays in the queue for the next run, except the frequent ones of a conversion. */
  private async uploadFiles(): Promise<void> {
    const previousError = this.uploadError;
    if (this.isUploading || (previousError && this.isConverting())) return;
    this.isUploading = true;
    try {
      await pushChanges(this.store.tables, this.connection, 'files');
      this.uploadError = null;
    } catch (error) {
      this.uploadError = error;
    }
    this.isUploading = false;
    if (this.uploadError !== previousError) this.onStatusChange();
  }

  private isConverting(): boolean {
    return this.store.listSummaries('route').some(({ status }) => status === 'converting');
  }

  private getDelayMs(): number {
    if (this.failureCount > 0)
      return Math.min(IDLE_POLL_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1));
    return this.isConverting() ? CONVERSION_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  }
}
