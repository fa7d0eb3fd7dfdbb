import { isPremiumActive } from '@dustbook/core/premium';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCurrentUser } from '@/shared/session';

interface PremiumGate {
  isLocked: boolean;
  /** Runs `action` now for a premium rider, and otherwise after a purchase. */
  runWithPremium: (action: () => void) => void;
}

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const { premiumUntil } = useCurrentUser();
  const [mountTimeMs] = useState(Date.now);
  return {
    isLocked: !isPremiumActive(premiumUntil, mountTimeMs),
    runWithPremium: (action) =>
      isPremiumActive(premiumUntil, Date.now()) ? action() : navigation.navigate('Paywall'),
  };
}
