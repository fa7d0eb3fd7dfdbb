import { isPremiumActive } from '@dustbook/core/premium';
import { PremiumRequiredError } from '../errors';
import type { AuthenticatedUser } from './repository';

export function requirePremium({ premiumUntil }: AuthenticatedUser): void {
  if (!isPremiumActive(premiumUntil, Date.now())) throw new PremiumRequiredError(premiumUntil);
}
