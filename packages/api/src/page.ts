import { z } from 'zod';

export const PAGE_SIZE = 20;

const cursorSchema = z.string().max(1000);

/** `cursor` is the opaque `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: cursorSchema.nullable() });
}
