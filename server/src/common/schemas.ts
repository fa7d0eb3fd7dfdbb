import { MAX_NAME_LENGTH } from '@dustbook/core/limits';
import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const renameSchema = z.object({ name: nameSchema }).meta({ id: 'Rename' });

export const coordinateFields = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};
export const positionSchema = z.object(coordinateFields).meta({ id: 'Position' });

export const routeDistanceSchema = z.number().min(0);

export const outlineSchema = z
  .string()
  .meta({ description: 'The simplified line, as an encoded polyline with precision 5.' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });
