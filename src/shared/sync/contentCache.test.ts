import { randomUUID } from 'node:crypto';
import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import type { Route } from '../api';
import type { QueuedChange } from './changes';
import { ContentCache } from './contentCache';
import { ContentFiles } from './contentFiles';

let files: ContentFiles;
let cache: ContentCache;

beforeEach(() => {
  files = new ContentFiles(createMemoryFileStore(), 'content');
  cache = new ContentCache(files);
});

async function readRoute(route: Route, changes: QueuedChange[] = []) {
  await files.writeContent(route.contentId, route);
  return (await cache.readContent('route', route.contentId, changes)) as Route;
}

function buildNoteDeletion(noteIndex: number): QueuedChange {
  const { id: recordId, notes } = sampleRoute;
  const itemId = notes[noteIndex].id;
  return { kind: 'deleteNote', recordType: 'route', recordId, itemId, totals: sampleRoute };
}

const firstDeletion = buildNoteDeletion(1);
const secondDeletion = buildNoteDeletion(2);

it('returns the same notes while the queued changes stay the same', async () => {
  const { notes } = await readRoute(sampleRoute, [firstDeletion]);

  expect((await readRoute(sampleRoute, [firstDeletion])).notes).toBe(notes);
});

it('applies a new change after the earlier ones', async () => {
  await readRoute(sampleRoute, [firstDeletion]);

  const { notes } = await readRoute(sampleRoute, [firstDeletion, secondDeletion]);

  expect(notes).toHaveLength(sampleRoute.notes.length - 2);
});

it('reverts a change that has left the queue', async () => {
  await readRoute(sampleRoute, [firstDeletion]);

  const { notes } = await readRoute(sampleRoute, [secondDeletion]);

  expect(notes[1].id).toBe(sampleRoute.notes[1].id);
});

it('returns the same geometry for new content of the same version', async () => {
  const { geometry } = await readRoute(sampleRoute);

  expect((await readRoute({ ...sampleRoute, contentId: randomUUID() })).geometry).toBe(geometry);
});

it.each([
  ['a new version', 1, 2],
  ['a draft', 0, 0],
])('returns the new geometry of %s', async (_subject, previousVersion, version) => {
  const geometry = sampleRoute.geometry.slice(0, 2);
  await readRoute({ ...sampleRoute, version: previousVersion });

  const route = await readRoute({ ...sampleRoute, contentId: randomUUID(), version, geometry });

  expect(route.geometry).toEqual(geometry);
});
