import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getChallengeEndpoint } from '@coached/api/endpoints/challenges';
import { leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { describe, expect, test } from 'vitest';
import { createTestChallenge } from '../../../test/challengeFixtures.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { announceChallengeWeeksJob, endChallengesJob } from './jobs.ts';

const server = await setUpTestServer();

async function runJobAt(job, timestamp: string) {
  server.clock.setTime(timestamp);
  await job.run(server.services, {});
  await server.runQueuedJobs();
}

describe('announcing a week', () => {
  test('sends one push, however often the job runs', async () => {
    const challenge = await createTestChallenge(server, {
      title: 'Engine',
      startDate: '2027-01-04',
    });
    const deviceToken = await registerTestDevice(await challenge.createParticipant());

    await runJobAt(announceChallengeWeeksJob, '2027-01-18T08:00:00Z');
    await runJobAt(announceChallengeWeeksJob, '2027-01-18T09:00:00Z');

    expect(server.takePushMessages(deviceToken)).toEqual([
      { type: 'challenge_week', id: challenge.id, title: 'Week 3 is unlocked', body: 'Engine' },
    ]);
  });

  test.each([
    ['Europe/Paris', 1],
    ['Europe/London', 0],
    ['America/Los_Angeles', 0],
  ])(
    'waits until 08:00 in %s, so the push count at 07:00 UTC is %i',
    async (timezone, expectedCount) => {
      const challenge = await createTestChallenge(server, { startDate: '2027-01-18' });
      const deviceToken = await registerTestDevice(await challenge.createParticipant({ timezone }));

      await runJobAt(announceChallengeWeeksJob, '2027-01-18T07:00:00Z');

      expect(server.takePushMessages(deviceToken)).toHaveLength(expectedCount);
    },
  );

  test('skips a week that was unlocked when the member joined', async () => {
    const challenge = await createTestChallenge(server, { startDate: '2027-01-11' });
    const deviceToken = await registerTestDevice(await challenge.createParticipant());

    await runJobAt(announceChallengeWeeksJob, '2027-01-13T13:00:00Z');

    expect(server.takePushMessages(deviceToken)).toEqual([]);
  });

  test('skips a participant who left the community', async () => {
    const { coachId, createParticipant } = await createTestChallenge(server, {
      startDate: '2027-01-18',
    });
    const member = await createParticipant();
    const deviceToken = await registerTestDevice(member);
    await member.call(leaveCoachEndpoint, { params: { coachId } });

    await runJobAt(announceChallengeWeeksJob, '2027-01-18T08:00:00Z');

    expect(server.takePushMessages(deviceToken)).toEqual([]);
  });
});

describe('ending a challenge whose last day is January 31', () => {
  test.each([
    ['2027-02-01T11:00:00Z', 'active'],
    ['2027-02-01T12:00:00Z', 'ended'],
  ])('at %s leaves it %s', async (timestamp, expectedStatus) => {
    const { coach, params } = await createTestChallenge(server);

    await runJobAt(endChallengesJob, timestamp);

    expect(await coach.call(getChallengeEndpoint, { params })).toMatchObject({
      status: expectedStatus,
    });
  });

  test.each([
    ['a back-dated log', (member) => member.saveLog({ startedAt: '2027-01-20T12:00:00Z' })],
    ['an account deletion', (member) => member.call(deleteAccountEndpoint, {})],
  ])('keeps the final total after %s and a second run', async (_change, applyChange) => {
    const challenge = await createTestChallenge(server);
    const member = await challenge.createParticipant();
    await member.saveLog();
    await runJobAt(endChallengesJob, '2027-02-01T12:00:00Z');

    await applyChange(member);
    await runJobAt(endChallengesJob, '2027-02-01T13:00:00Z');

    expect(await challenge.getProgress()).toMatchObject({ progressTotal: 1 });
  });
});
