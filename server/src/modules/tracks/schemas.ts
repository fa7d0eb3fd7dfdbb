import { MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import { LEG_MODES, TRACK_SOURCES, type Leg } from '@dustbook/core/track';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import {
  coordinateFields,
  idSchema,
  nameSchema,
  outlineSchema,
  timestampSchema,
} from '../../common/schemas';

export const trackPointSchema = z
  .object({ ...coordinateFields, ele: z.number().nullable(), t: z.number().nullable() })
  .meta({ id: 'TrackPoint' });

const legSchema = z
  .object({
    toIdx: z.int().min(1),
    mode: z.enum(LEG_MODES),
    requestedMode: z
      .enum(LEG_MODES)
      .optional()
      .meta({ description: 'The chosen mode of a leg that is straight because routing failed.' }),
  })
  .meta({ id: 'Leg' });

const trackContentFields = {
  points: z.array(trackPointSchema).min(2).max(MAX_TRACK_POINT_COUNT),
  legs: z.array(legSchema).nullable(),
};

function areLegsContiguous(legs: Leg[], pointCount: number): boolean {
  const isAscending = legs.every((leg, index) => index === 0 || leg.toIdx > legs[index - 1].toIdx);
  return isAscending && legs.at(-1)?.toIdx === pointCount - 1;
}

export const trackInputSchema = z
  .object({
    name: nameSchema,
    source: z.enum(TRACK_SOURCES),
    sourceShareId: idSchema.or(z.null()).optional(),
    contentId: idSchema.optional(),
    points: trackContentFields.points,
    legs: trackContentFields.legs.optional(),
  })
  .refine(({ legs, points }) => !legs || areLegsContiguous(legs, points.length), {
    path: ['legs'],
    message: 'Expected toIdx to ascend and to end at the last point',
  })
  .meta({ id: 'TrackInput' });
export type TrackInput = z.infer<typeof trackInputSchema>;

export const trackSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    source: z.enum(TRACK_SOURCES),
    sourceShareId: idSchema.or(z.null()),
    contentId: idSchema.meta({ description: 'Changes whenever the points or legs change.' }),
    pointCount: z.int(),
    distanceM: z.number(),
    outline: outlineSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'TrackSummary' });
export type TrackSummary = z.infer<typeof trackSummarySchema>;

export const trackSchema = z
  .object({ ...trackSummarySchema.shape, ...trackContentFields })
  .meta({ id: 'Track' });
export type Track = z.infer<typeof trackSchema>;

export const trackPageSchema = createPageSchema('TrackPage', trackSummarySchema);
