import { sql, type Expression, type SqlBool } from 'kysely';

/**
 * Returns a condition that holds when `column` contains every word of `search`, in any order.
 * `column` must hold the result of `normalize_search_text`. A blank `search` matches every row.
 */
export function matchSearchText(column: Expression<string>, search: string): Expression<SqlBool> {
  const words = search.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [search];
  const conditions = words.map(
    (word) => sql`strpos(${column}, normalize_search_text(${word})) > 0`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
