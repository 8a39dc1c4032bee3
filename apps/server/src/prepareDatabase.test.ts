import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPlainOwnerDatabase, createTestDatabase } from '../test/testDatabase.ts';
import { startTestServer } from '../test/testServer.ts';
import { createPool } from './database/database.ts';
import { createLogger } from './logger.ts';
import { prepareDatabase } from './prepareDatabase.ts';

async function prepareWithOwnPool(databaseUrl: string) {
  const pool = createPool(databaseUrl, createLogger('error'));
  await prepareDatabase(pool).finally(() => pool.end());
}

describe.each([
  ['the login of DATABASE_URL', () => createTestDatabase()],
  ['a plain database owner', createPlainOwnerDatabase],
])('after three concurrent starts as %s', (_login, createEmptyDatabase) => {
  let database;
  let server;

  beforeAll(async () => {
    database = await createEmptyDatabase();
    await Promise.all([database.url, database.url, database.url].map(prepareWithOwnPool));
    server = await startTestServer(database.url);
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  test('every table has row-level security', async () => {
    expect(
      await server.runSql(
        `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
      ),
    ).toEqual([]);
  });

  test('an unfiltered select returns only the private fields of the caller', async () => {
    const coach = await server.createCoach();
    await coach.saveLog({ note: 'Own note' });
    await (
      await server.createMember({ coachId: coach.coachId })
    ).saveLog({ note: 'Note of a member' });

    const rows = await server.runAs(coach, (transaction) =>
      transaction.selectFrom('privateLogFields').select('note').execute(),
    );

    expect(rows).toEqual([{ note: 'Own note' }]);
  });

  test('a request cannot grant itself an entitlement', async () => {
    const user = await server.createUser();

    const insertion = server.runAs(user, (transaction) =>
      transaction
        .insertInto('entitlements')
        .values({ userId: user.userId, trial: false })
        .execute(),
    );

    await expect(insertion).rejects.toThrow('permission denied');
  });
});
