import {
  LANDMARK_KINDS,
  MANEUVER_KINDS,
  TURN_TYPES,
  type Maneuver,
  type Tulip,
} from '@dustbook/core/roadbook';
import { SURFACES } from '@dustbook/core/route';
import { z } from 'zod';
import { coordinateFields } from '../../common/schemas';

export const surfaceSchema = z.enum(SURFACES).meta({ id: 'Surface' });

const landmarkKindSchema = z.enum(LANDMARK_KINDS).meta({ id: 'LandmarkKind' });

export const maneuverSchema: z.ZodType<Maneuver> = z
  .object({
    kind: z.enum(MANEUVER_KINDS),
    ...coordinateFields,
    distM: z.number(),
    turn: z.object({ type: z.enum(TURN_TYPES), angleDeg: z.int().min(-180).max(180) }).optional(),
    exitNumber: z.int().min(1).optional(),
    surface: surfaceSchema.optional(),
    name: z.string().optional(),
    previousRoadName: z.string().optional(),
    landmark: landmarkKindSchema.optional(),
    limitKmh: z.number().optional(),
  })
  .meta({ id: 'Maneuver' });

const tulipStrokeSchema = z
  .object({
    surface: surfaceSchema,
    arcs: z
      .array(z.number())
      .min(6)
      .refine((arcs) => arcs.length % 3 === 0, 'Expected triples of x, y and turnDeg')
      .meta({ description: 'Triples of x, y and the heading change of the arc that ends there.' }),
  })
  .meta({ id: 'TulipStroke' });

const poseFields = { x: z.number(), y: z.number(), headingDeg: z.number() };
const tulipPoseSchema = z.object(poseFields).meta({ id: 'TulipPose' });

export const tulipSchema: z.ZodType<Tulip> = z
  .object({
    route: z.array(tulipStrokeSchema).min(1),
    branches: z.array(tulipStrokeSchema),
    arrow: tulipPoseSchema,
    pin: tulipPoseSchema,
    landmarks: z.array(z.object({ kind: z.enum([...LANDMARK_KINDS, 'finish']), ...poseFields })),
    lineWidthPct: z.int().min(1).max(100).optional(),
  })
  .meta({ id: 'Tulip' });
