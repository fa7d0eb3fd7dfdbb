import { createMemoryServer, type MemoryServer } from '@dev/memory-server';
import { buildTestTrack } from '@test/sync/recordFactory';
import { failOperation } from '@test/sync/serverFailures';
import { createTestPhone, type TestPhone } from '@test/sync/testPhone';
import { createPutChange, createUploadChange } from './changes';
import { SyncScheduler, type SyncStatus } from './syncScheduler';

const putTrack = createPutChange('track', buildTestTrack('Dunes'));
const uploadFile = createUploadChange({ name: 'dunes.gpx', kind: 'gpx' }, new Uint8Array([1, 2]));

let server: MemoryServer;
let phone: TestPhone;
let scheduler: SyncScheduler;
let reportedStatuses: Set<SyncStatus>;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  phone = await createTestPhone(server);
  reportedStatuses = new Set();
  scheduler = new SyncScheduler(phone.getStore(), phone.network.connection, () =>
    reportedStatuses.add(scheduler.getStatus())
  );
});

afterEach(() => {
  scheduler.stopSync();
  jest.useRealTimers();
});

it('retries after a network error', async () => {
  phone.network.outcomes = ['requestLost'];
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(1000);

  expect([...reportedStatuses]).toEqual(['offline', 'synced']);
});

it('makes one attempt a minute after a long time offline', async () => {
  server.isOnline = false;
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(600_000);
  phone.network.requestLines = [];

  await jest.advanceTimersByTimeAsync(600_000);

  expect(phone.network.requestLines).toHaveLength(10);
});

it('keeps an entry waiting after status 401', async () => {
  failOperation(server, 'PUT /tracks/:id', 401, 'unauthorized');
  await phone.saveChanges(putTrack);

  await scheduler.requestSync();

  expect(scheduler.getStatus()).toBe('signedOut');
  expect(phone.listQueueEntries()).toMatchObject([{ state: 'waiting' }]);
});

it('reports a full disk', async () => {
  phone.storage.isFull = true;

  await scheduler.requestSync();

  expect(scheduler.getStatus()).toBe('storageFull');
});

it('reports a transfer that has no response after 20 s', async () => {
  server.handlers['PUT /tracks/:id'] = () => new Promise(jest.fn());
  await phone.saveChanges(putTrack);

  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(scheduler.getStatus()).toBe('slow');
});

describe('a failed file upload', () => {
  beforeEach(async () => {
    await phone.saveChanges(uploadFile);
    phone.network.outcomes = ['delivered', 'requestLost'];
    await scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(0);
  });

  it('is reported apart from the status', () => {
    expect(scheduler.getUploadError()).toMatchObject({ code: 'offline' });
    expect([...reportedStatuses]).toEqual(['synced']);
  });

  it('stays on the phone', async () => {
    expect(await phone.listContentIds()).toEqual([uploadFile.contentId]);
  });

  it('is retried at the next sync', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.listQueueEntries()).toMatchObject([{ state: 'sent' }]);
  });
});
