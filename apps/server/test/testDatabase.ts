import { randomBytes } from 'node:crypto';
import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDatabaseUrl,
  runMaintenanceStatement,
} from '../dev/postgres.ts';
import { createPool } from '../src/database/database.ts';
import { createLogger } from '../src/logger.ts';
import { prepareDatabase } from '../src/prepareDatabase.ts';

/** Creates a copy of `templateName`, or an empty database. */
export async function createTestDatabase(templateName?: string) {
  const name = `coached_test_${randomBytes(6).toString('hex')}`;
  await createPostgresDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropPostgresDatabase(name) };
}

/** Creates a migrated database with the built-in content. */
export async function createPreparedDatabase() {
  const database = await createTestDatabase();
  const pool = createPool(database.url, createLogger('error'));
  await prepareDatabase(pool).finally(() => pool.end());
  return database;
}

/** Creates an empty database whose login owns it and has no other privilege. */
export async function createPlainOwnerDatabase() {
  const database = await createTestDatabase();
  const pool = createPool(database.url, createLogger('error'));
  const { rows } = await pool.query('show is_superuser').finally(() => pool.end());
  if (rows[0].is_superuser === 'off') {
    return database;
  }
  await runMaintenanceStatement(`create role ${database.name} login password '${database.name}'`);
  await runMaintenanceStatement(`alter database ${database.name} owner to ${database.name}`);
  const url = Object.assign(new URL(database.url), {
    username: database.name,
    password: database.name,
  });
  return {
    name: database.name,
    url: url.href,
    drop: async () => {
      await database.drop();
      await runMaintenanceStatement(`drop role ${database.name}`);
    },
  };
}
