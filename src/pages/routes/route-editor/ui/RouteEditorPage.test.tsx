import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { convertToMeters, createPosition, createTrack } from '@test/draftFactory';
import { renderApp } from '@test/renderApp';
import { convertToLatLng } from '@/app/phone/map/coordinates';
import { GoogleMap } from '@/app/phone/map/GoogleMap';
import { buildRoute } from '@/entities/route';
import { LegRouteInput, type LegRoute, type Route } from '@/shared/api';
import { getUserPath } from '@/shared/storage';
import { createInitialDraft } from '../model/draft/initialDraft';
import { reverseDraft } from '../model/draft/lineEdits';
import { DraftFiles } from '../model/storage/draftFiles';

jest.mock('react-native-maps', () => jest.requireActual('@test/reactNativeMapsMock'));

/** Three legs of 1 km each, running east. */
const track = createTrack(301, {
  source: 'drawn',
  legs: [100, 200, 300].map((toIdx) => ({ toIdx, mode: 'dirt' })),
});
const draftRoute = buildRoute({ ownerId: track.ownerId, name: 'Palm grove', track });

/** Opens the editor on the production map. The server routes every leg along the direct line. */
async function openEditor(route?: Route, fileStore = createMemoryFileStore()) {
  const server = createMemoryServer({ id: track.ownerId });
  const legRequests: LegRouteInput[] = [];
  server.handlers['POST /legs/route'] = ({ body }): LegRoute => {
    const request = LegRouteInput.parse(body);
    legRequests.push(request);
    return { points: [request.from, request.to], fallbackReason: null };
  };
  if (route) {
    server.records.saveRecord('track', track);
    server.records.saveRecord('route', route);
  }
  await renderApp({
    server,
    page: { name: 'RouteEditor', params: { routeId: route?.id } },
    services: { MapComponent: GoogleMap, fileStore },
  });
  fireEvent(await screen.findByTestId('google-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  return { server, legRequests };
}

const createMapEvent = (x: number, y: number) => ({
  nativeEvent: { coordinate: convertToLatLng(createPosition(x, y)) },
});
const pressMap = (x: number, y: number = 0) =>
  fireEvent.press(screen.getByTestId('native-map'), createMapEvent(x, y));
const dragMarker = (label: string, x: number, y: number = 0) =>
  fireEvent(screen.getByLabelText(label), 'dragEnd', createMapEvent(x, y));
const pressLabel = async (label: string) => fireEvent.press(await screen.findByLabelText(label));
const pressText = (text: string) => fireEvent.press(screen.getByText(text));
const getDistance = () => screen.getByLabelText(/^Route length/);

it('adds a point with each tap', async () => {
  await openEditor();

  pressMap(0);
  pressMap(1000);
  pressMap(1000, 1500);

  await waitFor(() => expect(getDistance()).toHaveTextContent('2.5 km'));
});

it('reroutes only the two legs at a dragged point', async () => {
  const { legRequests } = await openEditor(draftRoute);

  dragMarker('Point 1', 1000, 500);

  await waitFor(() =>
    expect(legRequests.map(({ to }) => convertToMeters(to).join())).toEqual(['1000,500', '2000,0'])
  );
});

it('moves a selected point to the next tap', async () => {
  await openEditor(draftRoute);
  await pressLabel('Finish');
  await pressLabel('Move');

  pressMap(4200);

  await waitFor(() => expect(getDistance()).toHaveTextContent('4.2 km'));
});

it('inserts a point where the line is tapped', async () => {
  await openEditor(draftRoute);
  pressMap(1400, 20);

  await pressLabel('Insert');

  expect(screen.getByText('Point 2 · 1.4 km')).toBeOnTheScreen();
});

it('undoes a trim in one step', async () => {
  await openEditor(draftRoute);
  pressMap(1400);
  await pressLabel('End here');
  expect(getDistance()).toHaveTextContent('1.4 km');

  await pressLabel('Undo');

  expect(getDistance()).toHaveTextContent('3.0 km');
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

it('routes the selected leg in the chosen mode', async () => {
  const { legRequests } = await openEditor(draftRoute);
  pressMap(2500);

  pressText('Shortest');

  await waitFor(() =>
    expect(legRequests).toEqual([
      { from: createPosition(2000), to: createPosition(3000), mode: 'shortest' },
    ])
  );
});

it('says why a leg is straight while offline', async () => {
  const { server } = await openEditor(draftRoute);
  server.isOnline = false;

  pressMap(3000, 1000);

  expect(await screen.findByText(/3 → finish is straight: there is no connection/)).toBeVisible();
});

it('refuses a speed zone that overlaps another', async () => {
  await openEditor(draftRoute);
  pressText('Speed zones');
  pressMap(500);
  pressMap(1500);
  await pressLabel('Add');
  await screen.findByText('0.50 to 1.50 km');

  pressMap(1200);
  pressMap(2500);

  expect(screen.getByText(/Speed zones can’t overlap/)).toBeOnTheScreen();
});

it('saves a waypoint at the tapped distance', async () => {
  const { server } = await openEditor(draftRoute);
  pressText('Waypoints');
  pressMap(700, 60);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Old well');
  await pressLabel('Add');
  await screen.findByText('Old well');

  await pressLabel('Save route');

  await waitFor(() =>
    expect(server.records.getRecord('route', draftRoute.id).plan.waypoints).toMatchObject([
      { name: 'Old well', distM: expect.closeTo(700), radiusM: 30, mandatory: true },
    ])
  );
});

it('leaves an edited route only after a confirmation', async () => {
  await openEditor(draftRoute);
  await pressLabel('Reverse');
  await pressLabel('Back');

  await pressLabel('Discard changes');

  await waitFor(() => expect(screen.queryByLabelText('Save route')).not.toBeOnTheScreen());
});

it('says that the draft of a replaced track cannot be restored', async () => {
  const fileStore = createMemoryFileStore();
  const directoryPath = getUserPath(track.ownerId, `route-drafts/${draftRoute.id}`);
  const oldDraft = createInitialDraft({ route: null, track: createTrack(100) });
  await new DraftFiles(fileStore, directoryPath, oldDraft).writeDraft(reverseDraft(oldDraft));

  await openEditor(draftRoute, fileStore);

  expect(await screen.findByText('Your draft can’t be restored')).toBeOnTheScreen();
});

it('asks before imported notes are replaced', async () => {
  const imported = { printedTotalM: 0, tulipImage: null, descriptionImage: null, elements: [] };
  const notes = [{ ...sampleRoute.notes[0], imported }];
  await openEditor({ ...draftRoute, status: 'ready', version: 1, notes });
  pressMap(1400);
  await pressLabel('End here');

  await pressLabel('Save route');

  expect(await screen.findByText('Replace the imported notes?')).toBeOnTheScreen();
});
