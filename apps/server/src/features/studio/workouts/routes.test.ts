import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import {
  getCoachWorkoutEndpoint,
  listCoachWorkoutsEndpoint,
  setWorkoutArchivedEndpoint,
} from '@coached/api/endpoints/studioWorkouts';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { describe, expect, test } from 'vitest';
import { createTestChallenge } from '../../../../test/challengeFixtures.ts';
import {
  AIR_SQUAT,
  listCoachWorkouts,
  listStudioPicks,
  publishPick,
  saveCoachWorkout,
} from '../../../../test/studioWorkoutFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();

function setArchived(coach, workoutId: string, isArchived: boolean) {
  return coach.call(setWorkoutArchivedEndpoint, { params: { workoutId }, body: { isArchived } });
}

test('derives the estimated minutes and the author on the server', async () => {
  const coach = await server.createCoach();

  const workout = await saveCoachWorkout(coach, { formatParams: { capSec: 1200 }, estMinutes: 1 });

  expect(workout).toMatchObject({ estMinutes: 20, coachId: coach.coachId });
});

test('rejects an unknown movement', async () => {
  const saving = saveCoachWorkout(await server.createCoach(), {
    blocks: [{ movementId: randomUUID(), reps: 5 }],
  });

  await expect(saving).rejects.toMatchObject({ code: 'invalid_input' });
});

test.each([
  [' ENGINE ', 1],
  ['air squats', 1],
  ['burpee', 0],
])('a search for "%s" finds %i workouts', async (search, expectedCount) => {
  const coach = await server.createCoach();
  await saveCoachWorkout(coach, { title: 'Tuesday Engine' });

  expect(await listCoachWorkouts(coach, { search })).toHaveLength(expectedCount);
});

test('the second page holds the workouts that the first omits', async () => {
  const coach = await server.createCoach();
  const workouts = await Promise.all(Array.from({ length: 21 }, () => saveCoachWorkout(coach)));

  const firstPage = await coach.call(listCoachWorkoutsEndpoint, { query: {} });
  const remainder = await listCoachWorkouts(coach, { cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...remainder])).toEqual(new Set(workouts));
});

test('a workout without logs keeps its id when its format changes', async () => {
  const coach = await server.createCoach();
  const { id } = await saveCoachWorkout(coach);

  await saveCoachWorkout(coach, { id: id.toUpperCase(), formatParams: { capSec: 900 } });

  expect(await listCoachWorkouts(coach)).toMatchObject([{ id, estMinutes: 15 }]);
});

test('archiving a workout removes its pick', async () => {
  const coach = await server.createCoach();
  const { id } = await server.insertPick({ coachId: coach.coachId });

  await setArchived(coach, id, true);

  expect(await listStudioPicks(coach)).toEqual([]);
});

test('an archived workout is listed only in the archive', async () => {
  const coach = await server.createCoach();
  const { id } = await saveCoachWorkout(coach);

  await setArchived(coach, id, true);

  expect(await listCoachWorkouts(coach)).toEqual([]);
  expect(await listCoachWorkouts(coach, { status: 'archived' })).toMatchObject([{ id }]);
});

describe('a workout with a log that the coach cannot read', () => {
  async function createLoggedPick() {
    const coach = await server.createCoach();
    const member = await server.createMember({ coachId: coach.coachId });
    const original = await saveCoachWorkout(coach);
    await publishPick(coach, original.id);
    await member.saveLog({ workoutId: original.id, isShared: false });
    const changeDuration = (capSec: number) =>
      saveCoachWorkout(coach, { id: original.id, formatParams: { capSec } });
    return { coach, member, original, changeDuration };
  }

  test.each([
    ['reps', { blocks: [{ movementId: AIR_SQUAT.id, reps: 11 }] }],
    ['format', { format: 'for_time' }],
    ['duration', { formatParams: { capSec: 900 } }],
  ])('gets a new id after a change to its %s', async (_part, changes) => {
    const { coach, original } = await createLoggedPick();

    expect((await saveCoachWorkout(coach, { ...original, ...changes })).id).not.toBe(original.id);
  });

  test.each([
    ['a new title', { title: 'Renamed' }],
    ['a new warm-up', { warmUpBlocks: [{ movementId: AIR_SQUAT.id, seconds: 30 }] }],
    [
      'explicit defaults',
      { blocks: [{ note: '', isPerSide: false, reps: 10, movementId: AIR_SQUAT.id }] },
    ],
  ])('keeps its id with %s', async (_change, changes) => {
    const { coach, original } = await createLoggedPick();

    expect((await saveCoachWorkout(coach, { ...original, ...changes })).id).toBe(original.id);
  });

  test('stays unchanged for the member who logged it', async () => {
    const { member, original, changeDuration } = await createLoggedPick();

    await changeDuration(900);

    expect(await member.call(getWorkoutEndpoint, { params: { workoutId: original.id } })).toEqual(
      original,
    );
  });

  test('gives its position in the picks to its replacement', async () => {
    const { coach, changeDuration } = await createLoggedPick();
    const newerWorkout = await saveCoachWorkout(coach);
    await publishPick(coach, newerWorkout.id);

    const replacement = await changeDuration(900);

    expect(await listStudioPicks(coach)).toMatchObject([
      { workout: newerWorkout },
      { workout: replacement },
    ]);
  });

  test('gives its position in a challenge week to its replacement', async () => {
    const { coach, original, changeDuration } = await createLoggedPick();
    const { id: challengeId } = await createTestChallenge(server, { coach });
    await server.insertRows('challengeWeekWorkouts', {
      challengeId,
      workoutId: original.id,
      weekIndex: 0,
      position: 2,
    });

    const replacement = await changeDuration(900);

    expect(
      await server.runSql(
        'select workout_id, position from challenge_week_workouts where challenge_id = $1',
        [challengeId],
      ),
    ).toEqual([{ workoutId: replacement.id, position: 2 }]);
  });

  test('gets one replacement when the request is repeated', async () => {
    const { coach, changeDuration } = await createLoggedPick();

    const [replacement] = await Promise.all([changeDuration(900), changeDuration(900)]);

    expect(await listCoachWorkouts(coach)).toEqual([replacement]);
  });

  test('resolves to its latest version after two replacements', async () => {
    const { coach, member, original, changeDuration } = await createLoggedPick();
    await member.saveLog({ workoutId: (await changeDuration(900)).id });

    const latest = await changeDuration(1200);

    expect(
      await coach.call(getCoachWorkoutEndpoint, { params: { workoutId: original.id } }),
    ).toEqual({ ...latest, hasLogs: false });
  });

  test('does not prevent the deletion of its coach after a replacement', async () => {
    const { coach, changeDuration } = await createLoggedPick();
    await changeDuration(900);

    expect(await coach.call(deleteAccountEndpoint, {})).toEqual({});
  });
});
