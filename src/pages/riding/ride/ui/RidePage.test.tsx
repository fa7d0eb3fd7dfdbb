import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { sampleRoadbookOnlyRoute, sampleRoute } from '@dev/fixtures/sampleRecords';
import { createSampleFixes } from '@dev/fixtures/sampleRides';
import { createMemoryServer } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';
import { createRideServices, simulateProcessExit } from '@test/rideServices';
import { endRide, recordFixes } from '@/entities/ride';
import { RoadbookRowView } from '@/entities/roadbook';
import type { Route } from '@/shared/api';
import type { MapViewProps } from '@/shared/map';

// The spy is not memoised, so it counts every render of the list of notes.
jest.mock('@/entities/roadbook', () => {
  const roadbook = jest.requireActual('@/entities/roadbook');
  return { ...roadbook, RoadbookRowView: jest.fn(roadbook.RoadbookRowView.type) };
});

const MapComponent = jest.fn((_props: MapViewProps) => null);
let services: ReturnType<typeof createRideServices>;
let startT: number;

async function openRide(route: Route | null = sampleRoute, server = createMemoryServer()) {
  if (route) server.records.saveRecord('route', route);
  await renderApp({
    server,
    services: { ...services, MapComponent },
    page: { name: 'Ride', params: { routeId: route?.id } },
  });
  return server;
}

async function startRiding(...options: Parameters<typeof openRide>) {
  const server = await openRide(...options);
  await screen.findByLabelText('Ride menu');
  return server;
}

const rideSection = (fromM: number, toM: number, offsetM = 0) =>
  recordFixes(createSampleFixes({ fromM, toM, offsetM, startT }));

async function pressButtons(...labels: (string | RegExp)[]) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
}

function pressRemoteKey(key: string) {
  services.rideDevice.RemoteKeyListener.mock.lastCall?.[0].onKeyPress({ key, isRepeat: false });
}

beforeEach(() => {
  services = createRideServices();
  startT = Date.now();
});

afterEach(endRide);

describe('start', () => {
  it('warns that the roadbook is not a real one', async () => {
    await startRiding();

    expect(screen.getByText(/Not a real rally roadbook/)).toBeOnTheScreen();
  });

  it('offers the settings instead of starting without the permission', async () => {
    services.location.getAccess.mockResolvedValue('denied');
    await openRide();

    await pressButtons('Open settings');

    await waitFor(() => expect(services.location.openSettings.mock.lastCall?.[0]).toBe('denied'));
    expect(services.location.startUpdates).not.toHaveBeenCalled();
  });

  it('asks for the background permission after the updates have started', async () => {
    services.location.canRequestBackgroundAccess.mockResolvedValue(true);
    await openRide();

    await pressButtons('Continue');

    expect(services.location.startUpdates).toHaveBeenCalled();
    await waitFor(() => expect(services.location.requestBackgroundAccess).toHaveBeenCalled());
  });
});

it('keeps recording while the error boundary shows its fallback', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await startRiding();
  services.location.stopUpdates.mockClear();
  services.rideDevice.ScreenWakeLock.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await pressButtons('Ride menu');
  await screen.findByText('This screen stopped working');
  consoleError.mockRestore();

  await rideSection(0, 500);
  services.rideDevice.ScreenWakeLock.mockReturnValue(null);
  await pressButtons('Continue');

  expect(await screen.findByLabelText('Total km: 0.50')).toBeOnTheScreen();
  expect(services.location.stopUpdates).not.toHaveBeenCalled();
});

describe('roadbook mode', () => {
  it('renders no note row for a fix', async () => {
    await startRiding();
    await rideSection(0, 500);
    await screen.findByLabelText('Total km: 0.50');
    jest.mocked(RoadbookRowView).mockClear();

    await rideSection(510, 510);

    await screen.findByLabelText('Total km: 0.51');
    expect(RoadbookRowView).not.toHaveBeenCalled();
  });

  it('sets the total to a note that was selected by hand', async () => {
    await startRiding();

    await pressButtons(/^Note 1,/, 'Next note', 'Set total to 2.40');

    expect(await screen.findByLabelText('Total km: 2.40')).toBeOnTheScreen();
  });

  it('repeats a correction while its button is held', async () => {
    await startRiding();

    fireEvent(screen.getByLabelText(/^\+10/), 'longPress');

    expect(await screen.findByLabelText(/^Partial: 0\.(0[3-9]|[1-9])/)).toBeOnTheScreen();
  });

  it('corrects the total on a roadbook-only route', async () => {
    await startRiding(sampleRoadbookOnlyRoute);

    await pressButtons(/^\+10/);

    expect(await screen.findByLabelText('Total km: 0.01')).toBeOnTheScreen();
  });

  it('counts in miles for a rider who uses them', async () => {
    await startRiding(sampleRoute, createMemoryServer({ units: 'mi' }));

    await rideSection(0, 1610);

    expect(await screen.findByLabelText('Total mi: 1.00')).toBeOnTheScreen();
  });

  it('accepts the remote but no touch under touch lock', async () => {
    await startRiding();

    await pressButtons('Lock the screen', /^Total km/);
    pressRemoteKey('ArrowRight');

    expect(await screen.findByLabelText('Partial: 0.01')).toBeOnTheScreen();
  });

  it('shows a full disk', async () => {
    await startRiding();
    jest.spyOn(services.fileStore, 'appendText').mockRejectedValue(new Error('ENOSPC'));

    await rideSection(0, 100);

    expect(await screen.findByText('Not saving')).toBeOnTheScreen();
  });
});

describe('off-road mode', () => {
  it('moves the map for a fix without passing new lines', async () => {
    await startRiding();
    await rideSection(0, 500);
    await pressButtons('Ride menu', 'Off-road mode');
    await waitFor(() => expect(MapComponent.mock.lastCall?.[0].lines).not.toEqual([]));
    const previousProps = MapComponent.mock.lastCall?.[0];

    await rideSection(510, 510);

    await waitFor(() =>
      expect(MapComponent.mock.lastCall?.[0].camera).not.toEqual(previousProps?.camera)
    );
    expect(MapComponent.mock.lastCall?.[0].lines).toBe(previousProps?.lines);
  });

  it('points back to the route when off track', async () => {
    await startRiding();
    await pressButtons('Ride menu', 'Off-road mode');

    await rideSection(500, 700, 80);

    expect(await screen.findByLabelText(/^Arrow, [89]\d° to the left/)).toBeOnTheScreen();
  });
});

describe('end', () => {
  it("asks before Android's back button ends the ride", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await startRiding();

    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(await screen.findByText('End this ride?')).toBeOnTheScreen();
  });

  it('saves an interrupted ride after a restart', async () => {
    const server = await startRiding();
    await rideSection(0, 500);
    screen.unmount();
    simulateProcessExit();
    await renderApp({ server, services });

    await pressButtons('Save', 'Save ride');

    await waitFor(() =>
      expect(server.records.listRecords('ride')).toMatchObject([
        { routeName: sampleRoute.name, durationS: 50 },
      ])
    );
  });

  it('opens a saved ride from the list', async () => {
    await startRiding();
    await rideSection(4200, 4400);
    await pressButtons('Ride menu', 'End ride', 'End ride', 'Save ride');

    fireEvent.press(await screen.findByRole('tab', { name: 'Rides' }));
    await screen.findByText('Record a ride');
    fireEvent.press(await screen.findByText(sampleRoute.name));

    expect(await screen.findByText('Waypoints · 1 of 8')).toBeOnTheScreen();
  });

  it('saves a recording as a ride and a track', async () => {
    const server = await startRiding(null);
    await rideSection(0, 500);

    await pressButtons('Ride menu', 'End ride', 'End ride', 'Save ride');

    await waitFor(() =>
      expect(server.records.listRecords('track')).toMatchObject([{ source: 'recorded' }])
    );
    expect(server.records.listRecords('ride')).toMatchObject([{ routeId: null }]);
  });

  it('keeps the ride when saving fails', async () => {
    await startRiding();
    await rideSection(0, 500);
    jest.spyOn(services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButtons('Ride menu', 'End ride', 'End ride', 'Save ride');
    await screen.findByText(/Could not save on this phone/);

    await pressButtons('Back', 'Resume');

    expect(await screen.findByLabelText('Total km: 0.50')).toBeOnTheScreen();
  });
});
