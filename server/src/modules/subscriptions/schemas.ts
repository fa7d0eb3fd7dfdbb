import { z } from 'zod';
import { idSchema, timestampSchema } from '../../common/schemas';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['app_store', 'google_play']).meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

export const receiptInputSchema = z
  .object({
    store: storeSchema,
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH).meta({
      description: "Apple's signed transaction (JWS), or Google's purchase token.",
    }),
  })
  .meta({ id: 'ReceiptInput' });
export type ReceiptInput = z.infer<typeof receiptInputSchema>;

const subscriptionSchema = z
  .object({
    userId: idSchema,
    plan: z.enum(['annual']),
    store: storeSchema,
    status: z.enum(['active', 'canceled', 'expired']).meta({
      description: '`canceled` grants premium until `periodEnd` and does not renew.',
    }),
    periodEnd: timestampSchema,
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionStateSchema = z
  .object({
    premiumUntil: timestampSchema.or(z.null()),
    subscription: subscriptionSchema.or(z.null()),
  })
  .meta({ id: 'SubscriptionState' });
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;
