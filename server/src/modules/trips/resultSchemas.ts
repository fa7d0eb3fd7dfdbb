import { z } from 'zod';
import { outlineSchema } from '../../common/schemas';
import { rideResultFields } from '../rides/schemas';
import { riderSchema, routeOverviewSchema, tripSchema } from './schemas';

const waypointHitSchema = z
  .object({
    order: z.int().meta({ description: 'The `order` of the waypoint.' }),
    hitT: z.number().meta({ description: 'Epoch milliseconds.' }),
    elapsedS: z.int().meta({ description: 'Since the start of the time that `durationS` counts.' }),
  })
  .meta({ id: 'WaypointHit' });

const tripRideSchema = z
  .object({
    ...rideResultFields,
    durationS: z.int().meta({
      description: 'From the first to the last point on the route; without those, the whole ride.',
    }),
    waypointHits: z.array(waypointHitSchema),
    line: outlineSchema,
  })
  .meta({
    id: 'TripRide',
    description:
      '`line` runs from the first to the last point on the route. On a roadbook-only route, those are the first and last waypoint that were hit.',
  });
export type TripRide = z.infer<typeof tripRideSchema>;

const riderResultSchema = z
  .object({
    ...riderSchema.shape,
    rank: z.int().nullable().meta({ description: 'Null without a ride or without competition.' }),
    score: z.int().nullable().meta({ description: "Under the trip's competition options." }),
    ride: tripRideSchema.or(z.null()),
    isScoring: z.boolean().meta({ description: 'True while an uploaded ride awaits its score.' }),
  })
  .meta({ id: 'RiderResult' });
export type RiderResult = z.infer<typeof riderResultSchema>;

export const tripResultsSchema = z
  .object({ trip: tripSchema, route: routeOverviewSchema, riders: z.array(riderResultSchema) })
  .meta({ id: 'TripResults' });
export type TripResults = z.infer<typeof tripResultsSchema>;
