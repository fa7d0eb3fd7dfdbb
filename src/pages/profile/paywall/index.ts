export { usePurchaseReconciliation } from './model/usePurchaseReconciliation';
export { PaywallPage } from './ui/PaywallPage';
