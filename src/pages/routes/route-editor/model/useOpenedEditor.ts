import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { runSteps } from '@/shared/lib/steps';
import type { PageProps, ScreenParams } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useSession, type ActiveSession } from '@/shared/session';
import type { LocalStore } from '@/shared/sync';
import type { Draft } from './draft/draft';
import { createInitialDraftInSteps, type EditorSource } from './draft/initialDraft';
import { createEditorState, type EditorStore } from './editorState';
import { getDraftDirectoryPath } from './storage/draftDirectories';
import { DraftFiles } from './storage/draftFiles';

type EditorParams = ScreenParams['RouteEditor'];

/** What happened to the stored draft. An outdated one refers to a track that has been replaced. */
export type DraftNotice = 'restoredDraft' | 'outdatedDraft';

export interface OpenedEditor {
  source: EditorSource;
  editorStore: EditorStore;
  draftFiles: DraftFiles;
  draftNotice: DraftNotice | null;
}

export async function readEditorSource(
  store: LocalStore,
  params: EditorParams
): Promise<EditorSource> {
  const route = params.routeId ? await store.readRecord('route', params.routeId) : null;
  const trackId = route ? route.trackId : params.trackId;
  return { route, track: trackId ? await store.readRecord('track', trackId) : null };
}

async function restoreDraft(
  draftFiles: DraftFiles
): Promise<{ draft?: Draft; draftNotice: DraftNotice | null }> {
  if (!(await draftFiles.hasManifest())) return { draftNotice: null };
  const draft = await draftFiles.readDraft();
  if (draft) return { draft, draftNotice: 'restoredDraft' };
  await draftFiles.deleteDraft();
  return { draftNotice: 'outdatedDraft' };
}

async function openEditor(
  { store, userId }: ActiveSession,
  params: EditorParams
): Promise<OpenedEditor | null> {
  const recordId = params.routeId ?? params.trackId;
  const source = await readEditorSource(store, params);
  if (recordId && !source.route && !source.track) return null;

  const initialDraft = await runSteps(createInitialDraftInSteps(source));
  const directoryPath = getDraftDirectoryPath(userId, recordId);
  const draftFiles = new DraftFiles(getServices().fileStore, directoryPath, initialDraft);
  const { draft, draftNotice } = await restoreDraft(draftFiles);
  return {
    source,
    editorStore: createStore(() => createEditorState(initialDraft, draft)),
    draftFiles,
    draftNotice,
  };
}

/** Loads once per opened page, so that a sync never replaces the draft. Null means a deleted record. */
export function useOpenedEditor({
  key: pageKey,
  params,
}: PageProps<'RouteEditor'>['route']): UseQueryResult<OpenedEditor | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['routeEditor', pageKey],
    queryFn: () => openEditor(session, params),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}
