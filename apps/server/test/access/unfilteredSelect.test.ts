import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../testServer.ts';
import { CREATE_CALLER_BY_ROLE } from './callers.ts';
import { createScenario } from './createScenario.ts';
import { listOwnedIds } from './ownedRows.ts';

const server = await setUpTestServer();
const scenario = await createScenario(server);

/** Returns, as JSON text, all that the role of `database` can select from each table and view. */
async function selectAllTables(database) {
  const { rows: tables } = await sql`
    select attrelid::regclass::text as name, string_agg(quote_ident(attname), ', ') as column_names
    from pg_attribute
    join pg_class on pg_class.oid = attrelid
    where relkind in ('r', 'p', 'v', 'm') and attnum > 0
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
      and has_column_privilege(attrelid, attnum, 'select')
    group by attrelid`.execute(database);

  const results = [];
  for (const { name, columnNames } of tables) {
    const { rows } = await sql.raw(`select ${columnNames} from ${name}`).execute(database);
    results.push({ name, rowTexts: rows.map((row) => JSON.stringify(row)) });
  }
  return results;
}

function listSelectedValues(tables, values: string[]) {
  const text = tables.flatMap(({ rowTexts }) => rowTexts).join();
  return values.filter((value) => text.includes(value));
}

/** Ignores the rows that also name `user`, such as their friendship with the owner. */
async function listTablesWithOwnedRows(user) {
  const isOwnedRow = (rowText: string) =>
    !rowText.includes(user.userId) && listOwnedIds(scenario).some((id) => rowText.includes(id));
  const tables = await server.runAs(user, selectAllTables);
  return tables.filter(({ rowTexts }) => rowTexts.some(isOwnedRow)).map(({ name }) => name);
}

test('without the request role, the select returns every restricted value', async () => {
  const tables = await selectAllTables(server.database);

  expect(listSelectedValues(tables, scenario.restrictedValues)).toEqual(scenario.restrictedValues);
});

test('the owner’s coach selects no private value of the owner', async () => {
  const tables = await server.runAs(scenario.coach, selectAllTables);

  expect(listSelectedValues(tables, scenario.privateValues)).toEqual([]);
});

const PUBLIC_TABLES = [
  'users',
  'coaches',
  'coach_picks',
  'workouts',
  'challenges',
  'challenge_counters',
];
const FRIEND_TABLES = [
  ...PUBLIC_TABLES,
  'workout_logs',
  'reactions',
  'report_targets',
  'member_streaks',
];
const COMMUNITY_TABLES = [...FRIEND_TABLES, 'announcements'];

describe.each([
  ['visitor', COMMUNITY_TABLES],
  ['stranger', PUBLIC_TABLES],
  ['teammate', COMMUNITY_TABLES],
  ['friend', FRIEND_TABLES],
  // The streaks are those of the other teammates, which name the coach.
  ['blockedMember', [...PUBLIC_TABLES, 'announcements', 'member_streaks']],
  ['otherCoach', PUBLIC_TABLES],
])('%s', async (role, expectedTableNames) => {
  const user = await CREATE_CALLER_BY_ROLE[role](server, scenario);

  test('selects no restricted value', async () => {
    const tables = await server.runAs(user, selectAllTables);

    expect(listSelectedValues(tables, scenario.restrictedValues)).toEqual([]);
  });

  test('selects rows of the owner and their coach only from the shared tables', async () => {
    expect((await listTablesWithOwnedRows(user)).sort()).toEqual(expectedTableNames.toSorted());
  });
});
