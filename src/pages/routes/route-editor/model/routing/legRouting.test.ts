import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand';
import { convertToMeters, createPosition, drawDraft } from '@test/draftFactory';
import { ApiError, routeLeg, type LegRoute } from '@/shared/api';
import type { Draft } from '../draft/draft';
import { appendPoint, movePoint, reverseDraft } from '../draft/lineEdits';
import { commitEdit, createEditorState, redoEdit, undoEdit } from '../editorState';
import { joinLegs } from '../saving/draftChanges';
import { startLegRouting } from './legRouting';

jest.mock('@/shared/api/generated/client', () => ({ routeLeg: jest.fn() }));

/** Starts routing with a server that responds only when the test says so. */
function startEditor(initialDraft: Draft) {
  const requests: { resolve: (leg: LegRoute) => void; reject: (error: ApiError) => void }[] = [];
  jest
    .mocked(routeLeg)
    .mockImplementation(() => new Promise((resolve, reject) => requests.push({ resolve, reject })));
  const store = createStore(() => createEditorState(initialDraft));
  startLegRouting(store);
  return {
    store,
    requests,
    applyEdit: (editDraft: (draft: Draft) => Draft) =>
      store.setState((state) => commitEdit(state, editDraft)),
    listPointsM: () => joinLegs(store.getState().draft).points.map(convertToMeters).join(' '),
    async resolveRequest(index: number, ...pointsM: [x: number, y: number][]) {
      const points = pointsM.map(([x, y]) => createPosition(x, y));
      requests[index].resolve({ points, fallbackReason: null });
      await flushPromises();
    },
    async rejectRequest(index: number, code: string) {
      requests[index].reject(new ApiError(code, 'Request failed'));
      await flushPromises();
    },
  };
}

it('moves the control points onto the road', async () => {
  const editor = startEditor(drawDraft('dirt', [0], [1000]));

  await editor.resolveRequest(0, [0, 40], [500, 200], [1000, 40]);

  expect(editor.listPointsM()).toBe('0,40 500,200 1000,40');
});

it('joins two legs whose responses arrive in reverse order', async () => {
  const editor = startEditor(drawDraft('dirt', [0], [1000], [2000]));

  await editor.resolveRequest(1, [1000, 300], [2000, 300]);
  await editor.resolveRequest(0, [0, 300], [1000, 300]);

  expect(editor.listPointsM()).toBe('0,300 1000,300 2000,300');
});

it('keeps the end of a straight leg that is far from the road', async () => {
  const straightDraft = drawDraft('straight', [0], [1000]);
  const editor = startEditor(appendPoint(straightDraft, createPosition(2000), 'dirt'));

  await editor.resolveRequest(0, [1000, 300], [2000, 0]);

  expect(editor.listPointsM()).toBe('0,0 1000,0 1000,300 2000,0');
});

it('discards the response for a point that has moved since', async () => {
  const editor = startEditor(drawDraft('dirt', [0], [1000]));
  editor.applyEdit((draft) => movePoint(draft, 1, createPosition(2000), 'dirt'));

  await editor.resolveRequest(1, [0, 0], [2000, 0]);
  await editor.resolveRequest(0, [0, 0], [1000, 0]);

  expect(editor.listPointsM()).toBe('0,0 2000,0');
});

it('discards the response for a leg that was undone', async () => {
  const editor = startEditor(drawDraft('straight', [0], [1000]));
  editor.applyEdit((draft) => appendPoint(draft, createPosition(2000), 'dirt'));
  editor.store.setState(undoEdit);

  await editor.resolveRequest(0, [1000, 50], [2000, 50]);

  expect(editor.listPointsM()).toBe('0,0 1000,0');
});

it('routes a pending leg again after redo', async () => {
  const editor = startEditor(drawDraft('dirt', [0]));
  editor.applyEdit((draft) => appendPoint(draft, createPosition(1000), 'dirt'));
  editor.store.setState(undoEdit);
  editor.store.setState(redoEdit);

  await editor.resolveRequest(1, [0, 50], [1000, 50]);

  expect(editor.listPointsM()).toBe('0,50 1000,50');
});

it('adds no undo step for a response', async () => {
  const editor = startEditor(drawDraft('dirt', [0], [1000]));

  await editor.resolveRequest(0, [0, 50], [1000, 50]);

  expect(editor.store.getState().undoStack).toEqual([]);
});

it('sends at most three requests at once', () => {
  const editor = startEditor(drawDraft('dirt', [0], [100], [200], [300], [400], [500]));

  expect(editor.requests).toHaveLength(3);
});

it.each([
  ['offline', 'offline'],
  ['leg_too_long', 'leg_too_long'],
  ['timeout', 'request_failed'],
])('records the error %s as the fallback reason %s', async (code, expectedStatus) => {
  const editor = startEditor(drawDraft('dirt', [0], [1000]));

  await editor.rejectRequest(0, code);

  expect(editor.store.getState().draft.legs[0].status).toBe(expectedStatus);
});

it('keeps the roads of a leg that is reversed offline', async () => {
  const editor = startEditor(drawDraft('dirt', [0], [1000]));
  await editor.resolveRequest(0, [0, 0], [500, 200], [1000, 0]);
  editor.applyEdit(reverseDraft);

  await editor.rejectRequest(1, 'offline');

  expect(editor.listPointsM()).toBe('1000,0 500,200 0,0');
});
