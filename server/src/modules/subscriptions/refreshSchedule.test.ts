import { expect, it } from 'vitest';
import { computeNextRefreshTime } from './refreshSchedule';

const NOW_MS = Date.parse('2027-03-01T12:00Z');

it.each([
  ['a day later during the period', '2027-09-01T00:00Z', '2027-03-02T12:00Z'],
  ['at the end of the period on its last day', '2027-03-01T15:00Z', '2027-03-01T15:00Z'],
  ['a minute later when the period has just ended', '2027-03-01T12:00Z', '2027-03-01T12:01Z'],
  ['after the time that has passed since the end', '2027-03-01T10:00Z', '2027-03-01T14:00Z'],
  ['a day later long after the end', '2027-02-01T00:00Z', '2027-03-02T12:00Z'],
])('refreshes %s', (_description, periodEnd, expectedTime) => {
  expect(computeNextRefreshTime(periodEnd, NOW_MS)).toEqual(new Date(expectedTime));
});
