import { sampleTrip } from '@dev/fixtures/sampleGroups';
import { listKeptRouteIds, listPackableRoutes } from './packableRoutes';

const ownRoute = { id: 'route', name: 'Own name', version: 2, outline: '', distanceM: 1000 };

function buildTrip(id: string, routeVersion: number) {
  return { ...sampleTrip, id, routeId: ownRoute.id, routeVersion };
}

it('lists the route of a joined trip', () => {
  expect(listPackableRoutes([], [buildTrip('trip', 1)])).toMatchObject([
    { id: ownRoute.id, name: sampleTrip.routeName, version: 1, tripId: 'trip' },
  ]);
});

it("prefers the own route to a trip's copy of it", () => {
  expect(listPackableRoutes([ownRoute], [buildTrip('trip', 2)])).toEqual([ownRoute]);
});

it('takes the latest version when several trips have the route', () => {
  const trips = [buildTrip('first', 1), buildTrip('second', 3), buildTrip('third', 2)];

  expect(listPackableRoutes([], trips)).toMatchObject([{ version: 3, tripId: 'second' }]);
});

it('skips a trip whose route was deleted with its account', () => {
  const trip = { ...sampleTrip, routeId: null, routeVersion: null };

  expect(listPackableRoutes([], [trip])).toEqual([]);
});

describe('listKeptRouteIds', () => {
  const tripRoute = { ...ownRoute, tripId: 'trip' };

  it('omits a deleted own route that a trip still uses', () => {
    expect(listKeptRouteIds([ownRoute], [tripRoute])).toEqual([]);
  });

  it.each([
    ['an own route', ownRoute],
    ["a trip's route", tripRoute],
  ])('keeps %s that is unchanged', (_title, route) => {
    expect(listKeptRouteIds([route], [route])).toEqual([route.id]);
  });
});
