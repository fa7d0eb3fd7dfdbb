import type { Motion } from './motion';
import { computeReachM } from './progressSearch';
import type { RouteProgress } from './routeProgress';

export interface DistanceRange {
  startDistM: number;
  endDistM: number;
}

/** The parts of the route that were ridden. */
export interface Coverage {
  /** Disjoint and ascending. */
  closedRanges: readonly DistanceRange[];
  /** The range that the rider is extending, and the progress at which it was last extended. */
  openRange: (DistanceRange & { lastDistM: number }) | null;
  firstOnRouteT: number | null;
  lastOnRouteT: number | null;
}

export const INITIAL_COVERAGE: Coverage = {
  closedRanges: [],
  openRange: null,
  firstOnRouteT: null,
  lastOnRouteT: null,
};

export function advanceCoverage(
  coverage: Coverage,
  { distM, tracking }: RouteProgress,
  { fix, countedM }: Motion
): Coverage {
  let { closedRanges, openRange } = coverage;
  if (tracking === null) {
    if (openRange === null) return coverage;
    return { ...coverage, closedRanges: mergeRanges(coverage), openRange: null };
  }
  if (openRange === null || Math.abs(distM - openRange.lastDistM) > computeReachM(countedM)) {
    closedRanges = mergeRanges(coverage);
    openRange = { startDistM: distM, endDistM: distM, lastDistM: distM };
  } else if (countedM > 0) {
    openRange = {
      startDistM: Math.min(openRange.startDistM, distM),
      endDistM: Math.max(openRange.endDistM, distM),
      lastDistM: distM,
    };
  }
  const firstOnRouteT = coverage.firstOnRouteT ?? fix.t;
  return { closedRanges, openRange, firstOnRouteT, lastOnRouteT: fix.t };
}

/** A part that was ridden twice counts once. */
export function measureCoveredM(coverage: Coverage): number {
  return mergeRanges(coverage).reduce((sumM, range) => sumM + range.endDistM - range.startDistM, 0);
}

function mergeRanges({ closedRanges, openRange }: Coverage): readonly DistanceRange[] {
  if (openRange === null || openRange.startDistM === openRange.endDistM) return closedRanges;
  const before = closedRanges.filter(({ endDistM }) => endDistM < openRange.startDistM);
  const after = closedRanges.filter(({ startDistM }) => startDistM > openRange.endDistM);
  const overlapping = closedRanges.slice(before.length, closedRanges.length - after.length);
  const merged = {
    startDistM: Math.min(openRange.startDistM, overlapping.at(0)?.startDistM ?? Infinity),
    endDistM: Math.max(openRange.endDistM, overlapping.at(-1)?.endDistM ?? 0),
  };
  return [...before, merged, ...after];
}
