import { LEG_MODES } from '@dustbook/core/track';
import { z } from 'zod';
import { Position, TrackPoint } from '@/shared/api';
import type { Draft } from '../draft/draft';
import { FALLBACK_REASONS } from '../draft/draftLeg';

const anchorSchema = z.object({ position: Position, distM: z.number(), isOnLine: z.boolean() });

/** A draft in which each leg names its line instead of holding the points. */
export const draftManifestSchema = z.object({
  start: TrackPoint.nullable(),
  legs: z.array(
    z.object({
      id: z.string(),
      mode: z.enum(LEG_MODES),
      status: z.enum(['complete', 'routing', ...FALLBACK_REASONS]),
      lineId: z.string(),
      isReversed: z.boolean(),
    })
  ),
  waypoints: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      radiusM: z.number(),
      mandatory: z.boolean(),
      anchor: anchorSchema,
    })
  ),
  speedZones: z.array(
    z.object({ id: z.string(), limitKmh: z.number(), start: anchorSchema, end: anchorSchema })
  ),
  isLineEdited: z.boolean(),
  initialItemIds: z.array(z.string()),
});

export const linePointsSchema = z.array(TrackPoint).min(2);

export function createDraftManifest(draft: Draft): z.infer<typeof draftManifestSchema> {
  return { ...draft, legs: draft.legs.map(({ line, ...leg }) => ({ ...leg, lineId: line.id })) };
}
