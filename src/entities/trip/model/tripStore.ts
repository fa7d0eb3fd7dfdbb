import type { Trip, TripRoute } from '@/shared/api';
import { parseChunkedJson, stringifyChunkedJson } from '@/shared/lib/json';
import { runSteps } from '@/shared/lib/steps';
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

interface TripRow {
  trip: Trip;
  routeFileName: string | null;
}

export interface StoredTrip {
  trip: Trip;
  /** A `stale` route can be navigated until its replacement has been downloaded. */
  routeStatus: 'current' | 'stale' | 'missing';
}

function getRouteFileName(
  tripId: string,
  contentId: string | null,
  version: number | null
): string {
  return `${tripId}_${contentId}_${version}.json`;
}

/** One user's joined trips and their routes. A file is written before the row that refers to it. */
export class TripStore extends ExclusiveStore {
  private readonly rootPath: string;
  private readonly table: RowTable<TripRow>;
  private readonly fileStore: FileStore;
  private isLoaded = false;

  constructor({ keyValueStore, fileStore }: DeviceStorage, userId: string) {
    super();
    this.rootPath = getUserPath(userId, `trips-v${LAYOUT_VERSION}`);
    this.table = new RowTable(keyValueStore, `${this.rootPath}/`);
    this.fileStore = fileStore;
  }

  listTrips(): Promise<StoredTrip[]> {
    return this.runRead(async () => {
      await this.loadRowsOnce();
      const fileNames = await this.fileStore.listNames(this.rootPath);
      return this.table.listRows().map(({ trip, routeFileName }) => {
        if (!routeFileName || !fileNames.includes(routeFileName))
          return { trip, routeStatus: 'missing' };
        const currentFileName = getRouteFileName(trip.id, trip.routeContentId, trip.routeVersion);
        return { trip, routeStatus: routeFileName === currentFileName ? 'current' : 'stale' };
      });
    });
  }

  readRoute(tripId: string): Promise<TripRoute | null> {
    return this.runRead(async () => {
      await this.loadRowsOnce();
      const fileName = this.table.findRow(tripId)?.routeFileName;
      const fileNames = await this.fileStore.listNames(this.rootPath);
      if (!fileName || !fileNames.includes(fileName)) return null;
      const routeJson = await this.fileStore.readText(this.getFilePath(fileName));
      try {
        return await runSteps(parseChunkedJson<TripRoute>(routeJson));
      } catch {
        // A power loss can truncate the file. Once it is deleted, the next sync downloads it again.
        await this.fileStore.deleteFile(this.getFilePath(fileName));
        return null;
      }
    });
  }

  /** Deletes every other trip with its route, and each route that the server no longer has. */
  replaceTrips(trips: Trip[]): Promise<void> {
    return this.runWrite(async () => {
      await this.loadRowsOnce();
      const storedIds = this.table.listRows().map(({ trip }) => trip.id);
      await this.table.deleteRows(storedIds.filter((id) => !trips.some((trip) => trip.id === id)));
      await this.table.saveRows(
        trips.map((trip) => {
          const storedFileName = this.table.findRow(trip.id)?.routeFileName ?? null;
          return [trip.id, { trip, routeFileName: trip.routeId ? storedFileName : null }];
        })
      );
      await this.deleteUnreferencedFiles();
    });
  }

  /** Does nothing when the trip was deleted during the download. */
  saveRoute(tripId: string, route: TripRoute): Promise<void> {
    return this.runWrite(async () => {
      await this.loadRowsOnce();
      const row = this.table.findRow(tripId);
      if (!row) return;
      const routeFileName = getRouteFileName(tripId, route.contentId, route.routeVersion.version);
      const routeJson = await runSteps(stringifyChunkedJson(route));
      await writeWholeFile(this.fileStore, this.getFilePath(routeFileName), routeJson);
      await this.table.saveRows([[tripId, { ...row, routeFileName }]]);
      await this.deleteUnreferencedFiles();
    });
  }

  private getFilePath(fileName: string): string {
    return `${this.rootPath}/${fileName}`;
  }

  private async loadRowsOnce(): Promise<void> {
    if (!this.isLoaded) await this.table.loadRows();
    this.isLoaded = true;
  }

  private async deleteUnreferencedFiles(): Promise<void> {
    const referencedNames = this.table.listRows().map(({ routeFileName }) => routeFileName);
    for (const fileName of await this.fileStore.listNames(this.rootPath)) {
      if (!referencedNames.includes(fileName))
        await this.fileStore.deleteFile(this.getFilePath(fileName));
    }
  }
}
