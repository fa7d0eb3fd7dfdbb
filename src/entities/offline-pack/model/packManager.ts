import { Mutex } from 'async-mutex';
import { ApiError, deleteOfflinePack, type Connection, type OfflinePack } from '@/shared/api';
import { downloadPack } from './downloadPack';
import { NEW_DOWNLOAD, type PackRow, type PackStore } from './packStore';

interface DownloadFailure {
  /** An `interrupted` download resumes by itself. An `error` waits for the rider or a restart. */
  status: 'interrupted' | 'error';
  error: unknown;
}

export interface PackState extends PackRow {
  failure?: DownloadFailure;
}

/** Downloads one pack at a time, and cancels and deletes packs. */
export class PackManager {
  /** Failures stay in memory, because a full disk could not store them. */
  private readonly failuresByRouteId = new Map<string, DownloadFailure>();
  private readonly downloadMutex = new Mutex();
  private activeDownload: { routeId: string; controller: AbortController } | null = null;
  private isClosed = false;

  constructor(
    private readonly store: PackStore,
    private readonly connection: Connection,
    private readonly onChange: () => void
  ) {
    store.addListener(onChange);
  }

  async listPacks(): Promise<PackState[]> {
    const rows = await this.store.listRows();
    return rows.map((row) => ({ ...row, failure: this.failuresByRouteId.get(row.routeId) }));
  }

  /** Starts or retries a download. It resolves once the request is stored. */
  async queueDownload(routeId: string): Promise<void> {
    const row = await this.store.findRow(routeId);
    await this.store.updateRow(routeId, { download: row?.download ?? NEW_DOWNLOAD });
    this.clearFailure(routeId);
    void this.resumeDownloads();
  }

  /** Resolves when each stored download has completed or failed. */
  resumeDownloads(): Promise<void> {
    return this.downloadMutex.runExclusive(async () => {
      for (const { routeId, download } of await this.store.listRows()) {
        const needsRetry = this.failuresByRouteId.get(routeId)?.status === 'error';
        if (download && !needsRetry && !this.isClosed) await this.runDownload(routeId);
      }
    });
  }

  /** Keeps the complete pack that the download would have replaced. */
  async cancelDownload(routeId: string): Promise<void> {
    const row = await this.store.findRow(routeId);
    this.abortDownload(routeId);
    await this.store.updateRow(routeId, { download: null });
    this.releaseServerPack(row?.download?.serverPack);
  }

  async deletePack(routeId: string): Promise<void> {
    const row = await this.store.findRow(routeId);
    this.abortDownload(routeId);
    await this.store.updateRow(routeId, { completePack: null, download: null });
    this.releaseServerPack(row?.download?.serverPack ?? row?.completePack);
  }

  async deletePacksExcept(keptRouteIds: string[]): Promise<void> {
    for (const { routeId } of await this.store.listRows()) {
      if (!keptRouteIds.includes(routeId)) await this.deletePack(routeId);
    }
  }

  closeManager(): Promise<void> {
    this.isClosed = true;
    this.activeDownload?.controller.abort();
    return this.store.closeStore();
  }

  private async runDownload(routeId: string): Promise<void> {
    const controller = new AbortController();
    const options = { connection: this.connection, signal: controller.signal };
    this.activeDownload = { routeId, controller };
    try {
      // The rider can have cancelled it while another pack was downloading.
      const row = await this.store.findRow(routeId);
      this.clearFailure(routeId);
      if (row?.download) await downloadPack(this.store, row, options);
    } catch (error) {
      if (!controller.signal.aborted) this.recordFailure(routeId, error);
    }
    this.activeDownload = null;
  }

  private abortDownload(routeId: string): void {
    if (this.activeDownload?.routeId === routeId) this.activeDownload.controller.abort();
  }

  private recordFailure(routeId: string, error: unknown): void {
    const isUnreachable = error instanceof ApiError && error.status === null;
    this.failuresByRouteId.set(routeId, { status: isUnreachable ? 'interrupted' : 'error', error });
    this.onChange();
  }

  private clearFailure(routeId: string): void {
    if (this.failuresByRouteId.delete(routeId)) this.onChange();
  }

  /** The request may fail: the server then reuses its pack, or deletes it with the route. */
  private releaseServerPack(pack?: OfflinePack | null): void {
    if (pack)
      void Promise.allSettled([deleteOfflinePack(pack.id, { connection: this.connection })]);
  }
}
