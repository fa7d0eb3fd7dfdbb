import { createMemoryServer } from '@dev/memory-server';
import { buildTestTrack, buildTrackDeletion, buildTrackRename } from '@test/sync/recordFactory';
import { createTestPhone, type TestPhone } from '@test/sync/testPhone';
import { buildRoute } from '@/entities/route';
import { getErrorMessage } from '../i18n';
import { createPutChange } from './changes';

const syncedTrack = buildTestTrack('Synced');
const newTrack = buildTestTrack('New');
const newRoute = buildRoute({ ownerId: newTrack.ownerId, name: 'New route', track: newTrack });

async function createSyncedPhone() {
  const server = createMemoryServer();
  server.records.saveRecord('track', syncedTrack);
  const phone = await createTestPhone(server);
  await phone.runSync();
  return { server, phone };
}

describe('a kill between any two storage writes', () => {
  /** Saves three edits and syncs, once for each write at which the process can be killed. */
  async function listRestartedPhones() {
    const results: { phone: TestPhone; isSaved: boolean }[] = [];
    for (let writeCount = 0; ; writeCount++) {
      const { server, phone } = await createSyncedPhone();
      server.records.saveRecord('track', buildTestTrack('Remote'));
      phone.storage.killAfterWrites(writeCount);
      const [save] = await Promise.allSettled([
        phone.saveChanges(
          createPutChange('track', newTrack),
          createPutChange('route', newRoute),
          buildTrackDeletion(syncedTrack)
        ),
      ]);
      await phone.attemptSync();
      if (!phone.storage.isKilled) break;
      await phone.restartApp();
      results.push({ phone, isSaved: save.status === 'fulfilled' });
    }
    expect(results.length).toBeGreaterThan(20);
    return results;
  }

  it('leaves every listed record readable', async () => {
    for (const { phone } of await listRestartedPhones()) {
      const store = phone.getStore();
      for (const { id } of store.listSummaries('track'))
        expect((await store.readRecord('track', id))?.points).toHaveLength(3);
      for (const { id } of store.listSummaries('route'))
        expect((await store.readRecord('route', id))?.geometry).toEqual(newRoute.geometry);
    }
  });

  it('keeps all edits of a completed save and none of an interrupted one', async () => {
    for (const { phone, isSaved } of await listRestartedPhones()) {
      await phone.runSync();

      expect([...phone.listNames('track'), ...phone.listNames('route')].sort()).toEqual(
        isSaved ? ['New', 'New route', 'Remote'] : ['Remote', 'Synced']
      );
    }
  });
});

describe('a full disk', () => {
  it('rejects a save with a message about space', async () => {
    const { phone } = await createSyncedPhone();
    phone.storage.isFull = true;

    const message = await phone
      .saveChanges(buildTrackRename(syncedTrack, 'Erg'))
      .catch(getErrorMessage);

    expect(message).toBe('Could not save on this phone. Free up some space and try again.');
  });

  it('leaves the store as it was before a failed save', async () => {
    const { phone } = await createSyncedPhone();
    phone.storage.isFull = true;

    await expect(phone.saveChanges(createPutChange('track', newTrack))).rejects.toThrow();

    expect(phone.listNames('track')).toEqual(['Synced']);
    expect(await phone.listContentIds()).toEqual([syncedTrack.contentId]);
  });

  it('does not prevent opening and reading the store', async () => {
    const { phone } = await createSyncedPhone();
    phone.storage.isFull = true;

    await phone.restartApp();

    expect(await phone.getStore().readRecord('track', syncedTrack.id)).toEqual(syncedTrack);
  });

  it('delays a download until there is space', async () => {
    const { server, phone } = await createSyncedPhone();
    server.records.saveRecord('track', newTrack);
    phone.storage.isFull = true;
    await phone.attemptSync();
    phone.storage.isFull = false;

    await phone.runSync();

    expect(await phone.getStore().readRecord('track', newTrack.id)).toEqual(newTrack);
  });
});

it('opens and lists the summaries without reading a file', async () => {
  const { phone } = await createSyncedPhone();
  const readText = jest.spyOn(phone.storage.fileStore, 'readText');

  await phone.restartApp();

  expect(phone.listNames('track')).toEqual(['Synced']);
  expect(readText).not.toHaveBeenCalled();
});

it('deletes the file of a deleted record', async () => {
  const { phone } = await createSyncedPhone();
  await phone.saveChanges(buildTrackDeletion(syncedTrack));

  await phone.runSync();

  expect(await phone.listContentIds()).toEqual([]);
});

it('does not treat an unreadable row as absent', async () => {
  const { phone } = await createSyncedPhone();
  phone.storage.keyValueStore.multiGet = async (keys) => keys.map((key) => [key, null]);

  await expect(phone.restartApp()).rejects.toThrow('returned no value');
});

it('stores nothing after it is closed', async () => {
  const { server, phone } = await createSyncedPhone();
  server.records.saveRecord('track', newTrack);
  await phone.getStore().tables.closeStore();

  await phone.attemptSync();

  expect(await phone.listContentIds()).toEqual([syncedTrack.contentId]);
});
