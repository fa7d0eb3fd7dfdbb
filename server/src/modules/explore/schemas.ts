import { MAX_NAME_LENGTH } from '@dustbook/core/limits';
import { z } from 'zod';
import { createPageSchema, pageLimitSchema } from '../../common/pagination';
import { idSchema } from '../../common/schemas';
import { shareKindSchema, shareSchema } from '../shares/schemas';

const DEFAULT_PAGE_LIMIT = 20;
/** The sort key and the id of the previous page's last share. */
const CURSOR_PATTERN = /^(-?\d[\d.e+-]{0,30}|Infinity)_[\da-f-]{36}$/;

/** Refuses an empty value, which coercion alone would read as 0. */
function createDegreesSchema(maxDeg: number): z.ZodOptional<z.ZodType<number>> {
  return z
    .string()
    .trim()
    .min(1)
    .pipe(z.coerce.number<string>().min(-maxDeg).max(maxDeg))
    .meta({ type: 'number', minimum: -maxDeg, maximum: maxDeg })
    .optional();
}

function hasAllOrNone(values: (number | undefined)[]): boolean {
  return new Set(values.map((value) => value === undefined)).size === 1;
}

export const exploreQuerySchema = z
  .object({
    lat: createDegreesSchema(90),
    lon: createDegreesSchema(180),
    q: z.string().trim().max(MAX_NAME_LENGTH).optional().meta({
      description: "Every word must occur in the name or the place's note, in any case or accent.",
    }),
    kind: shareKindSchema.optional(),
    scope: z.enum(['all', 'my_groups']).default('all'),
    groupId: idSchema.optional(),
    south: createDegreesSchema(90),
    west: createDegreesSchema(360).meta({
      description: 'At most `east`, so one of them is outside ±180 across the antimeridian.',
    }),
    north: createDegreesSchema(90),
    east: createDegreesSchema(360),
    cursor: z.string().regex(CURSOR_PATTERN).optional(),
    limit: pageLimitSchema.unwrap().default(DEFAULT_PAGE_LIMIT),
  })
  .refine(({ lat, lon }) => hasAllOrNone([lat, lon]), 'Expected both lat and lon, or neither')
  .refine(
    ({ south, west, north, east }) => hasAllOrNone([south, west, north, east]),
    'Expected all of south, west, north and east, or none'
  )
  .refine(
    ({ south = 0, west = 0, north = south, east = west }) => south <= north && west <= east,
    'Expected south at most north, and west at most east'
  );
export type ExploreQuery = z.infer<typeof exploreQuerySchema>;

const exploreItemSchema = z
  .object({
    ...shareSchema.shape,
    distanceAwayM: z
      .number()
      .nullable()
      .meta({ description: 'From `lat` and `lon` to `position`. Null without one of them.' }),
  })
  .meta({ id: 'ExploreItem' });
export type ExploreItem = z.infer<typeof exploreItemSchema>;

export const explorePageSchema = createPageSchema('ExplorePage', exploreItemSchema);
