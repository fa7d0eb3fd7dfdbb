import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import {
  addSpeedZone,
  addWaypoint,
  createPosition,
  createTrack,
  drawDraft,
} from '@test/draftFactory';
import { EMPTY_DRAFT, type Draft } from '../draft/draft';
import { createInitialDraft } from '../draft/initialDraft';
import { appendPoint, reverseDraft } from '../draft/lineEdits';
import { DraftFiles } from './draftFiles';

const DIRECTORY_PATH = 'drafts/new';
const draft = addSpeedZone(addWaypoint(drawDraft('dirt', [0], [1000], [2000]), 300), 500, 900);

const createImportedDraft = (pointCount: number) =>
  createInitialDraft({ route: null, track: createTrack(pointCount) });

function createStorage() {
  const fileStore = createMemoryFileStore();
  const openFiles = (initialDraft: Draft = EMPTY_DRAFT) =>
    new DraftFiles(fileStore, DIRECTORY_PATH, initialDraft);
  return { fileStore, openFiles };
}

it('reads the draft that an earlier process wrote', async () => {
  const { openFiles } = createStorage();

  await openFiles().writeDraft(draft);

  expect(await openFiles().readDraft()).toEqual(draft);
});

it('reads the previous draft when the latest write was interrupted', async () => {
  const { fileStore, openFiles } = createStorage();
  await openFiles().writeDraft(draft);

  await fileStore.writeFile(`${DIRECTORY_PATH}/manifest-2.json`, '{"start":');

  expect(await openFiles().readDraft()).toEqual(draft);
});

it('writes under 4 kB for an edit of a 50,000-point track', async () => {
  const { fileStore, openFiles } = createStorage();
  const writeFile = jest.spyOn(fileStore, 'writeFile');
  const initialDraft = createImportedDraft(50_000);
  const editedDraft = appendPoint(reverseDraft(initialDraft), createPosition(0, 500), 'straight');

  await openFiles(initialDraft).writeDraft(editedDraft);

  expect(writeFile.mock.calls.map(([, content]) => content).join('').length).toBeLessThan(4000);
});

it('deletes the files that the draft no longer uses', async () => {
  const { fileStore, openFiles } = createStorage();
  const files = openFiles();
  await files.writeDraft(draft);

  await files.writeDraft(drawDraft('dirt', [0]));

  expect(await fileStore.listNames(DIRECTORY_PATH)).toEqual(['manifest-2.json']);
});

it('has no draft after every edit was undone', async () => {
  const files = createStorage().openFiles();
  await files.writeDraft(draft);

  await files.writeDraft(EMPTY_DRAFT);

  expect(await files.readDraft()).toBeNull();
});

it('has no draft after the track that it refers to was replaced', async () => {
  const { openFiles } = createStorage();
  const initialDraft = createImportedDraft(100);
  await openFiles(initialDraft).writeDraft(reverseDraft(initialDraft));

  expect(await openFiles(createImportedDraft(100)).readDraft()).toBeNull();
});

it('rejects with storage_write_failed when a write fails', async () => {
  const { fileStore, openFiles } = createStorage();
  jest.spyOn(fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(openFiles().writeDraft(draft)).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
});
