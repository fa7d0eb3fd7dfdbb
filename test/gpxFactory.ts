import { randomUUID } from 'node:crypto';
import { movePosition, type Position } from '@dustbook/core/geometry';
import { readGpxFile } from '@/shared/gpx';

export const ORIGIN = { lat: 31, lon: -4 };
const START_TIME_MS = Date.UTC(2026, 4, 1, 10);

/** Returns a line that runs north. */
export function buildLine({ start = ORIGIN, pointCount = 3, spacingM = 100 } = {}) {
  return Array.from({ length: pointCount }, (_, index) => movePosition(start, 0, index * spacingM));
}

/** With `intervalS`, each point has a time. */
export function formatSegment(positions: Position[] = buildLine(), intervalS?: number) {
  const points = positions.map(({ lat, lon }, index) => {
    if (intervalS === undefined) return `<trkpt lat="${lat}" lon="${lon}"/>`;
    const time = new Date(START_TIME_MS + index * intervalS * 1000).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;
  });
  return `<trkseg>${points.join('')}</trkseg>`;
}

export function formatTrack(positions?: Position[], intervalS?: number) {
  return `<trk>${formatSegment(positions, intervalS)}</trk>`;
}

export function readFile(
  content: string | Uint8Array,
  options: Partial<Parameters<typeof readGpxFile>[0]> = {}
) {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return readGpxFile({ bytes, fileName: 'ride.gpx', createId: randomUUID, ...options });
}

export async function readContent(content: string | Uint8Array) {
  const result = await readFile(content);
  if (result.status !== 'read') throw new Error(`Unexpected result: ${JSON.stringify(result)}`);
  return result.content;
}
