import { File } from 'expo-file-system';
import { expoFileStore, getFileStoreUri } from './expoFileStore';

// jest-expo backs expo-file-system with the package's own in-memory file system.
afterEach(() => expoFileStore.deleteDirectory('users'));

it('creates the missing directories of a file', async () => {
  await expoFileStore.writeFile('users/a/content/track', 'Café');

  expect(await expoFileStore.readText('users/a/content/track')).toBe('Café');
});

it('stores bytes unchanged', async () => {
  await expoFileStore.writeFile('users/tile.png', new Uint8Array([137, 0, 255]));

  expect([...(await expoFileStore.readBytes('users/tile.png'))]).toEqual([137, 0, 255]);
});

it('replaces the whole content of a file', async () => {
  await expoFileStore.writeFile('users/track', 'long content');

  await expoFileStore.writeFile('users/track', 'short');

  expect(await expoFileStore.readText('users/track')).toBe('short');
});

it('appends to a file that did not exist', async () => {
  await expoFileStore.appendText('users/a/log', 'first\n');
  await expoFileStore.appendText('users/a/log', 'second\n');

  expect(await expoFileStore.readText('users/a/log')).toBe('first\nsecond\n');
});

it('rejects reading a missing file', async () => {
  await expect(expoFileStore.readText('users/missing')).rejects.toThrow();
});

it('lists the names of direct files and directories', async () => {
  await expoFileStore.writeFile('users/file', '');
  await expoFileStore.writeFile('users/pack/15/1/2.png', '');

  expect((await expoFileStore.listNames('users')).sort()).toEqual(['file', 'pack']);
});

it('lists no names for a missing directory', async () => {
  expect(await expoFileStore.listNames('users/missing')).toEqual([]);
});

it('deletes a directory with its content and keeps its sibling', async () => {
  await expoFileStore.writeFile('users/a/content/track', '');
  await expoFileStore.writeFile('users/b/content/track', '');

  await expoFileStore.deleteDirectory('users/a/');

  expect(await expoFileStore.listNames('users')).toEqual(['b']);
});

it('ignores the deletion of a missing file', async () => {
  await expect(expoFileStore.deleteFile('users/missing')).resolves.toBeUndefined();
});

it('returns the URI at which a file was written', async () => {
  await expoFileStore.writeFile('users/pack/15/1/2.png', 'tile');

  expect(await new File(getFileStoreUri('users/pack/15/1/2.png')).text()).toBe('tile');
});
