import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getCoachEndpoint } from '@coached/api/endpoints/coaches';
import { listLogsEndpoint } from '@coached/api/endpoints/logs';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

test('revokes the access token and the refresh token at once', async () => {
  const member = await server.createMember();

  await member.call(deleteAccountEndpoint, {});

  await expect(member.call(listLogsEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('removes the logs of the member', async () => {
  const member = await server.createMember();
  await member.saveLog();

  await member.call(deleteAccountEndpoint, {});

  expect(
    await server.runSql('select * from workout_logs where user_id = $1', [member.userId]),
  ).toEqual([]);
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
