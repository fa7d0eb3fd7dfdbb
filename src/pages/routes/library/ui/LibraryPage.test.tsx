import { screen } from '@testing-library/react-native';
import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer } from '@dev/memory-server';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { renderApp } from '@test/renderApp';

const route = { ...sampleRoute, distanceM: 18_400, offroadPct: 74.2, noteCount: 41 };

it('shows the distance, off-road percentage and note count of a route', async () => {
  const server = createMemoryServer();
  server.records.saveRecord('route', route);

  await renderApp({ server });

  expect(await screen.findByText('18.4 km · 74% off-road · 41 notes')).toBeOnTheScreen();
});

it('shows distances in miles to a rider who uses miles', async () => {
  const server = createMemoryServer({ units: 'mi' });
  server.records.saveRecord('route', route);

  await renderApp({ server });

  expect(await screen.findByText(/^11\.4 mi/)).toBeOnTheScreen();
});

it('lists routes without reading their files', async () => {
  const server = createMemoryServer();
  server.records.saveRecord('route', route);
  const fileStore = createMemoryFileStore();
  const readText = jest.spyOn(fileStore, 'readText');

  await renderApp({ server, services: { fileStore } });
  await screen.findByText(route.name);

  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining(route.contentId));
});

it('offers Retry instead of the empty state when the first sync fails', async () => {
  const server = createMemoryServer();
  server.isOnline = false;

  await renderApp({ server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
