import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger.ts';
import { camelCaseResultPlugin, SnakeCaseDialect } from './snakeCaseDialect.ts';
import type { DB } from './tables.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;

/** Makes rows match the API's types: dates and timestamps are ISO strings, and numbers are numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return types;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries, and policies inflate their cost estimates.
    options: '-c timezone=UTC -c jit=off',
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped idle or checked-out connection ends the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** `destroy()` on the result also ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool }),
    plugins: [camelCaseResultPlugin],
  });
}
