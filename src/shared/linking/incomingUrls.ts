import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

const pendingUrls = new Set<string>();
const subscribers = new Set<() => void>();

export function receiveUrl(url: string): void {
  // Otherwise the next launch of the activity in the same Android process delivers it again.
  Linking.clearInitialURL();
  pendingUrls.add(url);
  subscribers.forEach((notifySubscriber) => notifySubscriber());
}

/** Collects the URLs that open the app. It is mounted above the session, so they outlast sign-in. */
export function useIncomingUrlListener(): void {
  useEffect(() => {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) receiveUrl(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);
}

/**
 * Calls `onOpen` once for each URL for which `parseUrl` does not return null, including those that
 * arrived before the caller was mounted.
 */
export function useIncomingUrl<Target>(
  parseUrl: (url: string) => Target | null,
  onOpen: (target: Target) => void
): void {
  const claimPendingUrls = useEffectEvent(() => {
    for (const url of [...pendingUrls]) {
      const target = parseUrl(url);
      if (target === null) continue;
      pendingUrls.delete(url);
      onOpen(target);
    }
  });

  useEffect(() => {
    const subscriber = (): void => claimPendingUrls();
    subscribers.add(subscriber);
    subscriber();
    return () => void subscribers.delete(subscriber);
  }, []);
}
