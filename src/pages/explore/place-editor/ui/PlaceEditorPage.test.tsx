import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { samplePlace } from '@dev/fixtures/sampleRecords';
import { simulatedLocation } from '@dev/location';
import { createMemoryServer } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';

async function openNewPlace(name: string) {
  const { server } = await renderApp({
    page: { name: 'PlaceEditor', params: {} },
    services: {
      location: { ...simulatedLocation, getCurrentPosition: async () => ({ lat: 31, lon: -4 }) },
    },
  });
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  return server;
}

async function openStoredPlace() {
  const server = createMemoryServer();
  server.records.saveRecord('place', samplePlace);
  await renderApp({ server, page: { name: 'PlaceDetail', params: { placeId: samplePlace.id } } });
  return server;
}

it("saves a place at the rider's position while offline", async () => {
  const server = await openNewPlace('Spring');
  server.isOnline = false;

  await userEvent.press(screen.getByText('I’m here'));
  await screen.findByText(/Tap the map to move it/);
  await userEvent.press(screen.getByText('Save place'));

  expect(await screen.findByText('31.00000, -4.00000')).toBeOnTheScreen();
});

it('requires a position', async () => {
  await openNewPlace('Spring');

  await userEvent.press(screen.getByText('Save place'));

  expect(await screen.findByText('Tap the map or “I’m here” to drop the pin.')).toBeOnTheScreen();
});

it('requests confirmation before it discards typed text', async () => {
  await openNewPlace('Spring');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard this place?')).toBeOnTheScreen();
});

it('shows an edited note on the detail page', async () => {
  await openStoredPlace();

  await userEvent.press(await screen.findByText('Edit'));
  await userEvent.paste(await screen.findByLabelText('Note'), 'Closed on Fridays');
  await userEvent.press(screen.getByText('Save place'));

  expect(await screen.findByText('Closed on Fridays')).toBeOnTheScreen();
});

it('sends the deletion of a place to the server', async () => {
  const server = await openStoredPlace();
  const deletedIds: string[] = [];
  server.handlers['DELETE /places/:id'] = ({ params }) => void deletedIds.push(params.id);

  await userEvent.press(await screen.findByText('Delete place'));
  await userEvent.press(await screen.findByText('Delete'));

  await waitFor(() => expect(deletedIds).toEqual([samplePlace.id]));
});
