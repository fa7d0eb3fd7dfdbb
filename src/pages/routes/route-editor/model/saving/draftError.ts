import { MAX_ROUTE_LENGTH_M, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import { isRouting, measureLegsM, type Draft } from '../draft/draft';
import { findZoneError } from '../draft/planEdits';

type DraftError = 'too_long' | 'too_many_points' | 'invalid_zone';

/** Returns why `draft` cannot be saved. A draft with pending legs has no final line to check. */
export function findDraftError(draft: Draft): DraftError | null {
  if (isRouting(draft)) return null;
  const { legs, speedZones } = draft;
  if (measureLegsM(legs) > MAX_ROUTE_LENGTH_M) return 'too_long';
  const pointCount = legs.reduce((count, { line }) => count + line.positions.length - 1, 1);
  if (pointCount > MAX_TRACK_POINT_COUNT) return 'too_many_points';
  return speedZones.some((zone) => findZoneError(zone, speedZones)) ? 'invalid_zone' : null;
}
