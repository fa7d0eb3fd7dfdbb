import { movePosition } from '../geometry';
import type { Surface } from './route';
import { computeClimbM, computeRouteStatistics } from './routeStatistics';

/** Returns a route with 1 km of each surface. */
function buildRoute(surfaces: Surface[]) {
  const geometry = Array.from({ length: surfaces.length + 1 }, (_, index) => ({
    ...movePosition({ lat: 30, lon: -5 }, 0, index * 1000),
    ele: null,
  }));
  const segments = surfaces.map((surface, index) => ({
    fromIdx: index,
    toIdx: index + 1,
    kind: 'offroad' as const,
    surface,
  }));
  return { geometry, segments, notes: [] };
}

it('leaves the unknown surface out of the off-road percentage', () => {
  expect(computeRouteStatistics(buildRoute(['paved', 'track', 'unknown'])).offroadPct).toBeCloseTo(
    50
  );
});

it('has no off-road percentage without road data', () => {
  expect(computeRouteStatistics(buildRoute(['unknown'])).offroadPct).toBeNull();
});

it('takes the distance of a roadbook-only route from its last note', () => {
  const statistics = computeRouteStatistics({
    geometry: [],
    segments: [],
    notes: [{ totalDistM: 1200 }],
  });

  expect(statistics.distanceM).toBe(1200);
});

it('adds only the ascents to the climb', () => {
  expect(computeClimbM([100, 150, 120, 200].map((ele) => ({ ele })))).toBe(130);
});

it('ignores elevation noise', () => {
  expect(computeClimbM([100, 103, 99, 102, 100].map((ele) => ({ ele })))).toBe(0);
});
