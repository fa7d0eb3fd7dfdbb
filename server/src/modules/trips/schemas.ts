import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import { idSchema, nameSchema, outlineSchema, timestampSchema } from '../../common/schemas';
import { surfaceSchema } from '../conversion/noteSchemas';
import { waypointSchema } from '../route-plans/schemas';
import { routeVersionSchema } from '../route-versions/schemas';

export const riderSchema = z
  .object({ userId: idSchema, displayName: z.string() })
  .meta({ id: 'Rider' });

const competitionSchema = z
  .object({
    enabled: z.boolean(),
    scoreWaypoints: z
      .boolean()
      .meta({ description: 'False scores the ridden fraction of the route instead.' }),
    scoreTime: z.boolean().meta({ description: 'True breaks ties by duration.' }),
  })
  .meta({ id: 'Competition' });
export type Competition = z.infer<typeof competitionSchema>;

const tripSettingsSchema = z.object({
  name: nameSchema,
  date: timestampSchema,
  competition: competitionSchema,
});

export const tripUpdateSchema = tripSettingsSchema.partial().meta({ id: 'TripUpdate' });
export type TripUpdate = z.infer<typeof tripUpdateSchema>;

export const tripRouteInputSchema = z
  .object({
    routeId: idSchema.meta({ description: 'An own route. The trip fixes its current version.' }),
  })
  .meta({ id: 'TripRouteInput' });

export const tripInputSchema = z
  .object({ groupId: idSchema, ...tripRouteInputSchema.shape, ...tripSettingsSchema.shape })
  .meta({ id: 'TripInput' });
export type TripInput = z.infer<typeof tripInputSchema>;

export const tripSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    organiserId: idSchema,
    name: z.string(),
    date: timestampSchema,
    competition: competitionSchema,
    participantIds: z.array(idSchema),
    participants: z.array(riderSchema),
    routeId: idSchema
      .or(z.null())
      .meta({ description: "Null after the deletion of the route owner's account." }),
    routeVersion: z.int().nullable(),
    routeContentId: idSchema.or(z.null()).meta({
      description: 'A stored TripRoute is current while its contentId and version are unchanged.',
    }),
    routeName: z.string(),
    roadbookOnly: z.boolean(),
    distanceM: z.number(),
    offroadPct: z.number().nullable(),
    outline: outlineSchema,
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

export const tripPageSchema = createPageSchema('TripPage', tripSchema);

export const tripRouteSchema = z
  .object({
    routeId: idSchema,
    contentId: idSchema,
    name: z.string(),
    roadbookOnly: z.boolean(),
    routeVersion: routeVersionSchema,
  })
  .meta({ id: 'TripRoute' });
export type TripRoute = z.infer<typeof tripRouteSchema>;

export const routeOverviewSchema = z
  .object({
    sections: z.array(z.object({ surface: surfaceSchema, line: outlineSchema })),
    waypoints: z.array(waypointSchema),
  })
  .meta({ id: 'RouteOverview' });
export type RouteOverview = z.infer<typeof routeOverviewSchema>;
