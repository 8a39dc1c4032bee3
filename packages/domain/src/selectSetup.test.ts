import { expect, test } from 'vitest';
import { buildMovement, buildWorkout } from '../test/fixtures.ts';
import { indexMovements } from './movement.ts';
import { selectBestEquippedSetup, selectSetupForWorkout } from './selectSetup.ts';

test.each([
  [['bodyweight', 'gym', 'dumbbell'], 'gym'],
  [['kettlebell', 'dumbbell'], 'dumbbell'],
  [['bodyweight', 'home'], 'home'],
])('the best-equipped of %j is %s', (setups, expected) => {
  expect(selectBestEquippedSetup(setups)).toBe(expected);
});

test.each([
  [['dumbbell', 'kettlebell'], 'kettlebell'],
  [['bodyweight', 'dumbbell'], 'dumbbell'],
])('a member with %j does a kettlebell workout with %s', (setups, expected) => {
  const swing = buildMovement({ setups: ['kettlebell', 'gym'] });
  const workout = buildWorkout({ blocks: [{ movementId: swing.id, reps: 10 }] });

  expect(selectSetupForWorkout(setups, workout, indexMovements([swing]))).toBe(expected);
});
