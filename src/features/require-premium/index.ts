export { usePremiumGate } from './model/usePremiumGate';
