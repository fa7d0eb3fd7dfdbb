import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { sampleMemberId, sampleTrip, sampleTripRoute } from '@dev/fixtures/sampleGroups';
import { createMemoryServer } from '@dev/memory-server';
import { MemoryServerError, type RequestHandler } from '@dev/memory-server/memoryRequest';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import type { Trip } from '@/shared/api';
import { getUserPath } from '@/shared/storage';
import { syncJoinedTrips } from './syncJoinedTrips';
import { TripStore } from './tripStore';

const DIRECTORY_PATH = getUserPath(sampleMemberId, 'trips-v1');
const earlierTrip = { ...sampleTrip, id: randomUUID(), date: '2020-01-01T09:00:00.000Z' };

function failRequest(): never {
  throw new MemoryServerError(500, 'internal_error');
}

function createDevice() {
  const fileStore = createMemoryFileStore();
  const openStore = () => new TripStore({ keyValueStore: AsyncStorage, fileStore }, sampleMemberId);

  /** The server returns one trip per page. */
  function syncTrips(trips: Trip[], getRoute: RequestHandler = () => sampleTripRoute) {
    const { adapter, handlers } = createMemoryServer();
    handlers['GET /trips/:id/route'] = getRoute;
    handlers['GET /trips'] = ({ query }) => {
      const index = trips.findIndex(({ id }) => id === query.cursor) + 1;
      const nextCursor = index + 1 < trips.length ? trips[index].id : null;
      return { items: trips.slice(index, index + 1), nextCursor };
    };
    return syncJoinedTrips(openStore(), { connection: { baseUrl: '', token: null, adapter } });
  }

  return { fileStore, openStore, syncTrips };
}

it('stores the route of a joined trip', async () => {
  const { openStore, syncTrips } = createDevice();

  await syncTrips([sampleTrip]);

  expect(await openStore().readRoute(sampleTrip.id)).toEqual(sampleTripRoute);
});

it('stores the trips of every page', async () => {
  const { openStore, syncTrips } = createDevice();

  await syncTrips([sampleTrip, earlierTrip]);

  expect(await openStore().listTrips()).toHaveLength(2);
});

it.each([
  { field: 'name', value: 'Autumn cup', expectedCount: 0 },
  { field: 'routeContentId', value: randomUUID(), expectedCount: 1 },
  { field: 'routeVersion', value: 9, expectedCount: 1 },
])(
  'downloads the route $expectedCount times after $field changes',
  async ({ field, value, expectedCount }) => {
    const { syncTrips } = createDevice();
    await syncTrips([sampleTrip]);
    const getRoute = jest.fn(() => sampleTripRoute);

    await syncTrips([{ ...sampleTrip, [field]: value }], getRoute);

    expect(getRoute).toHaveBeenCalledTimes(expectedCount);
  }
);

it('keeps a stale route when the download of its replacement fails', async () => {
  const { openStore, syncTrips } = createDevice();
  await syncTrips([sampleTrip]);

  await expect(syncTrips([{ ...sampleTrip, routeVersion: 9 }], failRequest)).rejects.toThrow();

  expect(await openStore().listTrips()).toMatchObject([{ routeStatus: 'stale' }]);
  expect(await openStore().readRoute(sampleTrip.id)).toEqual(sampleTripRoute);
});

it('continues with the next route after a failed download', async () => {
  const { openStore, syncTrips } = createDevice();

  const sync = syncTrips([sampleTrip, earlierTrip], ({ params }) =>
    params.id === sampleTrip.id ? failRequest() : sampleTripRoute
  );

  await expect(sync).rejects.toMatchObject({ code: 'internal_error' });
  expect(await openStore().readRoute(earlierTrip.id)).toEqual(sampleTripRoute);
});

it('deletes a trip that the user has left, with its file', async () => {
  const { fileStore, openStore, syncTrips } = createDevice();
  await syncTrips([sampleTrip]);

  await syncTrips([]);

  expect(await openStore().listTrips()).toEqual([]);
  expect(await fileStore.listNames(DIRECTORY_PATH)).toEqual([]);
});

it('downloads a truncated file again', async () => {
  const { fileStore, openStore, syncTrips } = createDevice();
  await syncTrips([sampleTrip]);
  const [fileName] = await fileStore.listNames(DIRECTORY_PATH);
  await fileStore.writeFile(`${DIRECTORY_PATH}/${fileName}`, '{"routeId":');
  expect(await openStore().readRoute(sampleTrip.id)).toBeNull();

  await syncTrips([sampleTrip]);

  expect(await openStore().readRoute(sampleTrip.id)).toEqual(sampleTripRoute);
});
