import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { deleteOrphanedDrafts, getDraftDirectoryPath } from './draftDirectories';

it.each([
  ['deletes the draft of a deleted record', 'deleted', []],
  ['keeps the draft of an existing record', 'existing', ['manifest-1.json']],
  ['keeps the draft of a new route', undefined, ['manifest-1.json']],
])('%s', async (_title, recordId, expectedNames) => {
  const fileStore = createMemoryFileStore();
  const directoryPath = getDraftDirectoryPath('rider', recordId);
  await fileStore.writeFile(`${directoryPath}/manifest-1.json`, '{}');

  await deleteOrphanedDrafts(fileStore, 'rider', ['existing']);

  expect(await fileStore.listNames(directoryPath)).toEqual(expectedNames);
});
