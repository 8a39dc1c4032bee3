import { exportAccountEndpoint } from '@coached/api/endpoints/account';
import { expect, test } from 'vitest';
import { createUsersOfEveryFeature, listTablesContaining } from '../../../test/accountFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

// These tests read the schema, so a new table fails them until deletion and export handle it.

const REASON_BY_UNEXPORTED_TABLE = {
  auth_sessions: 'A credential.',
  challenge_counters: 'Sums over all participants. The own part is in challenge_entries.',
  challenge_snapshots: 'Sums over all participants. The own part is in challenge_entries.',
  deleted_logs: 'Holds only the random ids of logs that no longer exist.',
  last_trained_counts: 'Counts over a whole community. The own part is in member_streaks.',
  push_devices: 'A credential.',
  refresh_tokens: 'A credential.',
  sign_in_codes: 'A credential.',
  streak_counts: 'Counts over a whole community. The own part is in member_streaks.',
  workout_movements: 'Derived from the blocks of the exported workouts.',
};

const REASON_BY_COLUMN_WITHOUT_CASCADE = {
  'coach_messages.workout_id': 'The row is deleted with its sender and with its recipient.',
  'deleted_logs.client_id': 'A random id of the same user’s log.',
  'member_streaks.coach_id': 'The streak belongs to the member, not to the coach.',
  'movements.coach_id': 'deleteAccount removes the movement once no workout uses it.',
  'personal_records.movement_id': 'The record belongs to the member, not to the author.',
  'personal_records.subject_id': 'A copy of movement_id or workout_id.',
  'personal_records.workout_id': 'The record belongs to the member, not to the author.',
  'reports.coach_id': 'The operator still handles a report whose coach is gone.',
  'reports.target_id': 'The row is deleted with the author of the target.',
  'scheduled_workouts.workout_id': 'The entry belongs to the member, not to the author.',
  'sign_in_codes.email': 'deleteAccount removes the codes by address.',
  'user_emails.email': 'The row is deleted with its user.',
  'workout_logs.client_id': 'A random id of the row itself.',
  'workout_logs.coach_id': 'Members keep their logs when their coach is deleted.',
  'workout_logs.workout_id': 'The log belongs to the member, not to the author.',
  'workout_movements.movement_id': 'The row is deleted with its workout.',
  'workouts.coach_id': 'deleteAccount removes the workout once no log or schedule uses it.',
  'workouts.owner_id': 'deleteAccount removes the workout once no log or schedule uses it.',
  'workouts.replacement_id': 'Each version of a workout is removed on its own.',
};

const server = await setUpTestServer();

/** Returns the tables that have an email column or a chain of foreign keys to `users`. */
async function listUserTables() {
  const rows = await server.runSql(`
    with recursive user_tables (table_id) as (
      select 'users'::regclass
      union
      select table_name::text::regclass from information_schema.columns
      where table_schema = 'public' and column_name like '%email%'
      union
      select conrelid::regclass from pg_constraint join user_tables on confrelid = table_id
    )
    select table_id::text as name from user_tables`);
  return new Set(rows.map(({ name }) => name));
}

/** Returns the id and email columns, other than a table's own id, whose row no cascade deletes. */
async function listColumnsWithoutCascade() {
  const rows = await server.runSql(`
    select relname || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and (atttypid = 'uuid'::regtype and attname <> 'id' or attname ~ '(email|user_id)(_|$)')
      and not exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any (conkey) and confdeltype = 'c'
      )`);
  return new Set(rows.map(({ name }) => name));
}

async function listTablesWithExportedRows(user) {
  const { data } = await user.call(exportAccountEndpoint, {});
  return Object.keys(data)
    .filter((name) => data[name].length > 0)
    .map((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
}

test('every column that can refer to a user cascades on deletion, or has a stated reason', async () => {
  expect(await listColumnsWithoutCascade()).toEqual(
    new Set(Object.keys(REASON_BY_COLUMN_WITHOUT_CASCADE)),
  );
});

test('the users of the deletion and export tests fill every table that refers to a user', async () => {
  await createUsersOfEveryFeature(server);

  const tablesWithRows = new Set(await listTablesContaining(server, ['']));

  expect((await listUserTables()).difference(tablesWithRows)).toEqual(new Set());
});

test('every table that refers to a user is exported, or has a stated reason', async () => {
  const { coach, member } = await createUsersOfEveryFeature(server);

  const exportedTables = new Set([
    ...(await listTablesWithExportedRows(coach)),
    ...(await listTablesWithExportedRows(member)),
  ]);

  expect((await listUserTables()).difference(exportedTables)).toEqual(
    new Set(Object.keys(REASON_BY_UNEXPORTED_TABLE)),
  );
});
