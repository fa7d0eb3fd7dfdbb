import type { SpeedZone } from '../route';
import { findPartitionIndex } from './binarySearch';

const KMH_PER_MPS = 3.6;

export type NavigationSpeedZone = Pick<SpeedZone, 'startDistM' | 'endDistM' | 'limitKmh'>;

export interface PreparedSpeedZone extends NavigationSpeedZone {
  /** The index among the zones, which ascend by `startDistM`. */
  index: number;
  /** The greatest `endDistM` up to this zone. It ascends even where zones overlap. */
  maxEndDistM: number;
}

/** The highest speed in km/h in each zone whose limit was exceeded, by zone index. */
export type ExceededSpeeds = Readonly<Partial<Record<number, number>>>;

export function prepareSpeedZones(zones: readonly NavigationSpeedZone[]): PreparedSpeedZone[] {
  let maxEndDistM = 0;
  return [...zones]
    .sort((first, second) => first.startDistM - second.startDistM)
    .map(({ startDistM, endDistM, limitKmh }, index) => {
      maxEndDistM = Math.max(maxEndDistM, endDistM);
      return { startDistM, endDistM, limitKmh, index, maxEndDistM };
    });
}

export function findSpeedZonesAt(
  zones: readonly PreparedSpeedZone[],
  distM: number
): PreparedSpeedZone[] {
  const currentZones: PreparedSpeedZone[] = [];
  const firstIndex = findPartitionIndex(zones, ({ maxEndDistM }) => maxEndDistM >= distM);
  for (let index = firstIndex; index < zones.length && zones[index].startDistM <= distM; index++) {
    if (zones[index].endDistM >= distM) currentZones.push(zones[index]);
  }
  return currentZones;
}

export function isOverLimit(speedMps: number, limitKmh: number): boolean {
  return convertToKmh(speedMps) > limitKmh;
}

export function recordExceededSpeeds(
  exceededSpeeds: ExceededSpeeds,
  currentZones: readonly PreparedSpeedZone[],
  speedMps: number
): ExceededSpeeds {
  let speeds = exceededSpeeds;
  for (const { index, limitKmh } of currentZones) {
    if (isOverLimit(speedMps, speeds[index] ?? limitKmh)) {
      speeds = { ...speeds, [index]: convertToKmh(speedMps) };
    }
  }
  return speeds;
}

/** Rounds to 0.1 km/h, so that floating-point error does not put the exact limit above itself. */
export function convertToKmh(speedMps: number): number {
  return Math.round(speedMps * KMH_PER_MPS * 10) / 10;
}
