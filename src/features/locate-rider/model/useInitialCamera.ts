import { useMemo } from 'react';
import type { MapCamera } from '@/shared/map';
import { useSummaries } from '@/shared/session';
import { selectInitialCamera } from './initialCamera';
import { useRiderPosition } from './useRiderPosition';

/**
 * Returns the camera of a map that has no content yet. It never shows a permission prompt, and it
 * changes when a fix arrives.
 */
export function useInitialCamera(): MapCamera {
  const { position } = useRiderPosition();
  const routes = useSummaries('route');
  const places = useSummaries('place');
  return useMemo(
    () => selectInitialCamera(position, [...routes, ...places]),
    [position, routes, places]
  );
}
