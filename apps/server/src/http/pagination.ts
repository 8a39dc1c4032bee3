import { PAGE_SIZE, type Page } from '@coached/api/page';
import { timestampSchema } from '@coached/domain/zonedTime';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { ApiError } from './ApiError.ts';

/** A page query reads one extra row, which shows whether another page exists. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

/** The position in a list that is ordered by `(created_at, id)`. */
export const creationKeySchema = z.object({ createdAt: timestampSchema, id: z.uuid() });
export type CreationKey = z.infer<typeof creationKeySchema>;

/** Limits `query` to the page after `afterKey`, newest first. It must have one `id` and `created_at`. */
export function selectPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  afterKey: CreationKey | null,
): SelectQueryBuilder<Tables, TableName, Row> {
  const firstPage = query.orderBy(sql`created_at desc, id desc`).limit(PAGE_ROW_LIMIT);
  return afterKey
    ? firstPage.where(sql`(created_at, id)`, '<', sql`(${afterKey.createdAt}, ${afterKey.id})`)
    : firstPage;
}

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Returns the sort key of the last row of the previous page, or null for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (cursor === undefined) {
    return null;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (error) {
    throw new ApiError('invalid_input', 'cursor is not a nextCursor of this endpoint', {
      cause: error,
    });
  }
}

/** `rows` is the result of a query with `PAGE_ROW_LIMIT`. `keySchema` picks a row's sort key. */
export function buildPage<Key, Row extends Key>(rows: Row[], keySchema: z.ZodType<Key>): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  if (rows.length <= PAGE_SIZE) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: encodeCursor(keySchema.parse(items.at(-1))) };
}
