import { randomUUID } from 'node:crypto';
import { buildTrack } from '@/entities/track';
import type { Place, Track } from '@/shared/api';
import type { Change } from '@/shared/sync';

const ownerId = randomUUID();

export function buildTestTrack(name: string, id: string = randomUUID()): Track {
  const points = [30, 30.01, 30.02].map((lat) => ({ lat, lon: -5, ele: null, t: null }));
  return buildTrack({ id, ownerId, name, source: 'gpx', points });
}

export function buildTestPlace(name: string, id: string = randomUUID()): Place {
  return { id, ownerId, name, lat: 30, lon: -5, note: '', createdAt: new Date().toISOString() };
}

export function buildTrackRename({ id }: Track, name: string): Change {
  return { kind: 'rename', recordType: 'track', recordId: id, name };
}

export function buildTrackDeletion({ id }: Track): Change {
  return { kind: 'delete', recordType: 'track', recordId: id };
}
