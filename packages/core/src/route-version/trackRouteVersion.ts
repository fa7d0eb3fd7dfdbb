import type { RoutePoint } from '../route';
import type { Steps } from '../steps';
import { buildFirstRouteVersion, type FirstRouteVersion, type Roadbook } from './firstRouteVersion';

const DRAFT_TOLERANCE_M = 2;

type SimplifyLineInSteps = (
  points: readonly RoutePoint[],
  toleranceM: number
) => Steps<RoutePoint[]>;

/**
 * Returns the first version of a route with the track `points`. The line of a draft is simplified.
 * That of an imported roadbook is not, because its notes are measured along it.
 */
export function* buildTrackRouteVersion(
  points: readonly RoutePoint[],
  roadbook: Roadbook | undefined,
  simplifyLineInSteps: SimplifyLineInSteps
): Steps<FirstRouteVersion> {
  const hasNotes = roadbook !== undefined && roadbook.notes.length > 0;
  const line = hasNotes ? points : yield* simplifyLineInSteps(points, DRAFT_TOLERANCE_M);
  return buildFirstRouteVersion(line, roadbook);
}
