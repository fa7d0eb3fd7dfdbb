import { parseChunkedJson, stringifyChunkedJson } from '../lib/json';
import { runSteps } from '../lib/steps';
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
    const fileContent =
      content instanceof Uint8Array ? content : await runSteps(stringifyChunkedJson(content));
    await writeWholeFile(this.fileStore, this.getPath(contentId), fileContent);
    this.unreadableContentIds.delete(contentId);
  }

  private async parseFile<Content>(contentId: string): Promise<{ text: string; content: Content }> {
    try {
      const text = await this.fileStore.readText(this.getPath(contentId));
      return { text, content: await runSteps(parseChunkedJson<Content>(text)) };
    } catch (error) {
      this.unreadableContentIds.add(contentId);
      throw new ContentReadError(`Reading contentId=${contentId} failed`, { cause: error });
    }
  }

  async readJson<Content>(contentId: string): Promise<Content> {
    return (await this.parseFile<Content>(contentId)).content;
  }

  /** Like `readJson`, it rejects for a truncated file. */
  async readJsonText(contentId: string): Promise<string> {
    return (await this.parseFile(contentId)).text;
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
