import { screen, userEvent } from '@testing-library/react-native';
import { samplePlaceShare, sampleTrackShare } from '@dev/fixtures/sampleShares';
import { simulatedLocation } from '@dev/location';
import { createMemoryServer } from '@dev/memory-server';
import { MemoryServerError, type RequestHandler } from '@dev/memory-server/memoryRequest';
import { renderApp } from '@test/renderApp';
import type { ExploreItem } from '@/shared/api';
import type { LocationService } from '@/shared/platform';

/** The rider has not been asked yet, and grants the permission when asked. */
const location: LocationService = {
  ...simulatedLocation,
  getCurrentPosition: async ({ canAskPermission }) =>
    canAskPermission ? { lat: 31, lon: -4 } : null,
};

function createPage(items: ExploreItem[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

async function openExplore(handleSearch: RequestHandler, server = createMemoryServer()) {
  server.handlers['GET /explore'] = handleSearch;
  await renderApp({ server, services: { location } });
  await userEvent.press(await screen.findByRole('tab', { name: 'Explore' }));
  return server;
}

it('searches by text without the location permission', async () => {
  await openExplore(({ query }) => createPage(query.q === 'mine' ? [sampleTrackShare] : []));

  await userEvent.paste(await screen.findByLabelText('Search tracks and places'), 'mine');

  expect(await screen.findByText(sampleTrackShare.name)).toBeOnTheScreen();
});

it('sends the position after the rider grants the permission', async () => {
  await openExplore(({ query }) =>
    createPage([query.lat === '31' ? samplePlaceShare : sampleTrackShare])
  );

  await userEvent.press(await screen.findByText(/^Use your location/));

  expect(await screen.findByText(samplePlaceShare.name)).toBeOnTheScreen();
});

it('requests group shares for the My groups filter', async () => {
  await openExplore(({ query }) =>
    createPage(query.scope === 'my_groups' ? [samplePlaceShare] : [])
  );

  await userEvent.press(await screen.findByText('My groups'));

  expect(await screen.findByText(samplePlaceShare.name)).toBeOnTheScreen();
});

it('shows Full after another rider took the last slot', async () => {
  const share = { ...sampleTrackShare, capacity: 2, ridersCount: 1 };
  const server = await openExplore(() => createPage([share]));
  server.handlers['POST /shares/:id/join'] = () => {
    share.ridersCount = 2;
    throw new MemoryServerError(409, 'share_full');
  };

  await userEvent.press(await screen.findByText('Use track'));

  expect(await screen.findByText('Full')).toBeOnTheScreen();
});

it('shows the offline state without a connection', async () => {
  const server = createMemoryServer();
  server.isOnline = false;

  await openExplore(() => createPage([]), server);

  expect(await screen.findByText('Explore needs a connection')).toBeOnTheScreen();
});
