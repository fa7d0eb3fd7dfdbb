import type { TrackPoint } from '@dustbook/core/track';
import type { TrackInput } from '../../src/modules/tracks/schemas';
import { computeElevationM } from './landscape';
import { listPointsBetween, parseStops } from './roadNetwork';
import { addOffset, measureDistanceKm, sampleNoise, toPosition, type GridPoint } from './shapes';

export interface DemoItinerary {
  name: string;
  /** The input of `parseStops`. Between two stops that no way joins, the ride is off-piste. */
  stops: string;
}

const START_TIME_MS = Date.parse('2026-03-14T08:30:00Z');
const MEAN_SPEED_KMH = 42;
const GPS_NOISE_KM = 0.002;

export const DEMO_ITINERARIES = {
  duneCrossing: {
    name: 'Erg Tiniri crossing',
    stops:
      'eastTurn tassilt tiniri camp 14.2,1.9 15.3,2.3 16.2,1.4 17.4,1.7 duneExit saltPan oumjal',
  },
  oldMineRoad: {
    name: 'Old mine road',
    stops:
      'westTurn roundaboutWest roundaboutSouth roundaboutEast roundaboutNorth foothill pass mine gorge ruin tassilt',
  },
  palmGroves: {
    name: 'Palm groves of Tamrout',
    stops:
      'lakeTurn amezrif ighrem palmGrove aitNour bridgeSouth bridgeNorth roundaboutSouth roundaboutEast eastTurn',
  },
  ridgePiste: {
    name: 'Adrar Azgar ridge',
    stops: 'amezrif lakeTurn plateau saddle quarry foothill',
  },
  mesaTrail: {
    name: 'Gara Kahla trail',
    stops: 'aitNour crossroads well mesa canyon southTurn fossilBed',
  },
  caravanPiste: {
    name: 'Caravan piste',
    stops: 'westTurn amezrif spring quarry foothill acacia ruin cairn oumjal tassilt',
  },
} satisfies Record<string, DemoItinerary>;

/** Returns a recording with a point about every 25 m, with elevation, time and GPS noise. */
export function buildDemoTrack({ name, stops }: DemoItinerary): TrackInput {
  const line = parseStops(stops).flatMap((stop, index, allStops) =>
    index === 0 ? [stop] : listPointsBetween(allStops[index - 1], stop).slice(1)
  );
  let elapsedS = 0;
  const points = line.map((point, index): TrackPoint => {
    const speedKmh = MEAN_SPEED_KMH * (1 + 0.3 * sampleNoise(1, index / 40, 1));
    elapsedS += (3600 * measureDistanceKm(line[index - 1] ?? point, point)) / speedKmh;
    const noise: GridPoint = [
      GPS_NOISE_KM * sampleNoise(2, index / 5, 1),
      GPS_NOISE_KM * sampleNoise(3, index / 5, 1),
    ];
    return {
      ...toPosition(addOffset(point, noise)),
      ele: Number(computeElevationM(point).toFixed(1)),
      t: START_TIME_MS + Math.round(elapsedS * 1000),
    };
  });
  return { name, source: 'gpx', points };
}
