import { z } from 'zod';

export const PAGE_SIZE = 20;

/** The opaque `nextCursor` of the previous page. */
export const cursorSchema = z.string().max(1000);

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: cursorSchema.nullable() });
}
