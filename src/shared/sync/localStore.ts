import { randomUUID } from 'expo-crypto';
import type { User } from '../api';
import type { DeviceStorage } from '../storage';
import { applyChangeToSummary } from './changeEffects';
import type { Change, QueuedChange, QueueEntry } from './changes';
import { ContentCache } from './contentCache';
import {
  getContentId,
  type Records,
  type RecordType,
  type Summaries,
  type Summary,
} from './records';
import { estimateEditTimeMs } from './serverClock';
import { StoreTables } from './storeTables';

/**
 * The rider's data as the screens see it: the server's records with the queued edits applied.
 * An edit only adds to the queue, so a phone with an empty queue shows exactly the server's state.
 */
export class LocalStore {
  private readonly contents: ContentCache;

  constructor(readonly tables: StoreTables) {
    this.contents = new ContentCache(tables.files);
  }

  /** A refused edit has no effect, except that a record which exists only here stays visible. */
  private listEffectiveChanges(): QueuedChange[] {
    return this.tables
      .listQueueEntries()
      .filter(
        ({ state, change }) =>
          state !== 'refused' ||
          (change.kind === 'put' && !this.tables.serverRecords.findRow(change.recordId))
      )
      .map(({ change }) => change);
  }

  getUser(): User {
    const profileChange = this.listEffectiveChanges().findLast(
      (change) => change.kind === 'updateProfile'
    );
    return { ...this.tables.getPullState().user, ...profileChange?.profile };
  }

  listSummaries<Type extends RecordType>(recordType: Type): Summaries[Type][] {
    const summariesById = new Map<string, Summary | null>();
    for (const record of this.tables.serverRecords.listRows()) {
      if (record.recordType === recordType) summariesById.set(record.summary.id, record.summary);
    }
    for (const change of this.listEffectiveChanges()) {
      if (change.recordType !== recordType) continue;
      summariesById.set(
        change.recordId,
        applyChangeToSummary(summariesById.get(change.recordId) ?? null, change)
      );
    }
    return [...summariesById.values()].filter(
      (summary): summary is Summaries[Type] => summary !== null
    );
  }

  findSummary<Type extends RecordType>(recordType: Type, id: string): Summaries[Type] | null {
    return this.listSummaries(recordType).find((summary) => summary.id === id) ?? null;
  }

  readRecord<Type extends RecordType>(recordType: Type, id: string): Promise<Records[Type] | null> {
    return this.tables.runRead(async () => {
      const summary = this.findSummary(recordType, id);
      if (!summary) return null;
      const contentId = getContentId(summary);
      const changes = this.listEffectiveChanges().filter(({ recordId }) => recordId === id);
      const content =
        contentId && (await this.contents.readContent(recordType, contentId, changes));
      // The file of a content id holds a record of the same type as the summary that names it.
      return { ...content, ...summary } as Records[Type];
    });
  }

  private getRecordName(change: QueuedChange, unsavedEntries: QueueEntry[]): string {
    if (change.kind === 'rename') return change.name;
    if (change.kind === 'put') return change.summary.name;
    if (change.kind === 'uploadFile') return change.file.name;
    if (change.kind === 'updateProfile') return change.profile.displayName;
    const { recordType, recordId } = change;
    const unsavedEntry = unsavedEntries.findLast((entry) => entry.change.recordId === recordId);
    return unsavedEntry?.recordName ?? this.findSummary(recordType, recordId)?.name ?? '';
  }

  private async writeChanges(changes: Change[]): Promise<void> {
    const phoneTimeMs = this.tables.getPhoneTimeMs();
    const firstEditTimeMs = estimateEditTimeMs(this.tables, phoneTimeMs);
    const entries: QueueEntry[] = [];
    for (const { content, ...change } of changes) {
      if (content && change.contentId && !this.tables.hasContent(change.contentId)) {
        await this.tables.files.writeContent(change.contentId, content);
      }
      entries.push({
        editId: randomUUID(),
        editedAtMs: firstEditTimeMs + entries.length,
        unconfirmedPhoneTimeMs: phoneTimeMs,
        change,
        recordName: this.getRecordName(change, entries),
        state: 'waiting',
      });
    }
    await this.tables.saveQueueEntries(entries);
  }

  /** Stores `changes` and queues them for the server, in order. It needs no connection. */
  saveChanges(changes: Change[]): Promise<void> {
    return this.tables.runWrite(async () => {
      try {
        await this.writeChanges(changes);
      } catch (error) {
        await this.tables.deleteUnreferencedFiles();
        throw error;
      }
    });
  }

  private isRefused({ editId }: QueueEntry): boolean {
    return this.tables.queue.findRow(editId)?.state === 'refused';
  }

  /** The entry keeps its edit time, so it does not overwrite a later edit. */
  retryRefusedEntry(entry: QueueEntry): Promise<void> {
    return this.tables.runWrite(async () => {
      if (!this.isRefused(entry)) return;
      await this.tables.updateQueueEntry(entry.editId, {
        state: 'waiting',
        refusalCode: undefined,
      });
    });
  }

  discardRefusedEntry(entry: QueueEntry): Promise<void> {
    return this.tables.runWrite(async () => {
      if (!this.isRefused(entry)) return;
      await this.tables.deleteQueueEntries([entry]);
      await this.tables.deleteUnreferencedFiles();
    });
  }
}

export async function openLocalStore(
  storage: DeviceStorage,
  user: User,
  getPhoneTimeMs: () => number = Date.now
): Promise<LocalStore> {
  const tables = new StoreTables(storage, user, getPhoneTimeMs);
  await tables.loadTables();
  await tables.deleteUnreferencedFiles();
  return new LocalStore(tables);
}
