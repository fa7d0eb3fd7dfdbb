export function isPremiumActive(premiumUntil: string | null, nowMs: number): boolean {
  return premiumUntil !== null && Date.parse(premiumUntil) > nowMs;
}
