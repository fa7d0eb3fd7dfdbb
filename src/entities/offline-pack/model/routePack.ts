import type { PackableRoute } from './packableRoutes';
import type { PackState } from './packManager';
import type { CompletePack, PackDownload } from './packStore';

export interface DownloadProgress {
  /** The server draws the tiles during `rendering`, and the phone fetches them during `downloading`. */
  status: 'queued' | 'rendering' | 'downloading' | 'interrupted' | 'error';
  /** The completed part of the current step, from 0 to 1. */
  fraction: number;
  storedBytes: number;
  /** Null until the server has rendered every tile. */
  totalBytes: number | null;
  error?: unknown;
}

/** A route's offline map, as the screens show it. */
export interface RoutePack {
  route: PackableRoute;
  completePack: Pick<CompletePack, 'id' | 'sizeBytes' | 'minZoom' | 'maxZoom'> | null;
  /** The route has changed since `completePack` was made. */
  isOutdated: boolean;
  download: DownloadProgress | null;
}

function computeProgress({ serverPack, storedBytes }: PackDownload): DownloadProgress {
  if (!serverPack || serverPack.status === 'queued')
    return { status: 'queued', fraction: 0, storedBytes, totalBytes: null };
  const { status, readyTileCount, tileCount, sizeBytes: totalBytes } = serverPack;
  return status === 'ready'
    ? { status: 'downloading', fraction: storedBytes / totalBytes, storedBytes, totalBytes }
    : { status: 'rendering', fraction: readyTileCount / tileCount, storedBytes, totalBytes: null };
}

export function buildRoutePack(
  route: PackableRoute,
  { completePack, download, failure }: PackState
): RoutePack {
  return {
    route,
    completePack,
    isOutdated:
      completePack !== null &&
      (completePack.routeVersion !== route.version || completePack.routeOutline !== route.outline),
    download: download && { ...computeProgress(download), ...failure },
  };
}

export type PackStatus = DownloadProgress['status'] | 'outdated' | 'ready';

export function getPackStatus({ download, isOutdated }: RoutePack): PackStatus {
  return download?.status ?? (isOutdated ? 'outdated' : 'ready');
}

/** Includes the tiles of unfinished downloads. */
export function sumStoredBytes(packs: RoutePack[]): number {
  return packs.reduce(
    (sum, { completePack, download }) =>
      sum + (completePack?.sizeBytes ?? 0) + (download?.storedBytes ?? 0),
    0
  );
}
