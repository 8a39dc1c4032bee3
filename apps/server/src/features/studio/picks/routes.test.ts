import { listPicksEndpoint } from '@coached/api/endpoints/picks';
import { MAX_PICK_COUNT, reorderPicksEndpoint } from '@coached/api/endpoints/studioPicks';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { expect, test } from 'vitest';
import { listStudioPicks, publishPick } from '../../../../test/studioWorkoutFixtures.ts';
import { TEST_START_TIME } from '../../../../test/testClock.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();
const libraryIds = libraryWorkouts.map(({ id }) => id);
const [firstId, secondId, thirdId] = libraryIds;

async function createCoachWithPicks(workoutIds: string[]) {
  const coach = await server.createCoach();
  for (const workoutId of workoutIds) {
    await publishPick(coach, workoutId);
  }
  return coach;
}

async function listPickIds(coach) {
  return (await listStudioPicks(coach)).map(({ workout }) => workout.id);
}

test('a new pick comes first', async () => {
  const coach = await createCoachWithPicks([firstId, secondId, thirdId]);

  expect(await listPickIds(coach)).toEqual([thirdId, secondId, firstId]);
});

test('a reorder keeps a pick that it omits, in the first position', async () => {
  const coach = await createCoachWithPicks([firstId, secondId, thirdId]);

  await coach.call(reorderPicksEndpoint, { body: { workoutIds: [firstId, thirdId] } });

  expect(await listPickIds(coach)).toEqual([secondId, firstId, thirdId]);
});

test.each([
  ['2027-01-14T05:59:59Z', 0],
  ['2027-01-14T06:00:00Z', 1],
])('at %s members see %i picks that are scheduled for 06:00', async (time, expectedCount) => {
  const coach = await server.createCoach();
  const { coachId } = coach;
  const member = await server.createVisitor({ coachId });
  await publishPick(coach, firstId, '2027-01-14T06:00:00Z');

  server.clock.setTime(time);

  expect((await member.call(listPicksEndpoint, { params: { coachId } })).items).toHaveLength(
    expectedCount,
  );
});

test.each([null, '2020-01-01T00:00:00Z'])(
  'publishAt %s publishes a scheduled pick now',
  async (publishAt) => {
    const coach = await server.createCoach();
    await publishPick(coach, firstId, '2027-02-01T06:00:00Z');

    await publishPick(coach, firstId, publishAt);

    expect(await listStudioPicks(coach)).toMatchObject([
      { publishedAt: TEST_START_TIME, isScheduled: false },
    ]);
  },
);

test('publishing a visible pick again keeps its publication time', async () => {
  const coach = await createCoachWithPicks([firstId]);
  server.clock.advanceTime(60_000);

  await publishPick(coach, firstId);

  expect(await listStudioPicks(coach)).toMatchObject([{ publishedAt: TEST_START_TIME }]);
});

test('refuses a pick beyond the limit', async () => {
  const coach = await createCoachWithPicks(libraryIds.slice(0, MAX_PICK_COUNT));

  await expect(publishPick(coach, libraryIds[MAX_PICK_COUNT])).rejects.toMatchObject({
    code: 'conflict',
  });
});
