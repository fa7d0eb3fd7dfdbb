import { z } from 'zod';
import { idSchema } from './schemas';

export const pageLimitSchema = z.coerce.number().int().min(1).max(200).default(50);

/** The query of a list that is ordered by id. `cursor` is the last id of the previous page. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional(), limit: pageLimitSchema });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  id: string,
  itemSchema: z.ZodType<Item>
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` comes from a query with `LIMIT limit + 1`: the extra row shows that a next page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => string
): Page<Item> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? getCursor(items[limit - 1]) : null };
}
