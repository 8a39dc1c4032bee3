import { generateWorkout } from '@coached/domain/generateWorkout';
import { swapMovement } from '@coached/domain/swapMovement';
import { workoutFormatSchema } from '@coached/domain/trainingOptions';
import { describe, expect, test } from 'vitest';
import { AVOID_LISTS, GENERATOR_INPUTS } from '../test/generatorInputs.ts';
import { listAvoidedNames } from '../test/workoutMovements.ts';

// 7 shares no factor with the number of durations, goals, levels or setups, so every option occurs.
const SAMPLE_INPUTS = GENERATOR_INPUTS.filter(({ seed }) => seed % 7 === 0);

test('the built-in catalog never widens to bodyweight', () => {
  expect(
    SAMPLE_INPUTS.map(generateWorkout).filter((result) => result.isWidenedToBodyweight),
  ).toEqual([]);
});

test('regenerating changes the movements, even with the same seed', () => {
  const joinMovementIds = ({ blocks }) => blocks.map(({ movementId }) => movementId).join();

  const repeatedInputs = SAMPLE_INPUTS.filter((input) => {
    const previousWorkout = generateWorkout(input).workout;
    const { workout } = generateWorkout({ ...input, previousWorkout });
    return joinMovementIds(workout) === joinMovementIds(previousWorkout);
  });

  expect(repeatedInputs.map(({ seed }) => seed)).toEqual([]);
});

test.each(workoutFormatSchema.options)('a 20-minute session can be a requested %s', (format) => {
  const formats = SAMPLE_INPUTS.filter(({ goal }) => goal === 'fitness').map(
    (input) => generateWorkout({ ...input, durationMinutes: 20, format }).workout?.format,
  );

  expect(new Set(formats)).toEqual(new Set([format]));
});

test.each([
  ['strength', ['emom']],
  ['fat_loss', ['circuit', 'amrap']],
  ['mobility', ['circuit']],
])('the %s goal mostly gives %o', (goal, preferredFormats) => {
  const results = SAMPLE_INPUTS.filter((input) => input.goal === goal).map(generateWorkout);

  const preferred = results.filter(({ workout }) => preferredFormats.includes(workout.format));

  expect(preferred.length / results.length).toBeGreaterThan(0.7);
});

describe.each(AVOID_LISTS)('when avoiding $avoidTags', ({ avoidTags }) => {
  const results = SAMPLE_INPUTS.map((input) => ({
    ...input,
    ...generateWorkout({ ...input, avoidTags }),
  }));

  test('every request gives a session', () => {
    expect(results.filter(({ failure }) => failure).map(({ seed }) => seed)).toEqual([]);
  });

  test('no session contains an avoided movement', () => {
    expect(results.flatMap(({ workout }) => listAvoidedNames(workout, avoidTags))).toEqual([]);
  });

  test('no swap adds an avoided movement', () => {
    const workouts = results.flatMap(
      (result) => swapMovement({ ...result, blockIndex: 0, avoidTags }) ?? [],
    );

    expect(workouts).not.toHaveLength(0);
    expect(workouts.flatMap((workout) => listAvoidedNames(workout, avoidTags))).toEqual([]);
  });
});
