const MIN_REFRESH_DELAY_MS = 60 * 1000;
const MAX_REFRESH_DELAY_MS = 24 * 60 * 60 * 1000;

/**
 * Refreshes daily, which finds refunds, and at `periodEnd`, which finds the renewal. After
 * `periodEnd` the delay doubles with each refresh, since a late payment becomes less likely.
 */
export function computeNextRefreshTime(periodEnd: string, nowMs: number): Date {
  const delayMs = Math.abs(Date.parse(periodEnd) - nowMs);
  return new Date(nowMs + Math.min(Math.max(delayMs, MIN_REFRESH_DELAY_MS), MAX_REFRESH_DELAY_MS));
}
