import type { User } from '../api';
import { ExclusiveStore, getUserPath, RowTable, type DeviceStorage } from '../storage';
import type { QueueEntry } from './changes';
import { ContentFiles } from './contentFiles';
import { getContentId, type RecordType, type Summary } from './records';

/** Part of every key and path. A release that changes the layout migrates to the next number. */
const LAYOUT_VERSION = 1;

export interface ServerRecord {
  recordType: RecordType;
  summary: Summary;
}

interface PullState {
  user: User;
  cursor: number;
  /** The server time of the last complete pull, or null before the first. */
  pulledAtMs: number | null;
  /** The latest reading of the server's clock, or 0 before the first. */
  serverTimeMs: number;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

/**
 * One user's stored data: the records as the server last sent them, and the queue of edits.
 * A file is written before the row that refers to it, so the data opens after a kill at any moment.
 */
export class StoreTables extends ExclusiveStore {
  readonly serverRecords: RowTable<ServerRecord>;
  readonly queue: RowTable<QueueEntry>;
  readonly files: ContentFiles;
  private readonly pullStates: RowTable<PullState>;

  constructor(
    { keyValueStore, fileStore }: DeviceStorage,
    private readonly initialUser: User,
    readonly getPhoneTimeMs: () => number
  ) {
    super();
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
        pulledAtMs: null,
        serverTimeMs: 0,
        clockOffsetMs: 0,
      }
    );
  }

  savePullState(changes: Partial<PullState>): Promise<void> {
    return this.pullStates.saveRows([['latest', { ...this.getPullState(), ...changes }]]);
  }

  listQueueEntries(): QueueEntry[] {
    return this.queue.listRows().sort((first, second) => first.editedAtMs - second.editedAtMs);
  }

  saveQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.queue.saveRows(entries.map((entry) => [entry.editId, entry]));
  }

  async updateQueueEntry(editId: string, changes: Partial<QueueEntry>): Promise<void> {
    const entry = this.queue.findRow(editId);
    if (entry) await this.saveQueueEntries([{ ...entry, ...changes }]);
  }

  deleteQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.queue.deleteRows(entries.map((entry) => entry.editId));
  }

  /** A refused creation would otherwise bring the deleted record back. */
  deleteEarlierRefusals(deletion: QueueEntry): Promise<void> {
    return this.deleteQueueEntries(
      this.queue
        .listRows()
        .filter(({ change }) => change.recordId === deletion.change.recordId)
        .filter(({ state, editedAtMs }) => state === 'refused' && editedAtMs < deletion.editedAtMs)
    );
  }

  private listReferencedContentIds(): (string | undefined)[] {
    return [
      ...this.serverRecords.listRows().map(({ summary }) => getContentId(summary)),
      ...this.queue.listRows().map(({ change }) => change.contentId),
    ];
  }

  hasContent(contentId: string): boolean {
    return (
      this.listReferencedContentIds().includes(contentId) && !this.files.isUnreadable(contentId)
    );
  }

  listUnreadableRecords(): ServerRecord[] {
    return this.serverRecords
      .listRows()
      .filter(({ summary }) => this.files.isUnreadable(getContentId(summary)));
  }

  deleteUnreferencedFiles(): Promise<void> {
    return this.files.deleteOtherFiles(new Set(this.listReferencedContentIds()));
  }
}
