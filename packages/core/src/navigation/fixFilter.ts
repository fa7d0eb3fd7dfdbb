import { measureDistanceM } from '../geometry';
import { measureDurationS, type Fix } from './fix';

const MAX_ACCURACY_M = 25;
const MAX_SPEED_MPS = 70;
const RELOCATION_JUMP_COUNT = 3;
const STALE_FIRST_FIX_AGE_S = 30;

export interface FixFilterState {
  lastFix: Fix | null;
  acceptedCount: number;
  /** Consecutive fixes that are too far from `lastFix` but consistent with each other. */
  jumps: readonly Fix[];
}

interface FixFilterResult {
  filter: FixFilterState;
  /** Empty for a rejected fix. A relocation also releases the jumps that led to it. */
  acceptedFixes: readonly Fix[];
  /** True when the position before `acceptedFixes` was wrong, so the way from it was not ridden. */
  isRelocation: boolean;
}

export const INITIAL_FIX_FILTER: FixFilterState = { lastFix: null, acceptedCount: 0, jumps: [] };

export function filterFix(filter: FixFilterState, fix: Fix): FixFilterResult {
  const { lastFix } = filter;
  if (!isAccurate(fix)) return rejectFix(filter);
  if (lastFix === null) return acceptFixes(filter, [fix], { isRelocation: false });
  if (fix.t <= lastFix.t) return rejectFix(filter);
  if (!isSpeedPlausible(lastFix, fix)) return filterJump(filter, fix);
  const isRelocation = filter.acceptedCount === 1 && isFirstFixStale(lastFix, filter.jumps, fix);
  return acceptFixes(filter, [fix], { isRelocation });
}

function filterJump(filter: FixFilterState, fix: Fix): FixFilterResult {
  const lastJump = filter.jumps.at(-1);
  if (lastJump && fix.t <= lastJump.t) return rejectFix(filter);
  const jumps = lastJump && isSpeedPlausible(lastJump, fix) ? [...filter.jumps, fix] : [fix];
  return jumps.length < RELOCATION_JUMP_COUNT
    ? rejectFix({ ...filter, jumps })
    : acceptFixes(filter, jumps, { isRelocation: true });
}

/**
 * A receiver often starts with a cached position. It passes the speed test when it is old, or when
 * it is so near that the implied speed falls under the limit before the third jump.
 */
function isFirstFixStale(firstFix: Fix, jumps: readonly Fix[], fix: Fix): boolean {
  if (measureDurationS(firstFix.t, fix.t) >= STALE_FIRST_FIX_AGE_S) return true;
  return jumps.some((jump) => measureDistanceM(jump, fix) < measureDistanceM(firstFix, fix));
}

function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isSpeedPlausible(from: Fix, to: Fix): boolean {
  return measureDistanceM(from, to) <= MAX_SPEED_MPS * measureDurationS(from.t, to.t);
}

function rejectFix(filter: FixFilterState): FixFilterResult {
  return { filter, acceptedFixes: [], isRelocation: false };
}

function acceptFixes(
  filter: FixFilterState,
  acceptedFixes: readonly Fix[],
  { isRelocation }: { isRelocation: boolean }
): FixFilterResult {
  const lastFix = acceptedFixes[acceptedFixes.length - 1];
  const acceptedCount = filter.acceptedCount + acceptedFixes.length;
  return { filter: { lastFix, acceptedCount, jumps: [] }, acceptedFixes, isRelocation };
}
