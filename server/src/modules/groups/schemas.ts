import { INVITE_CODE_LENGTH } from '@dustbook/core/groups';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import { idSchema, nameSchema, timestampSchema } from '../../common/schemas';
import { riderSchema, tripSchema } from '../trips/schemas';

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const groupInputSchema = z.object({ name: nameSchema }).meta({ id: 'GroupInput' });

export const groupOwnerInputSchema = z.object({ userId: idSchema }).meta({ id: 'GroupOwnerInput' });

export const inviteSchema = z
  .object({ inviteCode: z.string().trim().toUpperCase().length(INVITE_CODE_LENGTH) })
  .meta({ id: 'Invite' });

const memberSchema = z
  .object({ ...riderSchema.shape, joinedAt: timestampSchema })
  .meta({ id: 'GroupMember' });

const groupSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema.meta({ description: 'The organiser.' }),
    inviteCode: z.string(),
    memberIds: z.array(idSchema),
    members: z.array(memberSchema),
    tripCount: z.int(),
    nextTrip: z.object({ id: idSchema, name: z.string(), date: timestampSchema }).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'GroupSummary' });
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const groupPageSchema = createPageSchema('GroupPage', groupSummarySchema);

const leaderboardEntrySchema = z
  .object({ ...riderSchema.shape, rank: z.int(), totalScore: z.int(), tripCount: z.int() })
  .meta({
    id: 'LeaderboardEntry',
    description: "The sum of a member's best scores in the group's competition trips.",
  });
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const groupSchema = z
  .object({
    ...groupSummarySchema.shape,
    trips: z.array(tripSchema).meta({ description: 'The latest date first.' }),
    leaderboard: z.array(leaderboardEntrySchema),
  })
  .meta({ id: 'Group' });
export type Group = z.infer<typeof groupSchema>;
