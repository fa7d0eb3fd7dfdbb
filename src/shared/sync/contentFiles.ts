import { writeWholeFile, type FileStore } from '../storage';

class ContentReadError extends Error {
  readonly code = 'content_unreadable';
}

/** Immutable files that are named by content id. A file counts only once a row refers to it. */
export class ContentFiles {
  private readonly unreadableContentIds = new Set<string | undefined>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly directoryPath: string
  ) {}

  private getPath(contentId: string): string {
    return `${this.directoryPath}/${contentId}`;
  }

  async writeContent(contentId: string, content: object): Promise<void> {
    const fileContent = content instanceof Uint8Array ? content : JSON.stringify(content);
    await writeWholeFile(this.fileStore, this.getPath(contentId), fileContent);
    this.unreadableContentIds.delete(contentId);
  }

  async readJson<Content>(contentId: string): Promise<Content> {
    try {
      return JSON.parse(await this.fileStore.readText(this.getPath(contentId)));
    } catch (error) {
      this.unreadableContentIds.add(contentId);
      throw new ContentReadError(`Reading contentId=${contentId} failed`, { cause: error });
    }
  }

  /** True from a failed `readJson` until the file is written again. A power loss can cut a file. */
  isUnreadable(contentId: string | undefined): boolean {
    return this.unreadableContentIds.has(contentId);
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
