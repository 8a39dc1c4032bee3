import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@coached/api/client';
import { saveCoachMovementEndpoint } from '@coached/api/endpoints/studioMovements';
import { listStudioPicksEndpoint, publishPickEndpoint } from '@coached/api/endpoints/studioPicks';
import {
  listCoachWorkoutsEndpoint,
  saveCoachWorkoutEndpoint,
} from '@coached/api/endpoints/studioWorkouts';
import { builtInMovements } from '@coached/content/builtInMovements';
import { buildWorkout } from '@coached/domain/test/fixtures';
import type { Workout } from '@coached/domain/workout';

export const AIR_SQUAT = builtInMovements.find(({ demoSlug }) => demoSlug === 'air-squat');

/** Saves a new 10-minute AMRAP of air squats, or changes the workout `overrides.id`. */
export function saveCoachWorkout(coach: ApiClient, overrides: Partial<Workout> = {}) {
  const body = buildWorkout({
    id: randomUUID(),
    blocks: [{ movementId: AIR_SQUAT.id, reps: 10 }],
    ...overrides,
  });
  return coach.call(saveCoachWorkoutEndpoint, { params: { workoutId: body.id }, body });
}

export async function listCoachWorkouts(coach: ApiClient, query = {}) {
  return (await coach.call(listCoachWorkoutsEndpoint, { query })).items;
}

/** Saves a new variation of the air squat, or changes the movement `id`. */
export function saveCoachMovement(coach: ApiClient, { id = randomUUID(), ...overrides } = {}) {
  return coach.call(saveCoachMovementEndpoint, {
    params: { movementId: id },
    body: {
      sourceMovementId: AIR_SQUAT.id,
      name: 'Tempo Squat',
      cues: ['Lower for three seconds.', 'Stand up fast.'],
      clipUrl: '',
      ...overrides,
    },
  });
}

export function publishPick(coach: ApiClient, workoutId: string, publishAt: string | null = null) {
  return coach.call(publishPickEndpoint, { params: { workoutId }, body: { publishAt } });
}

export async function listStudioPicks(coach: ApiClient) {
  return (await coach.call(listStudioPicksEndpoint, {})).items;
}
