import {
  MAX_REPORT_COMMENT_LENGTH,
  MAX_SHARE_CAPACITY,
  MAX_SHARE_TRIM_M,
} from '@dustbook/core/limits';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../common/pagination';
import { idSchema, outlineSchema, positionSchema } from '../../common/schemas';
import { routeVersionSchema } from '../route-versions/schemas';

export const shareKindSchema = z.enum(['track', 'place']).meta({ id: 'ShareKind' });
const visibilitySchema = z.enum(['private', 'group', 'public']).meta({ id: 'ShareVisibility' });

const trimSchema = z
  .object({
    startM: z.int().min(0).max(MAX_SHARE_TRIM_M),
    endM: z.int().min(0).max(MAX_SHARE_TRIM_M),
  })
  .meta({
    id: 'ShareTrim',
    description:
      'Hides each end of the line up to where it is this far from that end, in a straight line. A roadbook-only route is trimmed by the distances of its notes.',
  });
export type ShareTrim = z.infer<typeof trimSchema>;

const settingFields = {
  visibility: visibilitySchema,
  groupId: idSchema
    .or(z.null())
    .optional()
    .meta({ description: 'Required for visibility `group`, and refused for the others.' }),
  capacity: z.int().min(1).max(MAX_SHARE_CAPACITY),
  trim: trimSchema.optional(),
};

export const shareInputSchema = z
  .object({
    kind: shareKindSchema,
    targetId: idSchema.meta({
      description:
        "A place, a track, or a route, which shares the route's track with its roadbook.",
    }),
    ...settingFields,
  })
  .meta({ id: 'ShareInput' });
export type ShareInput = z.infer<typeof shareInputSchema>;

export const shareChangesSchema = z.object(settingFields).partial().meta({
  id: 'ShareChanges',
  description: "With `trim`, the target's current line and roadbook replace the shared ones.",
});
export type ShareChanges = z.infer<typeof shareChangesSchema>;

export const shareSchema = z
  .object({
    id: idSchema,
    kind: shareKindSchema,
    targetId: idSchema.meta({ description: 'The place, the track, or a route without a track.' }),
    ownerId: idSchema,
    ownerName: z.string(),
    visibility: visibilitySchema,
    groupId: idSchema.or(z.null()),
    groupName: z.string().nullable(),
    capacity: z.int(),
    ridersCount: z.int(),
    hasJoined: z.boolean().meta({ description: 'True when `ridersCount` includes the caller.' }),
    contentId: idSchema.meta({ description: 'Changes whenever the thumbnail changes.' }),
    name: z.string(),
    note: z.string().meta({ description: 'Empty for a track.' }),
    position: positionSchema.or(z.null()).meta({
      description: 'The place, or the shared start. Null for a roadbook without coordinates.',
    }),
    distanceM: z.number().nullable().meta({ description: 'The shared length. Null for a place.' }),
    offroadPct: z.number().nullable(),
    climbM: z.number().nullable(),
    noteCount: z.int().meta({ description: '0 when the share includes no roadbook.' }),
    roadbookOnly: z.boolean(),
    outline: outlineSchema,
  })
  .meta({ id: 'Share' });
export type Share = z.infer<typeof shareSchema>;
export type ShareSettings = Pick<Share, 'visibility' | 'groupId' | 'capacity'>;

export const ownShareSchema = z
  .object({
    ...shareSchema.shape,
    routeId: idSchema.or(z.null()).meta({ description: 'The route that it was shared from.' }),
    trim: trimSchema,
    isOutdated: z
      .boolean()
      .meta({ description: 'True when the line or roadbook was edited after it was shared.' }),
  })
  .meta({ id: 'OwnShare' });
export type OwnShare = z.infer<typeof ownShareSchema>;

export const ownSharePageSchema = createPageSchema('OwnSharePage', ownShareSchema);

export const ownShareQuerySchema = pageQuerySchema.extend({
  targetId: idSchema.optional().meta({ description: 'A place, a track or a route.' }),
});
export type OwnShareQuery = z.infer<typeof ownShareQuerySchema>;

export const shareCopySchema = z
  .object({ trackId: idSchema.or(z.null()), routeId: idSchema.or(z.null()) })
  .meta({ id: 'ShareCopy', description: "The caller's own records that came from the share." });
export type ShareCopy = z.infer<typeof shareCopySchema>;

const { geometry, segments, waypoints, speedZones, accessWarnings, notes } =
  routeVersionSchema.shape;

export const shareDetailSchema = z
  .object({
    ...shareSchema.shape,
    geometry,
    segments,
    waypoints,
    speedZones,
    accessWarnings,
    previewNotes: notes,
    copy: shareCopySchema,
  })
  .meta({ id: 'ShareDetail' });
export type ShareDetail = z.infer<typeof shareDetailSchema>;

export const reportInputSchema = z
  .object({
    reason: z
      .enum(['no_access', 'dangerous', 'offensive', 'spam', 'other'])
      .meta({ id: 'ShareReportReason' }),
    comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH).optional(),
  })
  .meta({ id: 'ShareReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

const blockedUserSchema = z
  .object({ id: idSchema, displayName: z.string() })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockedUserPageSchema = createPageSchema('BlockedUserPage', blockedUserSchema);
