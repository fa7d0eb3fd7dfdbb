import { MAX_FILE_SIZE_BYTES, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import { runSteps, type StepOptions, type Steps } from '../lib/steps';
import type { FileContent, SkippedCounts } from './fileContent';
import { FileError } from './fileError';
import { buildTracks, countPoints, findExceededTrackLimit, joinTracks } from './fileTracks';
import { parseGpxDocument } from './gpxDocument';
import { buildRoadbook } from './openrally/roadbook';
import { shortenName } from './values';
import { decodeXml } from './xml/decoding';

const FALLBACK_NAME = 'GPX';

interface FileReadRequest extends StepOptions {
  bytes: Uint8Array;
  fileName: string;
  /** Returns a new UUID for each note, waypoint and speed zone of a roadbook. */
  createId: () => string;
}

export type FileReadResult =
  | { status: 'read'; content: FileContent }
  | {
      status: 'failed';
      error: FileError;
      /** For `too_many_points`: the file with only the tracks that fit on their own, if any do. */
      fittingContent: FileContent | null;
    }
  | { status: 'cancelled' };

function* readContent({ bytes, fileName, createId }: FileReadRequest): Steps<FileContent> {
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new FileError(
      'file_too_large',
      `sizeBytes=${bytes.length} exceeds the maximum of ${MAX_FILE_SIZE_BYTES}`
    );
  }
  const document = yield* parseGpxDocument(yield* decodeXml(bytes));
  const isOpenRally = document.rows.length > 0;
  const documentName =
    document.name || shortenName(fileName.replace(/(\.(gpx|xml|txt|bin))+$/i, '')) || FALLBACK_NAME;
  const skipped: SkippedCounts = {
    invalidPointCount: document.invalidWaypointCount,
    outlierPointCount: 0,
    emptyTrackCount: 0,
    unusedRouteCount: 0,
    imageCount: 0,
    speedZoneCount: 0,
  };

  let tracks = yield* buildTracks(document.tracks, documentName, skipped);
  if (tracks.length > 0 || isOpenRally) skipped.unusedRouteCount = document.routes.length;
  else tracks = yield* buildTracks(document.routes, documentName, skipped);
  if (isOpenRally && tracks.length > 1) tracks = [joinTracks(tracks)];

  return {
    format: isOpenRally ? 'openrally' : 'gpx',
    name: tracks.at(0)?.name ?? documentName,
    tracks,
    waypoints: document.waypoints.map((waypoint, index) => ({
      ...waypoint,
      name: waypoint.name || shortenName(documentName, ` ${index + 1}`),
    })),
    roadbook: isOpenRally ? yield* buildRoadbook(document, tracks.at(0), createId, skipped) : null,
    skipped,
  };
}

function checkContent(content: FileContent): FileReadResult {
  const pointCount = countPoints(content.tracks.map((track) => track.points));
  if (pointCount > MAX_TRACK_POINT_COUNT) {
    const tracks = content.tracks.filter((track) => !findExceededTrackLimit(track));
    const message = `pointCount=${pointCount} exceeds the maximum of ${MAX_TRACK_POINT_COUNT}`;
    return {
      status: 'failed',
      error: new FileError('too_many_points', message),
      fittingContent: tracks.length > 0 ? { ...content, name: tracks[0].name, tracks } : null,
    };
  }
  if (pointCount === 0 && content.waypoints.length === 0 && !content.roadbook) {
    const error = new FileError('no_track', 'The file has no line with length and no waypoint');
    return { status: 'failed', error, fittingContent: null };
  }
  return { status: 'read', content };
}

/** Reads a GPX or OpenRally file without blocking the screen. A bad file never rejects the promise. */
export async function readGpxFile(request: FileReadRequest): Promise<FileReadResult> {
  try {
    return checkContent(await runSteps(readContent(request), request));
  } catch (error) {
    if (request.signal?.aborted) return { status: 'cancelled' };
    if (error instanceof FileError) return { status: 'failed', error, fittingContent: null };
    throw error;
  }
}
