import { StorageWriteError, type DeviceStorage } from './userStorage';

type KeyValueStore = DeviceStorage['keyValueStore'];

/** The AsyncStorage rows below one key prefix, mirrored in memory. Memory changes only after a write has succeeded. */
export class RowTable<Row> {
  private readonly rows = new Map<string, Row>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string
  ) {}

  async loadRows(): Promise<void> {
    const keys = (await this.keyValueStore.getAllKeys()).filter((key) =>
      key.startsWith(this.keyPrefix)
    );
    for (const [key, value] of await this.keyValueStore.multiGet(keys)) {
      // A row that cannot be read must not count as absent: it can be an unsent edit.
      if (value === null) throw new Error(`AsyncStorage lists key=${key} but returned no value`);
      this.rows.set(key.slice(this.keyPrefix.length), JSON.parse(value));
    }
  }

  findRow(id: string): Row | undefined {
    return this.rows.get(id);
  }

  listRows(): Row[] {
    return [...this.rows.values()];
  }

  async saveRows(rows: [id: string, row: Row][]): Promise<void> {
    if (rows.length === 0) return;
    try {
      await this.keyValueStore.multiSet(
        rows.map(([id, row]) => [this.keyPrefix + id, JSON.stringify(row)])
      );
    } catch (error) {
      throw new StorageWriteError(this.keyPrefix, error);
    }
    for (const [id, row] of rows) this.rows.set(id, row);
  }

  async deleteRows(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    try {
      await this.keyValueStore.multiRemove(ids.map((id) => this.keyPrefix + id));
    } catch (error) {
      throw new StorageWriteError(this.keyPrefix, error);
    }
    for (const id of ids) this.rows.delete(id);
  }
}
