import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { getServices } from '@/shared/platform';

export type ServerPagePath = '/terms' | '/privacy' | '/account/recover';

/** Returns a function that shows one of the server's HTML pages in the in-app browser. */
export function useOpenServerPage(): (path: ServerPagePath) => void {
  return useMutation({
    mutationFn: (path: ServerPagePath) => openBrowserAsync(`${getServices().apiUrl}${path}`),
  }).mutate;
}
