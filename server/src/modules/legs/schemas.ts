import { z } from 'zod';
import { positionSchema } from '../../common/schemas';

export const legRouteInputSchema = z
  .object({ from: positionSchema, to: positionSchema, mode: z.enum(['dirt', 'shortest']) })
  .meta({ id: 'LegRouteInput' });
export type LegRouteInput = z.infer<typeof legRouteInputSchema>;

export const legRouteSchema = z
  .object({
    points: z.array(positionSchema).min(2).meta({
      description:
        'The line along the roads, between the road positions nearest to `from` and `to`. With a `fallbackReason`, exactly `from` and `to`.',
    }),
    fallbackReason: z.enum(['no_road_data', 'no_path']).or(z.null()),
  })
  .meta({ id: 'LegRoute' });
export type LegRoute = z.infer<typeof legRouteSchema>;
