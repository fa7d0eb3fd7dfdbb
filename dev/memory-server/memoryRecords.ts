import type { Changes, User } from '@/shared/api';
import type { Records, RecordType } from '@/shared/sync';
import { MemoryServerError, type MemoryRequest } from './memoryRequest';

interface StoredRecord {
  recordType: RecordType;
  record: Records[RecordType];
  isDeleted: boolean;
  changeNumber: number;
}

/** One user's records, with the server's rules for replayed and conflicting edits. */
export class MemoryRecords {
  private readonly recordsById = new Map<string, StoredRecord>();
  private readonly editTimesMsById = new Map<string, number>();
  private readonly receivedEditIds = new Set<string>();
  private changeCount = 0;

  constructor(
    public user: User,
    private readonly getTimeMs: () => number
  ) {}

  findRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    includesDeleted: boolean = false
  ): Records[Type] | null {
    const stored = this.recordsById.get(id);
    if (stored?.recordType !== recordType || (stored.isDeleted && !includesDeleted)) return null;
    return stored.record as Records[Type];
  }

  getRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    includesDeleted: boolean = false
  ): Records[Type] {
    const record = this.findRecord(recordType, id, includesDeleted);
    if (!record) throw new MemoryServerError(404, 'not_found');
    return record;
  }

  saveRecord<Type extends RecordType>(
    recordType: Type,
    record: Records[Type],
    isDeleted: boolean = false
  ): void {
    this.recordsById.set(record.id, {
      recordType,
      record,
      isDeleted,
      changeNumber: ++this.changeCount,
    });
  }

  listRecords<Type extends RecordType>(
    recordType: Type,
    ids: string[] = [...this.recordsById.keys()]
  ): Records[Type][] {
    return ids.flatMap((id) => this.findRecord(recordType, id) ?? []);
  }

  applyOnce({ editId }: MemoryRequest['query'], writeChanges: () => void): void {
    if (this.receivedEditIds.has(editId)) return;
    writeChanges();
    if (editId) this.receivedEditIds.add(editId);
  }

  applyEdit(recordId: string, query: MemoryRequest['query'], writeRecord: () => void): void {
    this.applyOnce(query, () => {
      const editedAtMs = Math.min(
        query.editedAt ? Date.parse(query.editedAt) : Infinity,
        this.getTimeMs()
      );
      if (editedAtMs < (this.editTimesMsById.get(recordId) ?? -Infinity)) return;
      writeRecord();
      this.editTimesMsById.set(recordId, editedAtMs);
    });
  }

  /** The client's schema strips the content from the records. */
  listChanges(cursor: number, limit: number): Changes {
    const changedRecords = [...this.recordsById.values()]
      .filter(({ changeNumber }) => changeNumber > cursor)
      .sort((first, second) => first.changeNumber - second.changeNumber)
      .slice(0, limit);
    const ids = changedRecords.map(({ record }) => record.id);
    return {
      user: this.user,
      tracks: this.listRecords('track', ids),
      routes: this.listRecords('route', ids),
      rides: this.listRecords('ride', ids),
      places: this.listRecords('place', ids),
      deletions: changedRecords
        .filter(({ isDeleted }) => isDeleted)
        .map(({ recordType, record }) => ({ recordType, recordId: record.id })),
      cursor: changedRecords.at(-1)?.changeNumber ?? cursor,
      hasMore: changedRecords.length === limit,
      serverTime: new Date(this.getTimeMs()).toISOString(),
    };
  }
}
