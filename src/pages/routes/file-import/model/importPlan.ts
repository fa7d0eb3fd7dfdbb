import { MAX_IMPORTED_PLACE_COUNT, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import {
  findExceededTrackLimit,
  joinTracks,
  type FileContent,
  type FileTrack,
  type FileWaypoint,
} from '@/shared/gpx';

/** The rider's choices in the preview. */
export interface ImportSelection {
  /** Indexes of tracks, or of waypoints in a waypoints-only file, in the order of picking. */
  indexes: number[];
  isJoined: boolean;
  addsRouteWaypoints: boolean;
  savesPlaces: boolean;
}

/** What saving a selection creates. */
export interface ImportPlan {
  /** Each becomes a track and a route. */
  tracks: FileTrack[];
  /** Each route takes those on its line. */
  routeWaypoints: FileWaypoint[];
  places: FileWaypoint[];
  pointCount: number;
  distanceM: number;
  /** The length of the straight lines between joined tracks. */
  gapM: number;
  /** The error code that prevents saving. */
  exceededLimit: 'too_many_points' | 'route_too_long' | 'too_many_places' | null;
}

export function isWaypointsOnly({ tracks, roadbook }: FileContent): boolean {
  return tracks.length === 0 && roadbook === null;
}

export function createInitialSelection(content: FileContent): ImportSelection {
  return {
    indexes: isWaypointsOnly(content)
      ? [...content.waypoints.keys()].slice(0, MAX_IMPORTED_PLACE_COUNT)
      : [...content.tracks.keys()].slice(0, 1),
    isJoined: true,
    addsRouteWaypoints: true,
    savesPlaces: false,
  };
}

function sumDistancesM(tracks: FileTrack[]): number {
  return tracks.reduce((sumM, track) => sumM + track.distanceM, 0);
}

function selectPlaces(content: FileContent, selection: ImportSelection): FileWaypoint[] {
  if (isWaypointsOnly(content)) return selection.indexes.map((index) => content.waypoints[index]);
  return selection.savesPlaces ? content.waypoints : [];
}

function findExceededLimit(
  tracks: FileTrack[],
  pointCount: number,
  placeCount: number
): ImportPlan['exceededLimit'] {
  if (pointCount > MAX_TRACK_POINT_COUNT) return 'too_many_points';
  if (placeCount > MAX_IMPORTED_PLACE_COUNT) return 'too_many_places';
  return tracks.map(findExceededTrackLimit).find(Boolean) ?? null;
}

export function planImport(content: FileContent, selection: ImportSelection): ImportPlan {
  const pickedTracks = isWaypointsOnly(content)
    ? []
    : selection.indexes.map((index) => content.tracks[index]);
  const tracks =
    selection.isJoined && pickedTracks.length > 1 ? [joinTracks(pickedTracks)] : pickedTracks;
  const places = selectPlaces(content, selection);
  const pointCount = tracks.reduce((count, track) => count + track.points.length, 0);
  return {
    tracks,
    routeWaypoints: selection.addsRouteWaypoints ? content.waypoints : [],
    places,
    pointCount,
    distanceM: sumDistancesM(tracks),
    gapM: sumDistancesM(tracks) - sumDistancesM(pickedTracks),
    exceededLimit: findExceededLimit(tracks, pointCount, places.length),
  };
}

/** True when the import creates exactly one route, which the rider names. */
export function isSingleRoute(content: FileContent, plan: ImportPlan): boolean {
  return content.roadbook !== null || plan.tracks.length === 1;
}
