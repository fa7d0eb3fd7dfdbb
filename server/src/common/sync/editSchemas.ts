import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas';

/** The query of every write that the phone's sync queue can replay. */
export const editQuerySchema = z.object({
  editId: idSchema
    .optional()
    .meta({ description: 'A second request with the same id changes nothing.' }),
  editedAt: timestampSchema.optional().meta({
    description: 'The later edit of a record wins. The default and maximum is the server time.',
  }),
});
export type EditQuery = z.infer<typeof editQuerySchema>;
