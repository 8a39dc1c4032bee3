import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getCoachEndpoint } from '@coached/api/endpoints/coaches';
import { describe, expect, test } from 'vitest';
import { createUsersOfEveryFeature, listTablesContaining } from '../../../test/accountFixtures.ts';
import { listLogs } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { deactivateMembership } from '../coaches/queries.ts';

const server = await setUpTestServer();

function waitUntilQueryIsBlocked() {
  const listBlockedQueries = () =>
    server.runSql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  return expect.poll(listBlockedQueries, { timeout: 30_000 }).toHaveLength(1);
}

test('revokes the access token and the refresh token at once', async () => {
  const member = await server.createMember();

  await member.call(deleteAccountEndpoint, {});

  await expect(listLogs(member)).rejects.toMatchObject({ status: 401 });
});

test('leaves no row about a member who used every feature', async () => {
  const { member } = await createUsersOfEveryFeature(server);

  await member.call(deleteAccountEndpoint, {});

  expect(await listTablesContaining(server, [member.userId, member.email])).toEqual([]);
});

test('leaves no row about a coach who used every feature', async () => {
  const { coach } = await createUsersOfEveryFeature(server);

  await coach.call(deleteAccountEndpoint, {});

  expect(await listTablesContaining(server, [coach.userId, coach.coachId, coach.email])).toEqual(
    [],
  );
});

test('removes a deleted coach’s workout and movement with the last member who logged them', async () => {
  const { coach, member, workout, movement } = await createUsersOfEveryFeature(server);
  await coach.call(deleteAccountEndpoint, {});

  await member.call(deleteAccountEndpoint, {});

  expect(await listTablesContaining(server, [workout.id, movement.id])).toEqual([]);
});

test('removes the member from the community size', async () => {
  const coach = await server.createCoach();
  const member = await server.createMember({ coachId: coach.coachId });

  await member.call(deleteAccountEndpoint, {});

  expect(await coach.call(getCoachEndpoint, { params: { coachId: coach.coachId } })).toMatchObject({
    memberCount: 0,
  });
});

test('keeps the logs of members when their coach is deleted', async () => {
  const coach = await server.createCoach();
  const workout = await server.insertPick({ coachId: coach.coachId });
  const member = await server.createMember({ coachId: coach.coachId });
  const log = await member.saveLog({ workoutId: workout.id });

  await coach.call(deleteAccountEndpoint, {});

  expect(await listLogs(member)).toEqual([log]);
});

test('removes the workouts of a deleted coach that nobody logged', async () => {
  const coach = await server.createCoach();
  const workout = await server.insertPick({ coachId: coach.coachId });

  await coach.call(deleteAccountEndpoint, {});

  expect(await server.runSql('select * from workouts where id = $1', [workout.id])).toEqual([]);
});

test('does not deadlock with a teammate who has the same streak and leaves meanwhile', async () => {
  const { coachId } = await server.createCoach();
  const member = await server.createMember({ coachId, daysPerWeek: 1 });
  const teammate = await server.createMember({ coachId, daysPerWeek: 1 });
  await Promise.all([member.saveLog(), teammate.saveLog()]);

  const { deletion } = await server.database.transaction().execute(async (transaction) => {
    // Leaving takes this lock first, to update the member count.
    await transaction.selectFrom('coaches').where('id', '=', coachId).forNoKeyUpdate().execute();
    const deletion = member.call(deleteAccountEndpoint, {});
    await waitUntilQueryIsBlocked();
    await deactivateMembership(transaction, { userId: teammate.userId, coachId });
    return { deletion };
  });

  await expect(deletion).resolves.toEqual({});
});

describe('a coach with more than one batch of members', () => {
  async function createLargeCommunity() {
    const users = await createUsersOfEveryFeature(server);
    await server.runSql(
      `with new_users as (insert into users select from generate_series(1, 500) returning id)
       insert into memberships (user_id, coach_id, joined_at) select id, $1, '2027-01-14' from new_users`,
      [users.coach.coachId],
    );
    return users;
  }

  test('loses their tokens before the job runs', async () => {
    const { coach } = await createLargeCommunity();

    await coach.call(deleteAccountEndpoint, {});

    await expect(listLogs(coach)).rejects.toMatchObject({ status: 401 });
  });

  test('loses their email address before the job runs', async () => {
    const { coach } = await createLargeCommunity();

    await coach.call(deleteAccountEndpoint, {});

    expect(await listTablesContaining(server, [coach.email])).toEqual([]);
  });

  test('is hidden before the job runs', async () => {
    const { coach, member } = await createLargeCommunity();

    await coach.call(deleteAccountEndpoint, {});

    await expect(
      member.call(getCoachEndpoint, { params: { coachId: coach.coachId } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('has no row after the job has run', async () => {
    const { coach } = await createLargeCommunity();

    await coach.call(deleteAccountEndpoint, {});
    await server.runQueuedJobs();

    expect(await listTablesContaining(server, [coach.userId, coach.coachId])).toEqual([]);
  });

  test('leaves the logs of members unchanged', async () => {
    const { coach, member } = await createLargeCommunity();
    const log = await member.saveLog();

    await coach.call(deleteAccountEndpoint, {});
    await server.runQueuedJobs();

    expect(await listLogs(member)).toContainEqual(log);
  });
});
