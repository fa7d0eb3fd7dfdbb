import type { MemoryServer } from '@dev/memory-server';
import { getUserPath } from '@/shared/storage';
import { openLocalStore, type Change, type RecordType } from '@/shared/sync';
import { syncRecords } from '@/shared/sync/syncRecords';
import { FaultyNetwork } from './faultyNetwork';
import { FaultyStorage } from './faultyStorage';

/** Runs the production store and sync without the screens. It syncs only when a test says so. */
export async function createTestPhone(server: MemoryServer, getTrueTimeMs = () => Date.now()) {
  const { user } = server.getSession();
  const storage = new FaultyStorage();
  const network = new FaultyNetwork(server.adapter);
  const clock = { errorMs: 0 };
  const openStore = () => openLocalStore(storage, user, () => getTrueTimeMs() + clock.errorMs);
  const contentPath = getUserPath(user.id, 'store-v1/content');
  let store = await openStore();

  return {
    storage,
    network,
    clock,
    getStore: () => store,
    saveChanges: (...changes: Change[]) => store.saveChanges(changes),
    runSync: () => syncRecords(store.tables, network.connection),
    /** Like the scheduler, it does not reject. */
    attemptSync: () => Promise.allSettled([syncRecords(store.tables, network.connection)]),
    async restartApp() {
      storage.restartProcess();
      store = await openStore();
    },
    listNames: (recordType: RecordType) => store.listSummaries(recordType).map(({ name }) => name),
    listQueueEntries: () => store.tables.listQueueEntries(),
    listContentIds: () => storage.fileStore.listNames(contentPath),
    truncateContent: (contentId: string) =>
      storage.fileStore.writeFile(`${contentPath}/${contentId}`, '{"points":['),
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
