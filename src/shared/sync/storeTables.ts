import { Mutex } from 'async-mutex';
import type { User } from '../api';
import { getUserPath, type DeviceStorage } from '../storage';
import type { QueueEntry } from './changes';
import { ContentFiles } from './contentFiles';
import { getContentId, type RecordType, type Summary } from './records';
import { RowTable } from './rowTable';

/** Part of every key and path. A release that changes the layout migrates to the next number. */
const LAYOUT_VERSION = 1;

interface ServerRecord {
  recordType: RecordType;
  summary: Summary;
}

interface PullState {
  user: User;
  cursor: number;
  serverTimeMs: number;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

/**
 * One user's stored data: the records as the server last sent them, and the queue of edits.
 * A file is written before the row that refers to it, so the data opens after a kill at any moment.
 */
export class StoreTables {
  readonly serverRecords: RowTable<ServerRecord>;
  readonly queue: RowTable<QueueEntry>;
  readonly files: ContentFiles;
  private readonly pullStates: RowTable<PullState>;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private isClosed = false;

  constructor(
    { keyValueStore, fileStore }: DeviceStorage,
    private readonly initialUser: User,
    readonly getPhoneTimeMs: () => number
  ) {
    const rootPath = getUserPath(initialUser.id, `store-v${LAYOUT_VERSION}`);
    this.serverRecords = new RowTable(keyValueStore, `${rootPath}/records/`);
    this.queue = new RowTable(keyValueStore, `${rootPath}/queue/`);
    this.pullStates = new RowTable(keyValueStore, `${rootPath}/pull/`);
    this.files = new ContentFiles(fileStore, `${rootPath}/content`);
  }

  async loadTables(): Promise<void> {
    await Promise.all([
      this.serverRecords.loadRows(),
      this.queue.loadRows(),
      this.pullStates.loadRows(),
    ]);
  }

  getPullState(): PullState {
    return (
      this.pullStates.findRow('latest') ?? {
        user: this.initialUser,
        cursor: 0,
        serverTimeMs: 0,
        clockOffsetMs: 0,
      }
    );
  }

  savePullState(pullState: PullState): Promise<void> {
    return this.pullStates.saveRows([['latest', pullState]]);
  }

  listQueueEntries(): QueueEntry[] {
    return this.queue.listRows().sort((first, second) => first.editedAtMs - second.editedAtMs);
  }

  saveQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.queue.saveRows(entries.map((entry) => [entry.editId, entry]));
  }

  deleteQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.queue.deleteRows(entries.map((entry) => entry.editId));
  }

  getReferencedContentIds(): Set<string | undefined> {
    return new Set([
      ...this.serverRecords.listRows().map(({ summary }) => getContentId(summary)),
      ...this.queue.listRows().map(({ change }) => change.contentId),
    ]);
  }

  deleteUnreferencedFiles(): Promise<void> {
    return this.files.deleteOtherFiles(this.getReferencedContentIds());
  }

  /** No file is deleted while `readData` runs. */
  runRead<Result>(readData: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(readData);
  }

  /** Runs `writeData` alone, and then notifies the listeners. */
  async runWrite<Result>(writeData: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error(`The store of user ${this.initialUser.id} is closed`);
    const result = await this.mutex.runExclusive(writeData);
    for (const listener of this.listeners) listener();
    return result;
  }

  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Refuses later writes, so that a response in flight cannot store data after a logout. */
  closeTables(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }
}
