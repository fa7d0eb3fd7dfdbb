import { MAX_PLACE_NOTE_LENGTH } from '@dustbook/core/limits';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination';
import { coordinateFields, idSchema, nameSchema, timestampSchema } from '../../common/schemas';

export const placeInputSchema = z
  .object({ name: nameSchema, ...coordinateFields, note: z.string().max(MAX_PLACE_NOTE_LENGTH) })
  .meta({ id: 'PlaceInput' });
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const placeSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    ...placeInputSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placePageSchema = createPageSchema('PlacePage', placeSchema);
