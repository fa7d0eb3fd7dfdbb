export {
  completePendingPayment,
  fakeBilling,
  readStoreOutcome,
  writeStoreOutcome,
} from './fakeBilling';
