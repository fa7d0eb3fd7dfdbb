import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';
import {
  sampleGroup,
  sampleMemberId,
  sampleOrganiserId,
  sampleResults,
  sampleTrip,
  sampleUnrankedResults,
} from '@dev/fixtures/sampleGroups';
import {
  sampleDraftRoute,
  sampleRoadbookOnlyRoute,
  sampleRoute,
} from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { MemoryServerError, type RequestHandlers } from '@dev/memory-server/memoryRequest';
import { renderApp } from '@test/renderApp';
import type { Route, TripResults } from '@/shared/api';

function createServer(userId: string, handlers: RequestHandlers) {
  const server = createMemoryServer({ id: userId });
  Object.assign(server.handlers, handlers);
  return server;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('results', () => {
  function renderResults(getResults: () => TripResults) {
    return renderApp({
      server: createServer(sampleMemberId, { 'GET /trips/:id/results': getResults }),
      page: { name: 'TripResults', params: { tripId: sampleTrip.id } },
    });
  }

  it('shows the figures without ranks when competition is off', async () => {
    await renderResults(() => sampleUnrankedResults);

    expect(
      await screen.findByLabelText('You, 71 points, 7/8 · 410 m off track · 1:04')
    ).toBeOnTheScreen();
  });

  it('refetches until a ride has its score', async () => {
    const scoringRider = { ...sampleResults.riders[4], isScoring: true };
    const getResults = jest.fn((): TripResults => ({ ...sampleResults, riders: [scoringRider] }));
    await renderResults(getResults);
    await screen.findByText('Scoring the ride…');

    getResults.mockReturnValue(sampleResults);

    expect(await screen.findByLabelText(/^Rank 3, You, 71 points/)).toBeOnTheScreen();
  });

  it('hides loaded results once the server refuses them', async () => {
    const scoringRider = { ...sampleResults.riders[4], isScoring: true };
    const getResults = jest.fn((): TripResults => ({ ...sampleResults, riders: [scoringRider] }));
    await renderResults(getResults);
    await screen.findByText(sampleTrip.name);

    getResults.mockImplementation(() => {
      throw new MemoryServerError(404, 'not_found');
    });

    await screen.findByText('No longer here');
    expect(screen.queryByText(sampleTrip.name)).toBeNull();
  });

  it('shares the results as text, with the name of the viewer', async () => {
    const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderResults(() => sampleResults);

    await pressButton('Share results');

    expect(shareText).toHaveBeenCalledWith({
      message: expect.stringContaining('3. Yara: 71 points (7/8 · 410 m off track · 1:04)'),
    });
  });
});

describe('trip form', () => {
  async function openRoutePicker(route: Route) {
    const createTrip = jest.fn(() => sampleTrip);
    const server = createServer(sampleOrganiserId, { 'POST /trips': createTrip });
    server.records.saveRecord('route', route);
    await renderApp({ server, page: { name: 'NewTrip', params: { groupId: sampleGroup.id } } });
    await pressButton('Choose a route');
    return createTrip;
  }

  it.each([
    ['a draft', sampleDraftRoute],
    ['a copy from a share', { ...sampleRoute, sourceShareId: randomUUID() }],
  ])('disables %s in the route picker', async (_description, route) => {
    await openRoutePicker(route);

    expect(await screen.findByRole('radio', { name: route.name })).toBeDisabled();
  });

  it('turns scoreWaypoints off for a route without waypoints', async () => {
    const createTrip = await openRoutePicker(sampleRoadbookOnlyRoute);
    await userEvent.press(await screen.findByRole('radio'));

    await pressButton('Create trip');

    const competition = { enabled: true, scoreWaypoints: false };
    await waitFor(() =>
      expect(createTrip.mock.lastCall).toMatchObject([{ body: { competition } }])
    );
  });

  it('asks before it discards a typed name', async () => {
    await renderApp({ page: { name: 'NewTrip', params: { groupId: sampleGroup.id } } });
    await userEvent.type(await screen.findByLabelText('Name'), 'Cup');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
