import { z } from 'zod';
import { pageLimitSchema } from '../../common/pagination';
import { idSchema, timestampSchema } from '../../common/schemas';
import { placeSchema } from '../places/schemas';
import { rideSummarySchema } from '../rides/schemas';
import { routeSummarySchema } from '../routes/schemas';
import { trackSummarySchema } from '../tracks/schemas';
import { userSchema } from '../users/schemas';

export const FEED_RECORD_TYPES = ['track', 'route', 'ride', 'place'] as const;

export const changesQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  limit: pageLimitSchema,
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changesSchema = z
  .object({
    user: userSchema,
    tracks: z.array(trackSummarySchema),
    routes: z.array(routeSummarySchema),
    rides: z.array(rideSummarySchema),
    places: z.array(placeSchema),
    deletions: z.array(z.object({ recordType: z.enum(FEED_RECORD_TYPES), recordId: idSchema })),
    cursor: z.int().meta({ description: 'The `cursor` of the next request.' }),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'Changes' });
export type Changes = z.infer<typeof changesSchema>;
