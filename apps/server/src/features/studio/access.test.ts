import { randomUUID } from 'node:crypto';
import { removePickEndpoint, reorderPicksEndpoint } from '@coached/api/endpoints/studioPicks';
import {
  getCoachWorkoutEndpoint,
  setWorkoutArchivedEndpoint,
} from '@coached/api/endpoints/studioWorkouts';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { describe, expect, test } from 'vitest';
import {
  AIR_SQUAT,
  listCoachWorkouts,
  listStudioPicks,
  publishPick,
  saveCoachMovement,
  saveCoachWorkout,
} from '../../../test/studioWorkoutFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

describe('a subscribed member', async () => {
  const member = await server.createMember({ coachId: (await server.createCoach()).coachId });
  const studioRoutes = server.endpoints
    .filter(({ path }) => /^\/v1\/studio\/(?!session)/.test(path))
    .map(({ method, path }) => [method, path]);

  test.each(studioRoutes)('cannot call %s %s', async (method, path) => {
    const response = await server.http.inject({
      method,
      url: path.replace(/:\w+/g, randomUUID()),
      headers: { authorization: `Bearer ${member.accessToken}` },
    });

    expect(response.statusCode).toBe(403);
  });
});

describe('another coach', async () => {
  const author = await server.createCoach();
  const coach = await server.createCoach();
  const movement = await saveCoachMovement(author);
  const draft = await saveCoachWorkout(author);
  const picked = await saveCoachWorkout(author, { blocks: [{ movementId: movement.id, reps: 5 }] });
  await publishPick(author, picked.id);
  await publishPick(author, draft.id, '2027-06-01T00:00:00Z');
  const authorPicks = await listStudioPicks(author);

  test('lists none of the author’s workouts and picks', async () => {
    expect([await listCoachWorkouts(coach), await listStudioPicks(coach)]).toEqual([[], []]);
  });

  test.each([getCoachWorkoutEndpoint, getWorkoutEndpoint])(
    'cannot read a draft at $path',
    async (endpoint) => {
      await expect(coach.call(endpoint, { params: { workoutId: draft.id } })).rejects.toMatchObject(
        { code: 'not_found' },
      );
    },
  );

  test.each([
    ['overwrite a draft', () => saveCoachWorkout(coach, { id: draft.id }), 'conflict'],
    ['overwrite a published workout', () => saveCoachWorkout(coach, { id: picked.id }), 'conflict'],
    ['overwrite a library workout', () => saveCoachWorkout(coach, libraryWorkouts[0]), 'conflict'],
    [
      'archive a workout',
      () =>
        coach.call(setWorkoutArchivedEndpoint, {
          params: { workoutId: picked.id },
          body: { isArchived: true },
        }),
      'not_found',
    ],
    ['pick a draft', () => publishPick(coach, draft.id), 'not_found'],
    ['pick a published workout', () => publishPick(coach, picked.id), 'not_found'],
    ['overwrite a movement', () => saveCoachMovement(coach, { id: movement.id }), 'forbidden'],
    [
      'overwrite a built-in movement',
      () => saveCoachMovement(coach, { id: AIR_SQUAT.id }),
      'forbidden',
    ],
    ['use a movement', () => saveCoachWorkout(coach, { blocks: picked.blocks }), 'invalid_input'],
  ])('cannot %s', async (_action, sendRequest, code) => {
    await expect(sendRequest()).rejects.toMatchObject({ code });
  });

  test.each([
    ['removing', removePickEndpoint, { params: { workoutId: picked.id } }],
    ['reordering', reorderPicksEndpoint, { body: { workoutIds: [picked.id, draft.id] } }],
  ])('changes nothing by %s the author’s picks', async (_action, endpoint, input) => {
    await coach.call(endpoint, input);

    expect(await listStudioPicks(author)).toEqual(authorPicks);
  });
});
