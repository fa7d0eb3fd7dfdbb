import { isPremiumActive } from '@dustbook/core/premium';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCurrentUser } from '@/shared/session';

/** A longer delay overflows the timer, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
/** A timer can fire slightly before its time on the wall clock. */
const TIMER_MARGIN_MS = 100;

function addExpiryListener(premiumUntil: string | null, listener: () => void): () => void {
  if (premiumUntil === null) return () => {};
  const delayMs = Math.max(0, Date.parse(premiumUntil) - Date.now()) + TIMER_MARGIN_MS;
  const timer = setTimeout(listener, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  // Timers pause in the background.
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Reads the stored `premiumUntil`, so it works offline. It renders again when that time passes. */
export function useIsPremium(): boolean {
  const { premiumUntil } = useCurrentUser();
  const subscribeToExpiry = useCallback(
    (listener: () => void) => addExpiryListener(premiumUntil, listener),
    [premiumUntil]
  );
  return useSyncExternalStore(subscribeToExpiry, () => isPremiumActive(premiumUntil, Date.now()));
}
