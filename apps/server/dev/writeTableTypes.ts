import { writeFile } from 'node:fs/promises';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { createPool, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createLogger } from '../src/logger.ts';
import { createPostgresDatabase, dropPostgresDatabase, getDatabaseUrl } from './postgres.ts';
import { generateTableTypes, TABLE_TYPES_PATH } from './tableTypes.ts';

const databaseName = `coached_codegen_${process.pid}`;
await createPostgresDatabase(databaseName);
const pool = createPool(getDatabaseUrl(databaseName), createLogger('error'));
try {
  await migrateDatabase(pool);
  // The server's dialect would rename the camelCase aliases in the queries of kysely-codegen.
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  await writeFile(TABLE_TYPES_PATH, await generateTableTypes(database));
} finally {
  await pool.end();
  await dropPostgresDatabase(databaseName);
}
