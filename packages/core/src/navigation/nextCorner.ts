import { findPartitionIndex } from './binarySearch';
import type { Corner } from './corners';
import type { RideState } from './rideState';

/** Keeps a corner on the screen until GPS error can no longer put the rider before it. */
const CORNER_EXIT_M = 10;

export interface UpcomingCorner {
  /** -180 to 180. A right turn is positive. */
  angleDeg: number;
  distanceM: number;
}

interface NextCorners {
  /** Its distance is from the rider along the route, and 0 inside the bend. */
  next: UpcomingCorner | null;
  /** Its distance is from the end of `next`. */
  following: UpcomingCorner | null;
}

/** `corners` is the result of `findCorners`. */
export function selectNextCorners(corners: readonly Corner[], state: RideState): NextCorners {
  const { distM } = state.progress;
  const index = findPartitionIndex(corners, ({ endDistM }) => endDistM + CORNER_EXIT_M >= distM);
  const next = corners.at(index);
  const following = corners.at(index + 1);
  return {
    next: next ? describeCorner(next, distM) : null,
    following: next && following ? describeCorner(following, next.endDistM) : null,
  };
}

function describeCorner({ angleDeg, startDistM }: Corner, fromDistM: number): UpcomingCorner {
  return { angleDeg, distanceM: Math.max(0, startDistM - fromDistM) };
}
