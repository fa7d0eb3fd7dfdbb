import { MAX_FILE_WAYPOINT_COUNT, MAX_ROUTE_PLAN_ITEM_COUNT } from '@dustbook/core/limits';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import { idSchema, nameSchema, outlineSchema, timestampSchema } from '../../common/schemas';
import { CONVERSION_STEPS } from '../conversion/conversionContract';
import { routePlanSchema } from '../route-plans/schemas';
import { routeVersionSchema } from '../route-versions/schemas';

export const routeParamsSchema = z.object({ routeId: idSchema });
export const routeItemParamsSchema = z.object({ routeId: idSchema, id: idSchema });

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id.toLowerCase())).size === items.length;
}

const { notes, waypoints, speedZones } = routeVersionSchema.shape;

const roadbookInputSchema = z
  .object({
    notes: notes.max(MAX_FILE_WAYPOINT_COUNT).refine(hasUniqueIds, 'Expected unique ids'),
    waypoints: waypoints.max(MAX_ROUTE_PLAN_ITEM_COUNT).refine(hasUniqueIds, 'Expected unique ids'),
    speedZones: speedZones
      .max(MAX_ROUTE_PLAN_ITEM_COUNT)
      .refine(hasUniqueIds, 'Expected unique ids')
      .refine(
        (zones) => zones.every((zone) => zone.endDistM > zone.startDistM),
        'Expected endDistM greater than startDistM'
      ),
  })
  .meta({ id: 'RoadbookInput' });

const storedDraftSchema = z.object({ contentId: idSchema, trackContentId: idSchema }).meta({
  id: 'StoredDraft',
  description:
    "The caller's copy of a new draft. The draft takes `contentId` if its track has `trackContentId`.",
});

export const routeInputSchema = z
  .object({
    name: nameSchema,
    trackId: idSchema.or(z.null()).meta({ description: 'Null creates a roadbook-only route.' }),
    roadbook: roadbookInputSchema.optional(),
    storedDraft: storedDraftSchema.optional(),
  })
  .meta({
    id: 'RouteInput',
    description:
      '`roadbook` is the initial content of a new route. With a track and no notes, the route is a draft.',
  });
export type RouteInput = z.infer<typeof routeInputSchema>;

const surfaceDistancesSchema = z
  .object({
    paved: z.number(),
    track: z.number(),
    trail: z.number(),
    off_piste: z.number(),
    unknown: z.number(),
  })
  .meta({ id: 'SurfaceDistances' });

export const routeSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    trackId: idSchema.or(z.null()),
    name: z.string(),
    status: z.enum(['draft', 'converting', 'ready', 'failed']).meta({ id: 'RouteStatus' }),
    roadbookOnly: z.boolean(),
    version: z.int().meta({ description: '0 until the route has a roadbook.' }),
    contentId: idSchema.meta({
      description: 'Changes whenever the version, plan or notes change.',
    }),
    sourceShareId: idSchema.or(z.null()),
    junctionsOnly: z.boolean(),
    conversionStep: z.enum(CONVERSION_STEPS).nullable(),
    hasConversionFailed: z
      .boolean()
      .meta({ description: 'True when the latest conversion failed.' }),
    distanceM: z.number(),
    offroadPct: z.number().nullable(),
    climbM: z.number().nullable(),
    surfaceDistancesM: surfaceDistancesSchema,
    noteCount: z.int(),
    outline: outlineSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'RouteSummary' });
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeSchema = z
  .object({
    ...routeVersionSchema.shape,
    ...routeSummarySchema.shape,
    plan: routePlanSchema,
    previousVersion: routeVersionSchema.or(z.null()),
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const routeQuerySchema = z.object({
  previousVersion: z
    .enum(['include', 'omit'])
    .default('include')
    .meta({ description: '`omit` returns null instead.' }),
  knownVersion: z.coerce.number().int().min(1).optional().meta({
    description:
      'When it is the current version, `geometry` is empty, since the caller has that line.',
  }),
});

export const routePageSchema = createPageSchema('RoutePage', routeSummarySchema);

export const conversionOptionsSchema = z
  .object({ junctionsOnly: z.boolean() })
  .meta({ id: 'ConversionOptions' });
export type ConversionOptions = z.infer<typeof conversionOptionsSchema>;
