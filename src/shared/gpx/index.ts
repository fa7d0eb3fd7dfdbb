export type { FileErrorCause, FileErrorCode } from './fileError';
export type { FileContent, FileRoadbook, FileTrack, FileWaypoint } from './fileContent';
export { findExceededTrackLimit, joinTracks } from './fileTracks';
export { selectWaypointsOnLine } from './lineWaypoints';
export { readGpxFile, type FileReadResult } from './readGpxFile';
