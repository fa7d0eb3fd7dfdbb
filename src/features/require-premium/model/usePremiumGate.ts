import { isPremiumActive } from '@dustbook/core/premium';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '@/shared/session';
import type { LocalStore } from '@/shared/sync';
import { useIsPremium } from './useIsPremium';

interface PremiumGate {
  isLocked: boolean;
  /** Runs `action` now for a premium rider, and otherwise after a purchase. */
  runWithPremium: (action: () => void) => void;
}

function hasPremiumNow(store: LocalStore): boolean {
  return isPremiumActive(store.getUser().premiumUntil, Date.now());
}

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const { store } = useSession();
  const isPremium = useIsPremium();

  function runWithPremium(action: () => void): void {
    if (hasPremiumNow(store)) return action();
    // The second tap of a double tap would run the action twice.
    if (!navigation.isFocused()) return;
    // This page has the focus again when the paywall closes, with or without a purchase.
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (hasPremiumNow(store)) action();
    });
    navigation.navigate('Paywall');
  }

  return { isLocked: !isPremium, runWithPremium };
}
