import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type pg from 'pg';
import { createDatabase } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
      await sql.raw(statements).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  return Object.fromEntries(
    fileNames.map((name) => [path.parse(name).name, createMigration(name)]),
  );
}

/** Applies the pending migrations of the job queue and of the application. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
  const { error, results } = await migrator.migrateToLatest();
  if (error) {
    const migrationName = results?.find(({ status }) => status === 'Error')?.migrationName;
    throw new Error(`migration ${migrationName ?? 'setup'} failed`, { cause: error });
  }
}
