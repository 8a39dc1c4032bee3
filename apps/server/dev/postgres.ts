import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/coached_workout';
const UNDEFINED_DATABASE = '3D000';

/** Returns `DATABASE_URL` or its default, with `databaseName` in place of its own when given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) {
    url.pathname = databaseName;
  }
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createSetupError(cause: unknown): Error {
  const { host, username } = new URL(getDatabaseUrl());
  // The AggregateError of a refused connection to `localhost` has an empty message.
  const reason =
    cause instanceof Error && cause.message !== '' ? cause.message : 'connection refused';
  return new Error(
    `Cannot use PostgreSQL at ${host} as "${username}": ${reason}. ` +
      'Start PostgreSQL 15 or later, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
}

/** Runs a statement such as `create database` in the maintenance database of `DATABASE_URL`. */
export async function runMaintenanceStatement(statement: string): Promise<void> {
  try {
    await runStatement(getDatabaseUrl('postgres'), statement);
  } catch (error) {
    throw createSetupError(error);
  }
}

export async function createPostgresDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runMaintenanceStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropPostgresDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

/** Creates the database that `DATABASE_URL` names, unless it exists. */
export async function ensureDatabaseExists(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE) {
      throw createSetupError(error);
    }
    await createPostgresDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}
