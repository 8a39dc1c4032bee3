import { writeFile } from 'node:fs/promises';
import { createPool } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createLogger } from '../src/logger.ts';
import { createPostgresDatabase, dropPostgresDatabase, getDatabaseUrl } from './postgres.ts';
import { generateTableTypes, TABLE_TYPES_PATH } from './tableTypes.ts';

const databaseName = `coached_codegen_${process.pid}`;
await createPostgresDatabase(databaseName);
const pool = createPool(getDatabaseUrl(databaseName), createLogger('error'));
try {
  await migrateDatabase(pool);
  await writeFile(TABLE_TYPES_PATH, await generateTableTypes(pool));
} finally {
  await pool.end();
  await dropPostgresDatabase(databaseName);
}
