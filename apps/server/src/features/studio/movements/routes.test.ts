import { randomUUID } from 'node:crypto';
import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { MAX_COACH_MOVEMENT_COUNT } from '@coached/domain/coachMovement';
import { expect, test } from 'vitest';
import { AIR_SQUAT, saveCoachMovement } from '../../../../test/studioWorkoutFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();

async function findMovement(user, movementId: string) {
  return (await user.call(listMovementsEndpoint, {})).items.find(({ id }) => id === movementId);
}

test('a movement takes its pace and clip from its source, but not the aliases', async () => {
  const { secondsPerRep, demoUrl } = AIR_SQUAT;

  expect(await saveCoachMovement(await server.createCoach())).toMatchObject({
    secondsPerRep,
    demoUrl,
    aliases: [],
  });
});

test('a member cannot read a movement that no published workout uses', async () => {
  const coach = await server.createCoach();
  const { id } = await saveCoachMovement(coach);

  expect(
    await findMovement(await server.createVisitor({ coachId: coach.coachId }), id),
  ).toBeUndefined();
});

test('a member gets the current clip of a movement in a pick', async () => {
  const coach = await server.createCoach();
  const { id } = await saveCoachMovement(coach);
  await server.insertPick({ coachId: coach.coachId, blocks: [{ movementId: id, reps: 5 }] });

  await saveCoachMovement(coach, { id, clipUrl: 'https://clips.example/squat.mp4' });

  expect(await findMovement(await server.createVisitor(), id)).toMatchObject({
    demoUrl: 'https://clips.example/squat.mp4',
  });
});

test('the source must be a built-in movement', async () => {
  const coach = await server.createCoach();
  const { id } = await saveCoachMovement(coach);

  await expect(saveCoachMovement(coach, { sourceMovementId: id })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('refuses a movement beyond the limit', async () => {
  const coach = await server.createCoach();
  const movement = { ...AIR_SQUAT, isBuiltIn: false, coachId: coach.coachId };
  await server.insertRows(
    'movements',
    Array.from({ length: MAX_COACH_MOVEMENT_COUNT }, () => ({ ...movement, id: randomUUID() })),
  );

  await expect(saveCoachMovement(coach)).rejects.toMatchObject({ code: 'conflict' });
});
