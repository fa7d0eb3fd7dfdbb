import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleRoadbookOnlyRoute, sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';
import type { Route } from '@/shared/api';

const shortRoute: Route = { ...sampleRoute, notes: sampleRoute.notes.slice(0, 2) };

async function openRoadbook(route: Route = shortRoute) {
  const server = createMemoryServer({ premiumUntil: '2999-01-01T00:00:00Z' });
  server.records.saveRecord('route', route);
  await renderApp({ server, page: { name: 'Roadbook', params: { routeId: route.id } } });
  return { getServerNotes: () => server.records.getRecord('route', route.id).notes };
}

const pressControl = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));

it('announces the distance, the wording and the signs of a row', async () => {
  await openRoadbook();

  expect(
    await screen.findByLabelText(
      /^Note 2, at 2.40 km, Speed zone 30 km\/h, Speed limit 30 km\/h, CAP \d+/
    )
  ).toBeOnTheScreen();
});

it('shows a tapped note on the open map', async () => {
  await openRoadbook();
  await pressControl('Show map');

  await pressControl(/^Note 2,/);

  expect(await screen.findByLabelText('Edit note 2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note text')).not.toBeOnTheScreen();
});

it('restores a deleted note by Undo', async () => {
  const { getServerNotes } = await openRoadbook();
  await pressControl(/^Note 2,/);
  await pressControl('Delete');
  await waitFor(() => expect(getServerNotes()).toHaveLength(1));

  await pressControl('Undo');

  await waitFor(() => expect(getServerNotes()).toMatchObject(shortRoute.notes));
});

it('writes the first note of a roadbook-only route', async () => {
  const { getServerNotes } = await openRoadbook({ ...sampleRoadbookOnlyRoute, notes: [] });
  await pressControl('Insert the first note');

  fireEvent.changeText(await screen.findByLabelText('Note text'), 'Leave the camp');
  fireEvent.changeText(screen.getByLabelText('Total distance (km)'), '0.2');
  await pressControl('Save');

  await waitFor(() =>
    expect(getServerNotes()).toMatchObject([{ text: 'Leave the camp', totalDistM: 200 }])
  );
});

it('turns the dial by the swipe of a screen reader', async () => {
  await openRoadbook();
  await pressControl(/^Note 2,/);
  fireEvent.press(await screen.findByText('Turn'));

  fireEvent(await screen.findByLabelText('Turn angle'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await waitFor(() =>
    expect(screen.getByLabelText('Turn angle')).toHaveAccessibilityValue({ text: '15° left' })
  );
});

it('asks before it discards typed text', async () => {
  await openRoadbook();
  await pressControl(/^Note 2,/);
  fireEvent.changeText(await screen.findByLabelText('Note text'), 'Cairn');
  await screen.findByText('5/120');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
