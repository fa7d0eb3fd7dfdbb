/** The id of the annual plan in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'dustbook_premium_annual';

export function isPremiumActive(premiumUntil: string | null, nowMs: number): boolean {
  return premiumUntil !== null && Date.parse(premiumUntil) > nowMs;
}
