import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../../common/schemas';

export const profileInputSchema = z
  .object({ displayName: nameSchema, units: z.enum(['km', 'mi']).meta({ id: 'Units' }) })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    ...profileInputSchema.shape,
    premiumUntil: timestampSchema.or(z.null()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;
