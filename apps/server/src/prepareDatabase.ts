import type pg from 'pg';
import { createDatabase } from './database/database.ts';
import { lockKey } from './database/locks.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { loadBuiltInContent } from './features/content/loadBuiltInContent.ts';

/** Migrates the database and loads the built-in content. Concurrent processes run one at a time. */
export async function prepareDatabase(pool: pg.Pool): Promise<void> {
  await createDatabase(pool)
    .transaction()
    .execute(async (transaction) => {
      await lockKey(transaction, 'prepare_database');
      await migrateDatabase(pool);
      await loadBuiltInContent(transaction);
    });
}
