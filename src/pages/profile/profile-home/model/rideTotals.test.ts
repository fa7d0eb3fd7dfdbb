import { computeRideTotals } from './rideTotals';

const ride = { distanceM: 18_000, durationS: 3600, score: 71, routeName: 'High pass' };

it('adds up distance and duration', () => {
  const totals = computeRideTotals([ride, { ...ride, distanceM: 2500, durationS: 400 }]);

  expect(totals).toMatchObject({ rideCount: 2, distanceM: 20_500, durationS: 4000 });
});

it('takes the best score from rides along a route only', () => {
  const recording = { ...ride, score: 100, routeName: null };

  expect(computeRideTotals([ride, { ...ride, score: 40 }, recording]).bestScore).toBe(71);
});

it('has no best score without rides', () => {
  expect(computeRideTotals([]).bestScore).toBeNull();
});
