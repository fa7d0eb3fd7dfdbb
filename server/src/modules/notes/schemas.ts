import {
  MAX_DANGER_LEVEL,
  MAX_NOTE_TEXT_LENGTH,
  MAX_ROUTE_LENGTH_M,
  MAX_NOTE_ICON_COUNT,
} from '@dustbook/core/limits';
import { z } from 'zod';
import { idSchema, positionSchema, routeDistanceSchema } from '../../common/schemas';
import { maneuverSchema, tulipSchema } from '../conversion/noteSchemas';

const MAX_ICON_NAME_LENGTH = 40;

/** Only embedded data is accepted, so that showing a note never loads an address. */
const imageSchema = z
  .string()
  .regex(/^data:image\/(png|jpeg|gif|webp|svg\+xml);base64,[A-Za-z0-9+/=]+$/);

const importedNoteSchema = z
  .object({
    printedTotalM: routeDistanceSchema,
    tulipImage: imageSchema.or(z.null()),
    descriptionImage: imageSchema.or(z.null()),
    elements: z.array(
      z.object({ name: z.string(), text: z.string(), attributes: z.record(z.string(), z.string()) })
    ),
  })
  .meta({ id: 'ImportedNote' });

const adjustmentSchema = z
  .object({
    distanceM: z.int().min(-MAX_ROUTE_LENGTH_M).max(MAX_ROUTE_LENGTH_M),
    angleDeg: z.int().min(-360).max(360),
  })
  .meta({
    id: 'NoteAdjustment',
    description: 'How far the rider has moved and turned a generated note.',
  });

const noteFields = {
  totalDistM: routeDistanceSchema,
  turnAngleDeg: z.int().min(-180).max(180),
  capDeg: z.int().min(0).max(359).nullable(),
  icons: z.array(z.string()),
  text: z.string().max(MAX_NOTE_TEXT_LENGTH),
  dangerLevel: z.int().min(0).max(MAX_DANGER_LEVEL),
  position: positionSchema.or(z.null()),
  maneuvers: z.array(maneuverSchema),
  tulip: tulipSchema.or(z.null()),
  adjustment: adjustmentSchema.optional(),
  imported: importedNoteSchema.optional(),
};

export const noteInputSchema = z
  .object({
    ...noteFields,
    totalDistM: routeDistanceSchema.max(MAX_ROUTE_LENGTH_M),
    icons: z.array(z.string().max(MAX_ICON_NAME_LENGTH)).max(MAX_NOTE_ICON_COUNT),
    edited: z
      .boolean()
      .default(true)
      .meta({ description: 'False only when an undo restores a generated note.' }),
    routeVersion: z
      .int()
      .min(0)
      .meta({ description: 'The route version on which the edit was made.' }),
  })
  .meta({ id: 'NoteInput' });
export type NoteInput = z.infer<typeof noteInputSchema>;

export const noteSchema = z
  .object({
    id: idSchema,
    index: z.int(),
    partialDistM: z.number(),
    edited: z.boolean(),
    ...noteFields,
  })
  .meta({ id: 'RoadbookNote' });

export const noteListSchema = z
  .object({ items: z.array(z.object({ routeId: idSchema, ...noteSchema.shape })) })
  .meta({ id: 'NoteList' });
