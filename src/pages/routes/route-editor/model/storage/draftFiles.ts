import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { StorageWriteError, type FileStore } from '@/shared/storage';
import type { Draft } from '../draft/draft';
import type { DraftLeg } from '../draft/draftLeg';
import { createLegLine, type LegLine } from '../draft/legLine';
import { createDraftManifest, draftManifestSchema, linePointsSchema } from './draftManifest';

const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;

const getManifestName = (revision: number): string => `manifest-${revision}.json`;
const getLineName = (lineId: string): string => `line-${lineId}.json`;

/**
 * Stores one unsaved draft as a manifest and one file per edited line. The lines of `initialDraft`
 * are only referenced. Writes are not atomic, so old files are deleted after the new ones are complete.
 */
export class DraftFiles {
  private readonly mutex = new Mutex();
  private readonly initialLinesById: Map<string, LegLine>;
  /** The lines that the latest complete manifest has in files. */
  private storedLineIds = new Set<string>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly directoryPath: string,
    private readonly initialDraft: Draft
  ) {
    this.initialLinesById = new Map(initialDraft.legs.map(({ line }) => [line.id, line]));
  }

  async hasManifest(): Promise<boolean> {
    return listRevisions(await this.fileStore.listNames(this.directoryPath)).length > 0;
  }

  /** Returns null without a stored draft, or when the track that it refers to has since been replaced. */
  async readDraft(): Promise<Draft | null> {
    const fileNames = await this.fileStore.listNames(this.directoryPath);
    for (const revision of listRevisions(fileNames)) {
      const draft = await this.readRevision(revision, fileNames);
      if (!draft) continue;
      this.storedLineIds = new Set(this.listEditedLines(draft).map(({ id }) => id));
      return draft;
    }
    return null;
  }

  async writeDraft(draft: Draft): Promise<void> {
    if (draft === this.initialDraft) return this.deleteDraft();
    try {
      await this.mutex.runExclusive(() => this.writeRevision(draft));
    } catch (error) {
      throw new StorageWriteError(this.directoryPath, error);
    }
  }

  deleteDraft(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.storedLineIds.clear();
      return this.fileStore.deleteDirectory(this.directoryPath);
    });
  }

  private getPath(fileName: string): string {
    return `${this.directoryPath}/${fileName}`;
  }

  private listEditedLines({ legs }: Draft): LegLine[] {
    return legs.map(({ line }) => line).filter(({ id }) => !this.initialLinesById.has(id));
  }

  /** Returns null for a partly written file. A read error rejects. */
  private async readJson<Value>(fileName: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.fileStore.readText(this.getPath(fileName));
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  private async readLine(lineId: string, fileNames: string[]): Promise<LegLine | null> {
    if (!fileNames.includes(getLineName(lineId))) return this.initialLinesById.get(lineId) ?? null;
    const points = await this.readJson(getLineName(lineId), linePointsSchema);
    return points && createLegLine(points, lineId);
  }

  private async readRevision(revision: number, fileNames: string[]): Promise<Draft | null> {
    const manifest = await this.readJson(getManifestName(revision), draftManifestSchema);
    if (!manifest) return null;
    const legs: DraftLeg[] = [];
    for (const { lineId, ...leg } of manifest.legs) {
      const line = await this.readLine(lineId, fileNames);
      if (!line) return null;
      legs.push({ ...leg, line });
    }
    return { ...manifest, legs };
  }

  private writeJson(fileName: string, value: object): Promise<void> {
    return this.fileStore.writeFile(this.getPath(fileName), JSON.stringify(value));
  }

  private async writeRevision(draft: Draft): Promise<void> {
    const oldFileNames = await this.fileStore.listNames(this.directoryPath);
    const lines = this.listEditedLines(draft);
    for (const { id, positions } of lines) {
      if (!this.storedLineIds.has(id)) await this.writeJson(getLineName(id), positions);
    }
    const revision = (listRevisions(oldFileNames).at(0) ?? 0) + 1;
    await this.writeJson(getManifestName(revision), createDraftManifest(draft));
    this.storedLineIds = new Set(lines.map(({ id }) => id));

    const lineNames = new Set(lines.map(({ id }) => getLineName(id)));
    for (const fileName of oldFileNames) {
      if (!lineNames.has(fileName)) await this.fileStore.deleteFile(this.getPath(fileName));
    }
  }
}

/** Returns the revisions of the manifests among `fileNames`, newest first. */
function listRevisions(fileNames: string[]): number[] {
  return fileNames
    .flatMap((fileName) => MANIFEST_NAME_PATTERN.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}
