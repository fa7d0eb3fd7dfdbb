export { useIsPremium } from './model/useIsPremium';
export { usePremiumGate } from './model/usePremiumGate';
