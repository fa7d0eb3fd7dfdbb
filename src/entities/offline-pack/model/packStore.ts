import { fromBase64 } from '@exodus/bytes/base64.js';
import type { OfflinePack, OfflinePackManifest, OfflinePackTile } from '@/shared/api';
import {
  ExclusiveStore,
  getUserPath,
  RowTable,
  writeWholeFile,
  type DeviceStorage,
  type FileStore,
} from '@/shared/storage';

/** Part of every key and path. A release that changes the layout migrates to the next number. */
const LAYOUT_VERSION = 1;

/** A pack with all of its tiles on the phone. */
export type CompletePack = OfflinePack & Pick<OfflinePackManifest, 'minZoom' | 'maxZoom'>;

export interface PackDownload {
  /** Null until the server has accepted the request. */
  serverPack: OfflinePack | null;
  /** Tiles are stored in index order, so this is also the index of the next tile. */
  storedTileCount: number;
  storedBytes: number;
}

/** During an update, `completePack` stays in use until `download` replaces it. */
export interface PackRow {
  routeId: string;
  completePack: CompletePack | null;
  download: PackDownload | null;
}

export const NEW_DOWNLOAD: PackDownload = { serverPack: null, storedTileCount: 0, storedBytes: 0 };

function getRootPath(userId: string): string {
  return getUserPath(userId, `packs-v${LAYOUT_VERSION}`);
}

export function getPackDirectoryPath(userId: string, packId: string): string {
  return `${getRootPath(userId)}/${packId}`;
}

/** One user's packs. A tile is written before the row that counts it, so a kill loses one batch at most. */
export class PackStore extends ExclusiveStore {
  private readonly table: RowTable<PackRow>;
  private readonly fileStore: FileStore;
  private isLoaded = false;

  constructor(
    { keyValueStore, fileStore }: DeviceStorage,
    private readonly userId: string
  ) {
    super();
    this.table = new RowTable(keyValueStore, `${getRootPath(userId)}/`);
    this.fileStore = fileStore;
  }

  private async loadRowsOnce(): Promise<void> {
    if (this.isLoaded) return;
    await this.table.loadRows();
    await this.deleteUnreferencedDirectories();
    this.isLoaded = true;
  }

  private async deleteUnreferencedDirectories(): Promise<void> {
    const referencedIds = this.table
      .listRows()
      .flatMap(({ completePack, download }) => [completePack?.id, download?.serverPack?.id]);
    for (const packId of await this.fileStore.listNames(getRootPath(this.userId))) {
      if (!referencedIds.includes(packId))
        await this.fileStore.deleteDirectory(getPackDirectoryPath(this.userId, packId));
    }
  }

  listRows(): Promise<PackRow[]> {
    return this.runRead(async () => {
      await this.loadRowsOnce();
      return this.table.listRows();
    });
  }

  async findRow(routeId: string): Promise<PackRow | undefined> {
    return (await this.listRows()).find((row) => row.routeId === routeId);
  }

  /** Deletes a row that becomes empty, and the tiles that no row refers to any more. */
  updateRow(routeId: string, changes: Partial<Omit<PackRow, 'routeId'>>): Promise<void> {
    return this.runWrite(async () => {
      await this.loadRowsOnce();
      const emptyRow = { routeId, completePack: null, download: null };
      const row = { ...emptyRow, ...this.table.findRow(routeId), ...changes };
      if (row.completePack || row.download) await this.table.saveRows([[routeId, row]]);
      else await this.table.deleteRows([routeId]);
      await this.deleteUnreferencedDirectories();
    });
  }

  writeTiles(packId: string, tiles: OfflinePackTile[]): Promise<void> {
    const directoryPath = getPackDirectoryPath(this.userId, packId);
    return this.runWrite(async () => {
      for (const { z, x, y, pngBase64 } of tiles) {
        const path = `${directoryPath}/${z}/${x}/${y}.png`;
        await writeWholeFile(this.fileStore, path, fromBase64(pngBase64));
      }
    });
  }
}
