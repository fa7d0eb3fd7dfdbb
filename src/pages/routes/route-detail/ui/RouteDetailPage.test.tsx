import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { sampleDraftRoute, sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';
import type { Route } from '@/shared/api';

async function openRoute(route: Route) {
  const server = createMemoryServer();
  server.records.saveRecord('route', route);
  await renderApp({ server, page: { name: 'RouteDetail', params: { routeId: route.id } } });
  await screen.findByRole('heading', { name: route.name });
  return server;
}

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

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

it('names a waypoint that is no longer on the route', async () => {
  await openRoute({ ...sampleRoute, detachedItems: [{ kind: 'waypoint', label: 'Old well' }] });

  expect(screen.getByText(/waypoint “Old well”/)).toBeOnTheScreen();
});

it('converts a draft', async () => {
  await openRoute(sampleDraftRoute);

  await pressButton('Convert');

  expect(await screen.findByText('Your roadbook is ready')).toBeOnTheScreen();
});

it('says that Convert waits while offline', async () => {
  const server = await openRoute(sampleDraftRoute);
  server.isOnline = false;

  await pressButton('Convert');

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

it('sends a new name to the server', async () => {
  const server = await openRoute(sampleRoute);
  await pressButton('More');
  await pressButton('Rename');

  await userEvent.paste(await screen.findByLabelText('Name'), 'Dune loop');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.records.getRecord('route', sampleRoute.id).name).toBe('Dune loop')
  );
});

it('deletes the route after a confirmation', async () => {
  await openRoute(sampleRoute);
  await pressButton('Delete');

  const dialog = await screen.findByLabelText(`Delete “${sampleRoute.name}”?`);
  await userEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No routes yet – import or draw one')).toBeOnTheScreen();
});
