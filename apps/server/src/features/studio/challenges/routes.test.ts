import { randomUUID } from 'node:crypto';
import { getChallengeEndpoint, listChallengesEndpoint } from '@coached/api/endpoints/challenges';
import {
  deleteChallengeEndpoint,
  getMeanWeeklyGoalEndpoint,
  getStudioChallengeEndpoint,
  listStudioChallengesEndpoint,
  saveChallengeEndpoint,
} from '@coached/api/endpoints/studioChallenges';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { describe, expect, test } from 'vitest';
import { createTestChallenge } from '../../../../test/challengeFixtures.ts';
import { saveCoachWorkout } from '../../../../test/studioWorkoutFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { snapshotChallengesJob } from './jobs.ts';

const server = await setUpTestServer();
const coach = await server.createCoach();
const [FIRST_ID, SECOND_ID, THIRD_ID] = libraryWorkouts.map(({ id }) => id);

/** Saves a two-week draft unless `overrides` says otherwise, and returns its path parameters. */
async function saveChallenge(author, { challengeId = randomUUID(), ...overrides } = {}) {
  const params = { challengeId };
  const body = {
    title: 'Engine',
    startDate: '2027-01-11',
    goalUnit: 'workouts',
    goalTarget: 100,
    workoutIdsByWeek: [[FIRST_ID], []],
    status: 'draft',
    ...overrides,
  };
  await author.call(saveChallengeEndpoint, { params, body });
  return params;
}

async function listWorkoutIdsByWeek(params) {
  const { workoutsByWeek } = await coach.call(getStudioChallengeEndpoint, { params });
  return workoutsByWeek.map((workouts) => workouts.map(({ id }) => id));
}

describe('saving', () => {
  test('adds, removes and reorders the workouts of each week', async () => {
    const params = await saveChallenge(coach, {
      workoutIdsByWeek: [[FIRST_ID, SECOND_ID], [FIRST_ID], [THIRD_ID]],
    });

    await saveChallenge(coach, {
      ...params,
      workoutIdsByWeek: [[SECOND_ID, FIRST_ID], [THIRD_ID]],
    });

    expect(await listWorkoutIdsByWeek(params)).toEqual([[SECOND_ID, FIRST_ID], [THIRD_ID]]);
  });

  test('can empty every week of a draft', async () => {
    const params = await saveChallenge(coach);

    await saveChallenge(coach, { ...params, workoutIdsByWeek: [[], []] });

    expect(await listWorkoutIdsByWeek(params)).toEqual([[], []]);
  });

  test('keeps one copy of a workout that a week repeats in another letter case', async () => {
    const params = await saveChallenge(coach, {
      workoutIdsByWeek: [[FIRST_ID, FIRST_ID.toUpperCase()], []],
    });

    expect(await listWorkoutIdsByWeek(params)).toEqual([[FIRST_ID], []]);
  });

  test('stores the current version of a workout that has been replaced', async () => {
    const original = await saveCoachWorkout(coach);
    await coach.saveLog({ workoutId: original.id });
    const replacement = await saveCoachWorkout(coach, {
      id: original.id,
      formatParams: { capSec: 900 },
    });

    const params = await saveChallenge(coach, { workoutIdsByWeek: [[original.id], []] });

    expect(replacement.id).not.toBe(original.id);
    expect(await listWorkoutIdsByWeek(params)).toEqual([[replacement.id], []]);
  });

  test.each([
    ['1 week', { workoutIdsByWeek: [[]] }],
    ['13 weeks', { workoutIdsByWeek: Array.from({ length: 13 }, () => []) }],
    ['a target beyond 32 bits', { goalTarget: 2 ** 31 }],
    [
      'publishing with an empty first week',
      { status: 'active', workoutIdsByWeek: [[], [FIRST_ID]] },
    ],
    ['publishing after the last day', { status: 'active', startDate: '2026-12-30' }],
  ])('rejects %s', async (_case, overrides) => {
    await expect(saveChallenge(coach, overrides)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

test.each([
  ['draft', 0],
  ['active', 1],
])('with status %s, members list %i challenges', async (status, expectedCount) => {
  const author = await server.createCoach();
  const member = await server.createVisitor({ coachId: author.coachId });

  await saveChallenge(author, { status });

  const { items } = await member.call(listChallengesEndpoint, {
    params: { coachId: author.coachId },
    query: {},
  });
  expect(items).toHaveLength(expectedCount);
});

describe('a published challenge', () => {
  test('shows members a workout that was added to a later week, once that unlocks', async () => {
    const params = await saveChallenge(coach, { status: 'active', startDate: '2027-01-11' });
    await saveChallenge(coach, {
      ...params,
      status: 'active',
      workoutIdsByWeek: [[FIRST_ID], [SECOND_ID]],
    });

    server.clock.setTime('2027-01-18T00:00:00Z');

    const member = await server.createVisitor({ coachId: coach.coachId });
    const { schedule } = await member.call(getChallengeEndpoint, { params });
    expect(schedule[1].workouts).toMatchObject([{ id: SECOND_ID }]);
  });

  test.each([
    { status: 'draft' },
    { startDate: '2027-01-18' },
    { goalUnit: 'minutes' },
    { workoutIdsByWeek: [[], [], []] },
  ])('rejects the change %j', async (change) => {
    const params = await saveChallenge(coach, { status: 'active' });

    await expect(
      saveChallenge(coach, { ...params, status: 'active', ...change }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('can be deleted while its total is 0', async () => {
    const params = await saveChallenge(coach, { status: 'active' });

    await coach.call(deleteChallengeEndpoint, { params });

    await expect(listWorkoutIdsByWeek(params)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('cannot be deleted after a member has contributed', async () => {
    const { params, createParticipant } = await createTestChallenge(server, { coach });
    await (await createParticipant()).saveLog();

    await expect(coach.call(deleteChallengeEndpoint, { params })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('gets one snapshot of its total, however often the job runs', async () => {
    const { params, createParticipant } = await createTestChallenge(server, {
      coach,
      goalUnit: 'minutes',
    });
    await (await createParticipant()).saveLog({ durationSec: 1200 });

    await snapshotChallengesJob.run(server.services, {});
    server.clock.setTime('2027-01-13T12:05:00Z');
    await snapshotChallengesJob.run(server.services, {});

    const { snapshots } = await coach.call(getStudioChallengeEndpoint, { params });
    expect(snapshots).toEqual([{ takenAt: '2027-01-13T12:00:00.000Z', progressTotal: 20 }]);
  });
});

test('the mean weekly goal covers the caller’s members only', async () => {
  const author = await server.createCoach();
  await server.createVisitor({ coachId: author.coachId, daysPerWeek: 2 });
  await server.createVisitor({ coachId: author.coachId, daysPerWeek: 5 });
  await server.createVisitor({ coachId: coach.coachId, daysPerWeek: 7 });

  expect(await author.call(getMeanWeeklyGoalEndpoint, {})).toEqual({ meanWeeklyGoal: 3.5 });
});

describe.each(['draft', 'active'])('another coach’s %s challenge', async (status) => {
  const params = await saveChallenge(coach, { status });
  const otherCoach = await server.createCoach();

  test('is not listed', async () => {
    expect((await otherCoach.call(listStudioChallengesEndpoint, { query: {} })).items).toEqual([]);
  });

  test.each([
    ['read', () => otherCoach.call(getStudioChallengeEndpoint, { params }), 'not_found'],
    ['deleted', () => otherCoach.call(deleteChallengeEndpoint, { params }), 'not_found'],
    ['overwritten', () => saveChallenge(otherCoach, { ...params, status }), 'forbidden'],
  ])('cannot be %s', async (_action, sendRequest, code) => {
    await expect(sendRequest()).rejects.toMatchObject({ code });
  });
});

test('a challenge cannot contain another coach’s workout', async () => {
  const { id } = await server.insertPick({ coachId: (await server.createCoach()).coachId });

  await expect(saveChallenge(coach, { workoutIdsByWeek: [[id], []] })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
