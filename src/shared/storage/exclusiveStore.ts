import { Mutex } from 'async-mutex';

/** The base of a store whose reads and writes run one at a time, in the order of their calls. */
export class ExclusiveStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private isClosed = false;

  /** No file is deleted while `readData` runs. */
  runRead<Result>(readData: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(readData);
  }

  /** Also notifies the listeners when `writeData` fails, because its earlier writes stand. */
  async runWrite<Result>(writeData: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error('runWrite was called after closeStore');
    try {
      return await this.mutex.runExclusive(writeData);
    } finally {
      for (const listener of this.listeners) listener();
    }
  }

  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Refuses later writes, so that a response in flight cannot store data after a logout. */
  closeStore(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }
}
