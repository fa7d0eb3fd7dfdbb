import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { runSteps } from '@/shared/lib/steps';
import { useSaveChanges, useSession } from '@/shared/session';
import { buildImportChanges, type ImportRequest } from './importChanges';

export interface SavedImport {
  routeIds: string[];
  placeCount: number;
}

/** Queues the whole import in one write, so that a failure stores nothing. */
export function useSaveImport(): UseMutationResult<SavedImport, Error, ImportRequest> {
  const { userId } = useSession();
  const saveChanges = useSaveChanges();
  return useMutation({
    async mutationFn(request: ImportRequest) {
      const changes = await runSteps(buildImportChanges(request, userId));
      await saveChanges(changes);
      const routeChanges = changes.filter(({ recordType }) => recordType === 'route');
      return {
        routeIds: routeChanges.map(({ recordId }) => recordId),
        placeCount: request.plan.places.length,
      };
    },
  });
}
