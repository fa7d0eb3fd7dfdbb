export type { FileErrorCause } from './fileError';
export type {
  FileContent,
  FileRoadbook,
  FileTrack,
  FileWaypoint,
  SkippedCounts,
} from './fileContent';
export { findExceededTrackLimit, joinTracks } from './fileTracks';
export { MAX_OFFSET_M } from './linePasses';
export { selectWaypointsOnLine } from './lineWaypoints';
export { readGpxFile } from './readGpxFile';
