import { randomUUID } from 'node:crypto';
import { getPositionAtDistance, measurePath } from '@dustbook/core/geometry';
import { renumberNotes } from '@dustbook/core/roadbook';
import type { Queryable } from '../../common/database/database';
import type { ConversionInput, ConversionResult } from './conversionContract';

/** Converts the track as one without road data, with a start and a finish note. */
export async function convertTrack(
  _database: Queryable,
  input: ConversionInput
): Promise<ConversionResult> {
  await input.onStep?.('writing_notes');
  const geometry = input.points.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
  const path = measurePath(geometry);
  const notes = [0, path.lengthM].map((totalDistM) => ({
    id: randomUUID(),
    totalDistM,
    turnAngleDeg: 0,
    capDeg: null,
    icons: [],
    text: totalDistM === 0 ? 'Start' : 'Finish',
    edited: false,
    dangerLevel: 0,
    position: getPositionAtDistance(path, totalDistM),
    maneuvers: [],
    tulip: null,
  }));
  return {
    geometry,
    segments: [{ fromIdx: 0, toIdx: geometry.length - 1, kind: 'offroad', surface: 'unknown' }],
    waypoints: input.waypoints,
    speedZones: input.speedZones,
    notes: renumberNotes(notes),
    accessWarnings: [],
    detachedWaypoints: [],
    detachedSpeedZones: [],
  };
}
