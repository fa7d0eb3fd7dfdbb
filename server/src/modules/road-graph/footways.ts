import type { WayAttributes } from './roadWays';

export const PEDESTRIAN_HIGHWAYS: readonly string[] = ['footway', 'pedestrian', 'steps'];

export function isFootway({ highway }: WayAttributes): boolean {
  return PEDESTRIAN_HIGHWAYS.includes(highway);
}

/** True for sidewalks, crossings, pedestrian streets and steps, and false for hiking trails. */
export function isPavedFootway(way: WayAttributes): boolean {
  return way.surface === 'paved' && isFootway(way);
}
