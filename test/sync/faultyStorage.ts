import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { createMemoryKeyValueStore } from '@dev/storage/memoryKeyValueStore';
import type { DeviceStorage } from '@/shared/storage';

/** A phone's storage, which can fill up, and whose process can be killed before any write. */
export class FaultyStorage implements DeviceStorage {
  isFull = false;
  isKilled = false;
  private remainingWriteCount = Infinity;
  private readonly values = createMemoryKeyValueStore();
  private readonly files = createMemoryFileStore();

  readonly keyValueStore: DeviceStorage['keyValueStore'] = {
    ...this.values,
    multiSet: (pairs) =>
      this.isFull
        ? Promise.reject(new Error('SQLITE_FULL'))
        : this.runWrite(() => this.values.multiSet(pairs)),
    multiRemove: (keys) => this.runWrite(() => this.values.multiRemove(keys)),
  };

  readonly fileStore: DeviceStorage['fileStore'] = {
    ...this.files,
    // A file is not written atomically, so a failure leaves its first half.
    writeFile: async (path, content) => {
      await this.runWrite(() => this.files.writeFile(path, content.slice(0, content.length / 2)));
      if (this.isFull) throw new Error('ENOSPC');
      await this.runWrite(() => this.files.writeFile(path, content));
    },
    deleteFile: (path) => this.runWrite(() => this.files.deleteFile(path)),
    deleteDirectory: (path) => this.runWrite(() => this.files.deleteDirectory(path)),
  };

  /** Every write after the next `writeCount` is lost, until `restartProcess`. */
  killAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  restartProcess() {
    this.remainingWriteCount = Infinity;
    this.isKilled = false;
  }

  private async runWrite(writeData: () => Promise<void>) {
    this.isKilled = this.remainingWriteCount === 0;
    if (this.isKilled) throw new Error('The process was killed');
    this.remainingWriteCount--;
    await writeData();
  }
}
