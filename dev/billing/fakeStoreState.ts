import { z } from 'zod';

/** AsyncStorage keys. In a browser they are localStorage keys, which the end-to-end tests set. */
export const STORE_OUTCOME_KEY = 'dev/storeOutcome';
export const STORE_RECEIPT_KEY = 'dev/storeReceipt';

/** The receipt formats of the development server's verifier. */
export const PAID_RECEIPT_PREFIX = 'fake-purchase:';
export const PENDING_RECEIPT_PREFIX = 'fake-pending:';

export const storeOutcomeSchema = z.enum(['succeed', 'cancel', 'refuse', 'pending', 'unavailable']);
export type StoreOutcome = z.infer<typeof storeOutcomeSchema>;
