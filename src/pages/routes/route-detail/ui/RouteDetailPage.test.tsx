import { screen } from '@testing-library/react-native';
import { sampleRoadbookOnlyRoute, sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';
import type { Route } from '@/shared/api';

async function openRoute(route: Route) {
  const server = createMemoryServer();
  server.records.saveRecord('route', route);
  await renderApp({ server, page: { name: 'RouteDetail', params: { routeId: route.id } } });
  await screen.findByText('Waypoints');
}

it('warns that the roadbook is not a real one', async () => {
  await openRoute(sampleRoute);

  expect(screen.getByText(/Not a real rally roadbook/)).toBeOnTheScreen();
});

it('shows no off-road percentage without road data', async () => {
  await openRoute({ ...sampleRoute, offroadPct: null });

  expect(screen.queryByText('Off-road')).not.toBeOnTheScreen();
});

it('says where the route uses a private way', async () => {
  await openRoute({
    ...sampleRoute,
    accessWarnings: [{ startDistM: 4200, endDistM: 4900, restriction: 'private' }],
  });

  expect(screen.getByText(/700 m according to the map, first at 4\.2 km/)).toBeOnTheScreen();
});

it('offers writing instead of navigation for a roadbook without notes', async () => {
  await openRoute({ ...sampleRoadbookOnlyRoute, notes: [], noteCount: 0 });

  expect(screen.getByText('Write the roadbook')).toBeOnTheScreen();
  expect(screen.queryByText('Navigate')).not.toBeOnTheScreen();
});

it('names a waypoint that is no longer on the route', async () => {
  await openRoute({ ...sampleRoute, detachedItems: [{ kind: 'waypoint', label: 'Old well' }] });

  expect(screen.getByText(/waypoint “Old well”/)).toBeOnTheScreen();
});
