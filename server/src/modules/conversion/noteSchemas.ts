import { MANEUVER_KINDS, type Maneuver, type Tulip } from '@dustbook/core/roadbook';
import { SURFACES } from '@dustbook/core/route';
import { z } from 'zod';
import { coordinateFields } from '../../common/schemas';

export const surfaceSchema = z.enum(SURFACES).meta({ id: 'Surface' });

export const maneuverSchema: z.ZodType<Maneuver> = z
  .object({ kind: z.enum(MANEUVER_KINDS), ...coordinateFields, distM: z.number() })
  .meta({ id: 'Maneuver' });

export const tulipSchema: z.ZodType<Tulip> = z
  .object({
    strokes: z.array(
      z.object({ isRoute: z.boolean(), surface: surfaceSchema, coordinates: z.array(z.number()) })
    ),
  })
  .meta({ id: 'Tulip' });
