import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { runSteps } from '@/shared/lib/steps';
import { useSaveChanges, useSession } from '@/shared/session';
import { readEditorSource, type OpenedEditor } from '../useOpenedEditor';
import { buildDraftChanges } from './draftChanges';

/** The mutation takes the name of a new route, and resolves to the id of the saved route. */
export function useSaveDraft({
  source,
  editorStore,
  draftFiles,
}: OpenedEditor): UseMutationResult<string, Error, string> {
  const { store, userId } = useSession();
  const saveChanges = useSaveChanges();
  return useMutation({
    async mutationFn(newRouteName: string) {
      // A conversion or another phone can have changed the records since the editor was opened.
      const { route, track } = await readEditorSource(store, {
        routeId: source.route?.id,
        trackId: source.track?.id,
      });
      const saveSteps = buildDraftChanges({
        route,
        track,
        draft: editorStore.getState().draft,
        ownerId: userId,
        name: route?.name ?? newRouteName,
        allRoutes: store.listSummaries('route'),
      });
      const { routeId, changes } = await runSteps(saveSteps);
      if (changes.length > 0) await saveChanges(changes);
      await draftFiles.deleteDraft();
      return routeId;
    },
  });
}
