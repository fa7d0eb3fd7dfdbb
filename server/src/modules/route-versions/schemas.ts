import { z } from 'zod';
import { coordinateFields } from '../../common/schemas';
import { surfaceSchema } from '../conversion/noteSchemas';
import { noteSchema } from '../notes/schemas';
import { speedZoneSchema, waypointSchema } from '../route-plans/schemas';

export interface RouteVersionKey {
  routeId: string;
  version: number;
}

const routePointSchema = z
  .object({ ...coordinateFields, ele: z.number().nullable() })
  .meta({ id: 'RoutePoint' });

const segmentSchema = z
  .object({
    fromIdx: z.int(),
    toIdx: z.int(),
    kind: z.enum(['road', 'offroad']),
    surface: surfaceSchema,
  })
  .meta({ id: 'RouteSegment' });

const accessWarningSchema = z
  .object({
    startDistM: z.number(),
    endDistM: z.number(),
    restriction: z.enum(['private', 'no_motor_vehicles']),
  })
  .meta({ id: 'AccessWarning' });

const detachedItemSchema = z
  .object({ kind: z.enum(['waypoint', 'speed_zone', 'note']), label: z.string() })
  .meta({
    id: 'DetachedItem',
    description: "An item of the rider's that does not lie on this version's line.",
  });

export const routeVersionSchema = z
  .object({
    version: z.int(),
    geometry: z.array(routePointSchema),
    segments: z.array(segmentSchema),
    waypoints: z.array(waypointSchema),
    speedZones: z.array(speedZoneSchema),
    notes: z.array(noteSchema),
    accessWarnings: z.array(accessWarningSchema),
    detachedItems: z.array(detachedItemSchema),
  })
  .meta({ id: 'RouteVersion' });
export type RouteVersion = z.infer<typeof routeVersionSchema>;
