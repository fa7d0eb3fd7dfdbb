import { measurePathLengthM } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M } from '@dustbook/core/limits';
import { randomUUID } from 'expo-crypto';
import type { Track } from '@/shared/api';
import { encodeOutline } from '@/shared/lib/lines';

type TrackFields = Pick<Track, 'ownerId' | 'name' | 'source' | 'points'> &
  Partial<Pick<Track, 'id' | 'legs' | 'sourceShareId' | 'createdAt'>>;

class TrackTooLongError extends Error {
  readonly code = 'route_too_long';
}

/** Returns a track with a new content id. It throws for a track that the server would refuse as too long. */
export function buildTrack({
  id = randomUUID(),
  legs = null,
  sourceShareId = null,
  createdAt = new Date().toISOString(),
  ...fields
}: TrackFields): Track {
  const distanceM = measurePathLengthM(fields.points);
  if (distanceM > MAX_ROUTE_LENGTH_M)
    throw new TrackTooLongError(`distanceM=${distanceM} exceeds ${MAX_ROUTE_LENGTH_M}`);
  return {
    ...fields,
    id,
    legs,
    sourceShareId,
    createdAt,
    contentId: randomUUID(),
    pointCount: fields.points.length,
    distanceM,
    outline: encodeOutline(fields.points),
  };
}
