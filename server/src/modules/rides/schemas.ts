import {
  MAX_NAME_LENGTH,
  MAX_RIDE_POINT_COUNT,
  MAX_TRACK_POINT_COUNT,
} from '@dustbook/core/limits';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import {
  coordinateFields,
  idSchema,
  nameSchema,
  outlineSchema,
  timestampSchema,
} from '../../common/schemas';

const ridePointSchema = z
  .object({
    ...coordinateFields,
    ele: z.number().nullable(),
    t: z.number().min(0).max(Number.MAX_SAFE_INTEGER),
    accuracyM: z.number().nullable(),
    speedMps: z.number().nullable(),
    headingDeg: z.number().nullable(),
  })
  .meta({ id: 'RidePoint', description: 'An unfiltered GPS fix. `t` is epoch milliseconds.' });
export type RidePoint = z.infer<typeof ridePointSchema>;

const rideWaypointSchema = z
  .object({
    ...coordinateFields,
    distM: z.number(),
    radiusM: z.number(),
    order: z.int(),
    mandatory: z.boolean(),
    hitT: z.number().nullable().meta({ description: 'Epoch milliseconds. Null when missed.' }),
    closestApproachM: z
      .number()
      .nullable()
      .meta({ description: 'Null when hit, or when the rider never came near.' }),
  })
  .meta({ id: 'RideWaypoint' });

const exceededSpeedZoneSchema = z
  .object({
    startDistM: z.number(),
    endDistM: z.number(),
    limitKmh: z.number(),
    maxSpeedKmh: z.number(),
  })
  .meta({ id: 'ExceededSpeedZone' });

const descriptionFields = {
  name: nameSchema,
  routeId: idSchema.or(z.null()).meta({ description: 'Null for a recording without a route.' }),
  routeVersion: z.int32().min(0).nullable(),
  routeName: z.string().max(MAX_NAME_LENGTH).nullable(),
  tripId: idSchema.or(z.null()),
  startedAt: timestampSchema,
};

/** The inputs of the score formula. */
export const rideResultFields = {
  waypointsHit: z.int32().min(0),
  waypointsTotal: z.int32().min(0),
  offTrackM: z.number().min(0),
  riddenFraction: z.number().min(0).max(1),
};

const figureFields = {
  distanceM: z.number().min(0),
  durationS: z.int().min(0),
  ...rideResultFields,
  score: z.int().min(0).max(100),
};

const listFields = {
  points: z.array(ridePointSchema).max(MAX_RIDE_POINT_COUNT),
  waypoints: z.array(rideWaypointSchema).max(MAX_TRACK_POINT_COUNT),
  exceededSpeedZones: z.array(exceededSpeedZoneSchema).max(MAX_TRACK_POINT_COUNT),
};

export const rideInputSchema = z
  .object({ contentId: idSchema.optional(), ...descriptionFields, ...figureFields, ...listFields })
  .meta({ id: 'RideInput' });
export type RideInput = z.infer<typeof rideInputSchema>;

export const rideSummarySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    contentId: idSchema.meta({ description: 'Changes whenever the points change.' }),
    ...descriptionFields,
    ...figureFields,
    scoredBy: z.enum(['phone', 'server']).meta({
      description: '`server` once the figures have been computed again from the points.',
    }),
    pointCount: z.int(),
    outline: outlineSchema,
  })
  .meta({ id: 'RideSummary' });
export type RideSummary = z.infer<typeof rideSummarySchema>;

export const rideSchema = z
  .object({ ...rideSummarySchema.shape, ...listFields })
  .meta({ id: 'Ride' });
export type Ride = z.infer<typeof rideSchema>;

export const ridePageSchema = createPageSchema('RidePage', rideSummarySchema);
