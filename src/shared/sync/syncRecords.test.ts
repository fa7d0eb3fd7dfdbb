import { randomUUID } from 'node:crypto';
import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer, type MemoryServer } from '@dev/memory-server';
import {
  buildTestPlace,
  buildTestTrack,
  buildTrackDeletion,
  buildTrackRename,
} from '@test/sync/recordFactory';
import { failOperation } from '@test/sync/serverFailures';
import { createTestPhone, type TestPhone } from '@test/sync/testPhone';
import { buildRoute } from '@/entities/route';
import { createNewRouteChange, createPutChange } from './changes';
import { MAX_SERVER_FAULT_COUNT } from './pushChanges';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const track = buildTestTrack('Dunes');
const putTrack = createPutChange('track', track);
const putPlace = createPutChange('place', buildTestPlace('Well'));

let trueTimeMs: number;
let server: MemoryServer;
let phone: TestPhone;

beforeEach(async () => {
  trueTimeMs = Date.parse('2026-04-17T08:00:00Z');
  server = createMemoryServer({}, () => trueTimeMs);
  phone = await createTestPhone(server, () => trueTimeMs);
});

async function attemptSyncUntilFaultLimit() {
  for (let index = 0; index < MAX_SERVER_FAULT_COUNT; index++) await phone.attemptSync();
}

async function renameOnOtherPhone(name: string) {
  trueTimeMs += MINUTE_MS;
  const otherPhone = await createTestPhone(server, () => trueTimeMs);
  await otherPhone.saveChanges(buildTrackRename(track, name));
  await otherPhone.runSync();
  trueTimeMs += MINUTE_MS;
}

describe('push', () => {
  it('sends the entries behind a refused one', async () => {
    failOperation(server, 'PUT /tracks/:id', 400, 'route_too_long');
    await phone.saveChanges(putTrack, putPlace);

    await phone.runSync();

    expect(phone.listQueueEntries()).toMatchObject([{ refusalCode: 'route_too_long' }]);
    expect(server.records.listRecords('place')).toHaveLength(1);
  });

  it('keeps a refused new record on the phone', async () => {
    failOperation(server, 'PUT /tracks/:id', 400, 'route_too_long');
    await phone.saveChanges(putTrack);

    await phone.runSync();

    expect(await phone.getStore().readRecord('track', track.id)).toEqual(track);
  });

  it('does not restore a deleted record when its creation is refused', async () => {
    failOperation(server, 'PUT /tracks/:id', 400, 'route_too_long');
    await phone.saveChanges(putTrack, buildTrackDeletion(track));

    await phone.runSync();

    expect(phone.listNames('track')).toEqual([]);
  });

  it('refuses an entry that always gets status 500', async () => {
    failOperation(server, 'PUT /tracks/:id', 500, 'internal_error');
    await phone.saveChanges(putTrack, putPlace);

    await attemptSyncUntilFaultLimit();

    expect(phone.listQueueEntries()).toMatchObject([{ refusalCode: 'internal_error' }]);
  });

  it('refuses nothing while the server fails for every request', async () => {
    failOperation(server, 'PUT /tracks/:id', 500, 'internal_error');
    failOperation(server, 'GET /sync/changes', 500, 'internal_error');
    await phone.saveChanges(putTrack);

    await attemptSyncUntilFaultLimit();

    expect(phone.listQueueEntries()).toMatchObject([{ state: 'waiting' }]);
  });

  it('refuses an entry whose file is unreadable', async () => {
    await phone.saveChanges(putTrack, putPlace);
    await phone.truncateContent(track.contentId);

    await phone.runSync();

    expect(phone.listQueueEntries()).toMatchObject([{ refusalCode: 'change_unreadable' }]);
  });
});

describe('edit time', () => {
  beforeEach(() => server.records.saveRecord('track', track));

  it('lets an earlier edit lose when the clock was set forward after the last pull', async () => {
    await phone.runSync();
    phone.clock.errorMs = YEAR_MS;
    await phone.saveChanges(buildTrackRename(track, 'Earlier'));
    await renameOnOtherPhone('Later');

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Later']);
  });

  it('lets a later edit win when the clock was set back after the last pull', async () => {
    await phone.runSync();
    phone.clock.errorMs = -YEAR_MS;
    await renameOnOtherPhone('Earlier');
    await phone.saveChanges(buildTrackRename(track, 'Later'));

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Later']);
  });

  it('ignores a clock change after the edit', async () => {
    await phone.runSync();
    await phone.saveChanges(buildTrackRename(track, 'Earlier'));
    phone.clock.errorMs = -YEAR_MS;
    await renameOnOtherPhone('Later');

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Later']);
  });

  it('corrects a wrong clock for an edit before the first pull', async () => {
    phone.clock.errorMs = -YEAR_MS;
    await renameOnOtherPhone('Earlier');
    await phone.saveChanges(buildTrackRename(track, 'Later'));

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Later']);
  });
});

describe('pull', () => {
  beforeEach(async () => {
    await phone.saveChanges(putTrack);
    await phone.runSync();
    phone.network.requestLines = [];
  });

  it('makes one request when nothing is new', async () => {
    await phone.runSync();

    expect(phone.network.requestLines).toEqual(['GET /sync/changes?cursor=1']);
  });

  it('does not download the points of a renamed track', async () => {
    await renameOnOtherPhone('Erg');

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Erg']);
    expect(phone.network.requestLines).toEqual(['GET /sync/changes?cursor=1']);
  });

  it('does not download a draft that the phone has uploaded', async () => {
    const route = buildRoute({ ownerId: track.ownerId, name: 'Dunes', track });
    await phone.saveChanges(putTrack, createNewRouteChange(route, track));

    await phone.runSync();

    expect(phone.listQueueEntries()).toEqual([]);
    expect(phone.network.requestLines).not.toContainEqual(expect.stringMatching(/^GET \/routes/));
  });

  it('downloads the newest route first', async () => {
    const [, newestId] = ['2026-01-01', '2026-03-01', '2026-02-01'].map((date) => {
      const id = randomUUID();
      const createdAt = `${date}T08:00:00Z`;
      server.records.saveRecord('route', {
        ...sampleRoute,
        id,
        contentId: randomUUID(),
        createdAt,
      });
      return id;
    });

    await phone.runSync();

    expect(phone.network.requestLines[1]).toContain(`GET /routes/${newestId}`);
  });

  it('fetches every page', async () => {
    for (let index = 0; index < 120; index++)
      server.records.saveRecord('place', buildTestPlace(`Place ${index}`));

    await phone.runSync();

    expect(phone.listNames('place')).toHaveLength(120);
  });

  it('runs although an entry cannot be sent', async () => {
    await renameOnOtherPhone('Erg');
    failOperation(server, 'PUT /places/:id', 500, 'internal_error');
    await phone.saveChanges(putPlace);

    await phone.attemptSync();

    expect(phone.listNames('track')).toEqual(['Erg']);
  });

  it('continues behind a record whose download gets status 500', async () => {
    server.records.saveRecord('track', buildTestTrack('Faulty'));
    await renameOnOtherPhone('Erg');
    failOperation(server, 'GET /tracks/:id', 500, 'internal_error');

    await phone.attemptSync();

    expect(phone.listNames('track')).toEqual(['Erg']);
  });

  it('fetches a failed record at the next sync', async () => {
    server.records.saveRecord('track', buildTestTrack('Faulty'));
    const restoreOperation = failOperation(server, 'GET /tracks/:id', 500, 'internal_error');
    await phone.attemptSync();
    restoreOperation();

    await phone.runSync();

    expect(phone.listNames('track')).toEqual(['Dunes', 'Faulty']);
  });

  it('does not apply a sent edit over a newer record when it is interrupted', async () => {
    await phone.saveChanges(buildTrackRename(track, 'Earlier'));
    await renameOnOtherPhone('Later');
    server.records.saveRecord('track', buildTestTrack('Not downloaded'));
    phone.network.outcomes = ['delivered', 'delivered', 'delivered', 'requestLost'];

    await expect(phone.runSync()).rejects.toMatchObject({ code: 'offline' });

    expect(phone.listNames('track')).toEqual(['Later']);
  });

  it('replaces a file that could not be read', async () => {
    await phone.truncateContent(track.contentId);
    const readTrack = () => phone.getStore().readRecord('track', track.id);
    await expect(readTrack()).rejects.toMatchObject({ code: 'content_unreadable' });

    await phone.runSync();

    expect(await readTrack()).toMatchObject({ points: track.points });
  });
});

describe('pull of an edited route', () => {
  const editedRoute = { ...sampleRoute, contentId: randomUUID(), notes: [] };
  const readRoute = () => phone.getStore().readRecord('route', sampleRoute.id);

  beforeEach(async () => {
    server.records.saveRecord('route', sampleRoute);
    await phone.runSync();
    server.records.saveRecord('route', editedRoute);
  });

  it('does not download an unchanged line', async () => {
    await phone.runSync();

    expect(phone.network.requestLines.at(-1)).toContain(`knownVersion=${sampleRoute.version}`);
  });

  it('stores the new notes with the stored line', async () => {
    await phone.runSync();

    expect(await readRoute()).toMatchObject({ notes: [], geometry: sampleRoute.geometry });
  });

  it('downloads the line of a new version', async () => {
    const geometry = sampleRoute.geometry.slice(0, 2);
    const version = sampleRoute.version + 1;
    server.records.saveRecord('route', { ...editedRoute, version, geometry });

    await phone.runSync();

    expect(await readRoute()).toMatchObject({ geometry });
  });

  it('downloads the line when the stored file is unreadable', async () => {
    await phone.truncateContent(sampleRoute.contentId);

    await phone.runSync();

    expect(await readRoute()).toMatchObject({ geometry: sampleRoute.geometry });
  });
});
