import { StorageWriteError, type FileStore } from '../storage';

/** Immutable files that are named by content id. A file counts only once a row refers to it. */
export class ContentFiles {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directoryPath: string
  ) {}

  private getPath(contentId: string): string {
    return `${this.directoryPath}/${contentId}`;
  }

  async writeContent(contentId: string, content: object): Promise<void> {
    const path = this.getPath(contentId);
    try {
      await this.fileStore.writeFile(
        path,
        content instanceof Uint8Array ? content : JSON.stringify(content)
      );
    } catch (error) {
      throw new StorageWriteError(path, error);
    }
  }

  async readJson<Content>(contentId: string): Promise<Content> {
    return JSON.parse(await this.fileStore.readText(this.getPath(contentId)));
  }

  readBytes(contentId: string): Promise<Uint8Array<ArrayBuffer>> {
    return this.fileStore.readBytes(this.getPath(contentId));
  }

  async deleteOtherFiles(referencedContentIds: Set<string | undefined>): Promise<void> {
    for (const contentId of await this.fileStore.listNames(this.directoryPath)) {
      if (!referencedContentIds.has(contentId))
        await this.fileStore.deleteFile(this.getPath(contentId));
    }
  }
}
