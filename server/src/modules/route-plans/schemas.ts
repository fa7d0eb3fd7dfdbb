import { MAX_NAME_LENGTH, MAX_SPEED_LIMIT_KMH, MAX_WAYPOINT_RADIUS_M } from '@dustbook/core/limits';
import { DEFAULT_WAYPOINT_RADIUS_M } from '@dustbook/core/route';
import { z } from 'zod';
import {
  coordinateFields,
  idSchema,
  positionSchema,
  routeDistanceSchema,
} from '../../common/schemas';

export const waypointInputSchema = z
  .object({
    name: z.string().max(MAX_NAME_LENGTH),
    ...coordinateFields,
    distM: routeDistanceSchema,
    radiusM: z.int().min(1).max(MAX_WAYPOINT_RADIUS_M).default(DEFAULT_WAYPOINT_RADIUS_M),
    mandatory: z.boolean(),
  })
  .meta({ id: 'WaypointInput' });
export type WaypointInput = z.infer<typeof waypointInputSchema>;

export const waypointSchema = z
  .object({
    id: idSchema,
    ...waypointInputSchema.shape,
    radiusM: waypointInputSchema.shape.radiusM.unwrap(),
    order: z.int(),
    generated: z.boolean(),
  })
  .meta({ id: 'Waypoint' });

export const speedZoneInputSchema = z
  .object({
    startDistM: routeDistanceSchema,
    endDistM: routeDistanceSchema,
    limitKmh: z.int().min(1).max(MAX_SPEED_LIMIT_KMH),
    start: positionSchema.or(z.null()),
    end: positionSchema.or(z.null()),
  })
  .refine(({ startDistM, endDistM }) => endDistM > startDistM, {
    path: ['endDistM'],
    message: 'Expected a value greater than startDistM',
  })
  .meta({ id: 'SpeedZoneInput' });

export const speedZoneSchema = z
  .object({ id: idSchema, ...speedZoneInputSchema.shape })
  .meta({ id: 'SpeedZone' });

export const routePlanSchema = z
  .object({ waypoints: z.array(waypointSchema), speedZones: z.array(speedZoneSchema) })
  .meta({
    id: 'RoutePlan',
    description: "The rider's own waypoints and speed zones, which the next conversion uses.",
  });
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const waypointListSchema = z
  .object({ items: z.array(z.object({ routeId: idSchema, ...waypointSchema.shape })) })
  .meta({ id: 'WaypointList' });

export const speedZoneListSchema = z
  .object({ items: z.array(z.object({ routeId: idSchema, ...speedZoneSchema.shape })) })
  .meta({ id: 'SpeedZoneList' });
