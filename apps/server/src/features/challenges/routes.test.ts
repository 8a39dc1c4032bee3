import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getChallengeEndpoint, listChallengesEndpoint } from '@coached/api/endpoints/challenges';
import { leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { describe, expect, test } from 'vitest';
import { createTestChallenge } from '../../../test/challengeFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

describe('browsing', () => {
  test('a visitor lists the published challenges of any coach, latest start first', async () => {
    const { coach, coachId } = await createTestChallenge(server, { title: 'January' });
    await createTestChallenge(server, { coach, title: 'March', startDate: '2027-03-01' });
    await createTestChallenge(server, { coach, title: 'Draft', status: 'draft' });
    const visitor = await server.createVisitor();

    const { items } = await visitor.call(listChallengesEndpoint, {
      params: { coachId },
      query: {},
    });

    expect(items.map(({ title }) => title)).toEqual(['March', 'January']);
  });

  test('pages through challenges that share a start date', async () => {
    const coach = await server.createCoach();
    const challenges = await Promise.all(
      Array.from({ length: 21 }, () => createTestChallenge(server, { coach })),
    );
    const params = { coachId: coach.coachId };

    const firstPage = await coach.call(listChallengesEndpoint, { params, query: {} });
    const secondPage = await coach.call(listChallengesEndpoint, {
      params,
      query: { cursor: firstPage.nextCursor },
    });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
      challenges.map(({ id }) => id).sort(),
    );
  });

  test('a member cannot read a draft', async () => {
    const { coachId, params } = await createTestChallenge(server, { status: 'draft' });
    const member = await server.createMember({ coachId });

    await expect(member.call(getChallengeEndpoint, { params })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    ['Pacific/Auckland', { isLocked: false, workouts: [{ title: 'Second week' }] }],
    ['Europe/Paris', { isLocked: true, workouts: [] }],
  ])(
    'at noon UTC on January 13, the week of January 14 follows the date in %s',
    async (timezone, expectedWeek) => {
      const { params, insertWeekWorkout } = await createTestChallenge(server, {
        startDate: '2027-01-07',
      });
      await insertWeekWorkout({ weekIndex: 1, title: 'Second week' });
      const visitor = await server.createVisitor({ timezone });

      const { schedule } = await visitor.call(getChallengeEndpoint, { params });

      expect(schedule[1]).toMatchObject({ unlockDate: '2027-01-14', ...expectedWeek });
    },
  );

  test('a workout that has unlocked only in other time zones cannot be read by its id', async () => {
    const challenge = await createTestChallenge(server, { startDate: '2027-01-14' });
    const workout = await challenge.insertWeekWorkout({ weekIndex: 0 });
    const member = await challenge.createParticipant({ timezone: 'Europe/Paris' });

    await expect(
      member.call(getWorkoutEndpoint, { params: { workoutId: workout.id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('returns the workouts in a time zone that PostgreSQL does not know', async () => {
    const { params, insertWeekWorkout } = await createTestChallenge(server);
    await insertWeekWorkout({ weekIndex: 0 });
    const visitor = await server.createVisitor({ timezone: 'AET' });

    const { schedule } = await visitor.call(getChallengeEndpoint, { params });

    expect(schedule[0].workouts).toHaveLength(1);
  });
});

describe('joining', () => {
  test('needs a subscription', async () => {
    const { coachId, addParticipant } = await createTestChallenge(server);

    await expect(addParticipant(await server.createVisitor({ coachId }))).rejects.toMatchObject({
      code: 'subscription_required',
    });
  });

  test('needs a membership', async () => {
    const { addParticipant } = await createTestChallenge(server);

    await expect(addParticipant(await server.createMember())).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused after the end', async () => {
    const challenge = await createTestChallenge(server, { status: 'ended', finalTotal: 0 });

    await expect(challenge.createParticipant()).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is possible before the start', async () => {
    const challenge = await createTestChallenge(server, { startDate: '2027-01-18' });

    await challenge.createParticipant();

    expect(await challenge.getProgress()).toMatchObject({ participantCount: 1 });
  });

  test('twice at once adds one participant', async () => {
    const { coachId, addParticipant, getProgress } = await createTestChallenge(server);
    const member = await server.createMember({ coachId });

    await Promise.all([addParticipant(member), addParticipant(member)]);

    expect(await getProgress()).toMatchObject({ participantCount: 1 });
  });

  test('late adds the earlier logs of the member', async () => {
    const { coachId, addParticipant } = await createTestChallenge(server);
    const member = await server.createMember({ coachId });
    await member.saveLog({ startedAt: '2027-01-05T12:00:00Z' });

    expect(await addParticipant(member)).toMatchObject({ progressTotal: 1 });
  });
});

describe('the total', () => {
  test('sums the seconds of all participants before it converts to minutes', async () => {
    const challenge = await createTestChallenge(server, { goalUnit: 'minutes' });

    await (await challenge.createParticipant()).saveLog({ durationSec: 90 });
    await (await challenge.createParticipant()).saveLog({ durationSec: 90 });

    expect(await challenge.getProgress()).toMatchObject({ progressTotal: 3 });
  });

  test('comes with the part of the caller', async () => {
    const { params, createParticipant } = await createTestChallenge(server, {
      goalUnit: 'minutes',
    });
    const member = await createParticipant();
    await member.saveLog({ durationSec: 540 });
    await (await createParticipant()).saveLog({ durationSec: 1200 });

    expect(await member.call(getChallengeEndpoint, { params })).toMatchObject({
      progressTotal: 29,
      ownTotal: 9,
    });
  });

  test('counts an unshared log', async () => {
    const challenge = await createTestChallenge(server);

    await (await challenge.createParticipant()).saveLog({ isShared: false });

    expect(await challenge.getProgress()).toMatchObject({ progressTotal: 1 });
  });

  test('keeps counting a participant who left the community', async () => {
    const { coachId, createParticipant, getProgress } = await createTestChallenge(server);
    const member = await createParticipant();

    await member.call(leaveCoachEndpoint, { params: { coachId } });
    await member.saveLog();

    expect(await getProgress()).toMatchObject({ progressTotal: 1, participantCount: 1 });
  });

  test('counts every one of concurrent saves', async () => {
    const challenge = await createTestChallenge(server);
    const member = await challenge.createParticipant();

    await Promise.all(Array.from({ length: 8 }, () => member.saveLog()));

    expect(await challenge.getProgress()).toMatchObject({ progressTotal: 8 });
  });
});

test('deleting a coach deletes a challenge whose participants share a counter row', async () => {
  const { coach, params, createParticipant } = await createTestChallenge(server);
  const [member] = await Promise.all(Array.from({ length: 17 }, () => createParticipant()));

  await coach.call(deleteAccountEndpoint, {});

  await expect(member.call(getChallengeEndpoint, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
});
