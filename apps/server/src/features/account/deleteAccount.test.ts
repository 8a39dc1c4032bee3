import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getCoachEndpoint } from '@coached/api/endpoints/coaches';
import { listLogsEndpoint } from '@coached/api/endpoints/logs';
import { expect, test } from 'vitest';
import { createUsersOfEveryFeature, listTablesContaining } from '../../../test/accountFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

test('revokes the access token and the refresh token at once', async () => {
  const member = await server.createMember();

  await member.call(deleteAccountEndpoint, {});

  await expect(member.call(listLogsEndpoint, {})).rejects.toMatchObject({ status: 401 });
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

  expect((await member.call(listLogsEndpoint, { query: {} })).items).toEqual([log]);
});

test('removes the workouts of a deleted coach that nobody logged', async () => {
  const coach = await server.createCoach();
  const workout = await server.insertPick({ coachId: coach.coachId });

  await coach.call(deleteAccountEndpoint, {});

  expect(await server.runSql('select * from workouts where id = $1', [workout.id])).toEqual([]);
});
