import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint, exportAccountEndpoint } from '@coached/api/endpoints/account';
import { listChallengesEndpoint } from '@coached/api/endpoints/challenges';
import {
  getCoachEndpoint,
  joinCoachEndpoint,
  searchCoachesEndpoint,
} from '@coached/api/endpoints/coaches';
import { listPicksEndpoint } from '@coached/api/endpoints/picks';
import { describe, expect, test } from 'vitest';
import { listTablesContaining } from '../../../test/accountFixtures.ts';
import { createTestChallenge } from '../../../test/challengeFixtures.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { TEST_START_TIME } from '../../../test/testClock.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { announceChallengeWeeksJob } from '../challenges/jobs.ts';
import { updateUser } from './queries.ts';

const server = await setUpTestServer();

function suspendUser({ userId }) {
  return updateUser(server.database, userId, { suspendedAt: TEST_START_TIME });
}

test('a suspended user can sign in and delete their account', async () => {
  const { userId, email } = await server.createVisitor();
  await suspendUser({ userId });

  const user = await server.createUser(email);
  await user.call(deleteAccountEndpoint, {});

  expect(await listTablesContaining(server, [userId, email])).toEqual([]);
});

test('a suspended coach can export their hidden content', async () => {
  const coach = await server.createCoach({ name: 'Maya Okafor' });
  const { id: workoutId } = await server.insertPick({ coachId: coach.coachId });
  await suspendUser(coach);

  const { data } = await coach.call(exportAccountEndpoint, {});

  expect(data).toMatchObject({ coaches: [{ name: 'Maya Okafor' }], coachPicks: [{ workoutId }] });
});

test('a log saved during the suspension of a coach counts toward their challenge', async () => {
  const challenge = await createTestChallenge(server);
  const member = await challenge.createParticipant();
  await suspendUser(challenge.coach);

  await member.saveLog();
  await updateUser(server.database, challenge.coach.userId, { suspendedAt: null });

  expect(await challenge.getProgress()).toMatchObject({ progressTotal: 1 });
});

describe('a member of a suspended coach', async () => {
  const challenge = await createTestChallenge(server, { startDate: '2027-01-04' });
  const { coach, coachId } = challenge;
  const member = await challenge.createParticipant();
  const otherChallenge = await createTestChallenge(server, { coach });
  const pick = await server.insertPick({ coachId });
  const message = { coachId, text: 'Buy my plan' };
  await server.insertRows('announcements', message);
  await server.insertRows('coachMessages', { ...message, id: randomUUID(), userId: member.userId });
  await suspendUser(coach);

  test.each([
    ['open the coach’s page', getCoachEndpoint],
    ['join the coach', joinCoachEndpoint],
  ])('cannot %s', async (_action, endpoint) => {
    await expect(member.call(endpoint, { params: { coachId } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('cannot join a challenge', async () => {
    await expect(otherChallenge.addParticipant(member)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['coach for the invite code', searchCoachesEndpoint, { query: { search: coach.inviteCode } }],
    ['picks', listPicksEndpoint, { params: { coachId } }],
    ['challenges', listChallengesEndpoint, { params: { coachId } }],
  ])('finds no %s', async (_content, endpoint, input) => {
    expect((await member.call(endpoint, input)).items).toEqual([]);
  });

  test.each(['announcements', 'coachMessages'])('can select no %s', async (tableName) => {
    const rows = await server.runAs(member, (transaction) =>
      transaction.selectFrom(tableName).selectAll().execute(),
    );

    expect(rows).toEqual([]);
  });

  test('can still save a log of a pick', async () => {
    expect(await member.saveLog({ workoutId: pick.id })).toMatchObject({ title: pick.title });
  });

  test('gets no push for a new challenge week', async () => {
    const deviceToken = await registerTestDevice(member);
    server.clock.setTime('2027-01-18T08:00:00Z');

    await announceChallengeWeeksJob.run(server.services, {});
    await server.runQueuedJobs();

    expect(server.takePushMessages(deviceToken)).toEqual([]);
  });
});
