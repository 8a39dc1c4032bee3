import type pg from 'pg';
import { createPool } from './database/database.ts';
import type { Logger } from './logger.ts';
import { prepareDatabase } from './prepareDatabase.ts';

/** Returns a pool for `databaseUrl` once that database is migrated and has the built-in content. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, logger);
  try {
    await prepareDatabase(pool);
  } catch (error) {
    throw new Error('Cannot use the database at DATABASE_URL', { cause: error });
  }
  return pool;
}
