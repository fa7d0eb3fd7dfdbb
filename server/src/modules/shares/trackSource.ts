import type { Queryable } from '../../common/database/database';
import { ConflictError } from '../../common/errors';
import { getRouteVersion } from '../route-versions/repository';
import { listRouteSummariesByIds } from '../routes/repository';
import type { RouteSummary } from '../routes/schemas';
import { listTrackSummariesByIds } from '../tracks/repository';
import type { Track } from '../tracks/schemas';
import { getTrack } from '../tracks/service';
import type { ShareSnapshot } from './snapshot';

/** The owner's track or route, before the trim. */
export interface TrackSource {
  trackId: string | null;
  routeId: string | null;
  name: string;
  contentId: string;
  snapshot: ShareSnapshot;
}

function requireOriginal({ id, sourceShareId }: Pick<Track, 'id' | 'sourceShareId'>): void {
  if (sourceShareId) {
    throw new ConflictError(
      'copy_not_shareable',
      `Record ${id} is a copy with sourceShareId=${sourceShareId}`
    );
  }
}

function buildSourceFromTrack(track: Track): TrackSource {
  requireOriginal(track);
  const geometry = track.points.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
  return {
    trackId: track.id,
    routeId: null,
    name: track.name,
    contentId: track.contentId,
    snapshot: { geometry, segments: [], roadbook: null },
  };
}

async function loadSourceFromRoute(database: Queryable, route: RouteSummary): Promise<TrackSource> {
  const trackIds = route.trackId ? [route.trackId] : [];
  const track = (await listTrackSummariesByIds(database, route.ownerId, trackIds)).at(0);
  requireOriginal(route);
  if (track) requireOriginal(track);
  const { geometry, segments, notes, waypoints, speedZones, accessWarnings } =
    await getRouteVersion(database, { routeId: route.id, version: route.version });
  return {
    trackId: track?.id ?? null,
    routeId: route.id,
    name: route.name,
    contentId: route.contentId,
    snapshot: { geometry, segments, roadbook: { notes, waypoints, speedZones, accessWarnings } },
  };
}

/** `id` is that of a route or a track. Throws for a copy of another share. */
export async function loadTrackSource(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<TrackSource> {
  const route = (await listRouteSummariesByIds(database, ownerId, [id])).at(0);
  if (route) return loadSourceFromRoute(database, route);
  return buildSourceFromTrack(await getTrack(database, ownerId, id));
}
