import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { buildRouteInSteps } from '@/entities/route';
import { runSteps } from '@/shared/lib/steps';
import { useSaveChanges, useSession } from '@/shared/session';
import { createNewRouteChange } from '@/shared/sync';

interface RouteRequest {
  name: string;
  /** Null creates a roadbook-only route. */
  trackId: string | null;
}

/** Creates a route, and replaces the current page with its detail page. */
export function useCreateRoute(): UseMutationResult<string, Error, RouteRequest> {
  const navigation = useNavigation();
  const { store, userId } = useSession();
  const saveChanges = useSaveChanges();
  return useMutation({
    async mutationFn({ name, trackId }: RouteRequest) {
      const track = trackId === null ? null : await store.readRecord('track', trackId);
      if (trackId !== null && !track) throw new Error(`Track ${trackId} does not exist`);
      const route = await runSteps(buildRouteInSteps({ ownerId: userId, name, track }));
      await saveChanges([createNewRouteChange(route, track)]);
      return route.id;
    },
    onSuccess: (routeId) => navigation.dispatch(StackActions.replace('RouteDetail', { routeId })),
  });
}
