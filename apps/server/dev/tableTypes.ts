import { fileURLToPath } from 'node:url';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';
import type pg from 'pg';
import { format, resolveConfig } from 'prettier';
import { createDatabase, type Database } from '../src/database/database.ts';

export const TABLE_TYPES_PATH = fileURLToPath(
  new URL('../src/database/tables.ts', import.meta.url),
);

/** Matches a column comment such as `@type workout.Block[]`, which names a domain module and type. */
const TYPE_COMMENT_PATTERN = /^@type (?<moduleName>[\w/]+)\.(?<typeName>\w+)(?<suffix>\[\])?$/;

type CommentedColumn = { name: string; isJson: boolean; isNullable: boolean; comment: string };

async function listCommentedColumns(database: Database): Promise<CommentedColumn[]> {
  const { rows } = await sql<CommentedColumn>`
    select attrelid::regclass || '.' || attname as name, atttypid = 'jsonb'::regtype as is_json,
      not attnotnull as is_nullable, col_description(attrelid, attnum) as comment
    from pg_attribute
    where col_description(attrelid, attnum) like '@type %'`.execute(database);
  return rows;
}

/** Returns the source of `tables.ts` for the database of `pool`. */
export async function generateTableTypes(pool: pg.Pool): Promise<string> {
  const customImports: Record<string, string> = { JSONColumnType: 'kysely' };
  const columns: Record<string, string> = {};
  for (const { name, isJson, isNullable, comment } of await listCommentedColumns(
    createDatabase(pool),
  )) {
    const { moduleName, typeName, suffix = '' } = TYPE_COMMENT_PATTERN.exec(comment)?.groups ?? {};
    if (!moduleName || !typeName) {
      throw new Error(`column ${name} has the malformed comment "${comment}"`);
    }
    const valueType = `${typeName}${suffix}${isNullable ? ' | null' : ''}`;
    const writeTypes = isNullable ? ', string | null, string | null' : '';
    customImports[typeName] = `@coached/domain/${moduleName}`;
    columns[name] = isJson ? `JSONColumnType<${valueType}${writeTypes}>` : valueType;
  }
  const source = await generate({
    // The server's dialect would rename the aliases in the generator's own queries.
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: getDialect('postgres'),
    outFile: null,
    camelCase: true,
    includePattern: 'public.*',
    customImports,
    overrides: { columns },
    typeMapping: { date: 'string', int8: 'number', numeric: 'number', timestamptz: 'string' },
  });
  return format(source, { ...(await resolveConfig(TABLE_TYPES_PATH)), filepath: TABLE_TYPES_PATH });
}
