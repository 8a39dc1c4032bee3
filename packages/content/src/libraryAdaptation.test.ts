import { adaptWorkout } from '@coached/domain/adaptWorkout';
import { estimateWorkoutSeconds } from '@coached/domain/estimateWorkoutSeconds';
import { listAllBlocks, workoutContentSchema } from '@coached/domain/workout';
import { expect, test } from 'vitest';
import { AVOID_LISTS, SETUP_LEVEL_PAIRS } from '../test/generatorInputs.ts';
import { hasAllowedSetReps, hasAllowedTotalReps } from '../test/levelTable.ts';
import {
  getMovement,
  hasDuplicates,
  isEligible,
  isWithinTenPercent,
  listAvoidedNames,
  movementById,
} from '../test/workoutMovements.ts';
import { builtInMovements as movements } from './builtInMovements.ts';
import { libraryWorkouts } from './libraryWorkouts.ts';

const adaptations = libraryWorkouts.flatMap((original) =>
  SETUP_LEVEL_PAIRS.map((member) => ({
    original,
    member,
    ...adaptWorkout({ movements, workout: original, avoidTags: [], ...member }),
  })),
);

function listViolations(rule, results = adaptations) {
  return results
    .filter((adaptation) => !rule(adaptation))
    .map(({ original, member }) => `${original.title}: ${member.setup}, ${member.level}`);
}

function keepsPatternsAndTime({ original, workout }) {
  const joinPatterns = ({ blocks }) => blocks.map((block) => getMovement(block).pattern).join();
  const originalSec = estimateWorkoutSeconds({ movementById, workout: original });
  const adaptedSec = estimateWorkoutSeconds({ movementById, workout });
  return (
    joinPatterns(workout) === joinPatterns(original) && isWithinTenPercent(adaptedSec, originalSec)
  );
}

test('every movement of an adapted workout fits the member', () => {
  const fitsMember = ({ workout, member }) =>
    listAllBlocks(workout).every((block) => isEligible(getMovement(block), member));

  expect(listViolations(fitsMember)).toEqual([]);
});

test('no adapted workout repeats a movement', () => {
  expect(
    listViolations(({ workout }) => !hasDuplicates(listAllBlocks(workout).map(getMovement))),
  ).toEqual([]);
});

test('every adapted workout is valid', () => {
  expect(listViolations(({ workout }) => workoutContentSchema.safeParse(workout).success)).toEqual(
    [],
  );
});

test('a workout adapted to a lower level has the reps per set of that level', () => {
  const lowered = adaptations.filter(({ original, workout }) => original.level !== workout.level);

  expect(listViolations(({ workout }) => hasAllowedSetReps(workout), lowered)).toEqual([]);
});

test('no adapted workout exceeds the total reps of its level', () => {
  expect(listViolations(({ workout }) => hasAllowedTotalReps(workout))).toEqual([]);
});

test('at least 90% keep every pattern and stay within 10% of the time', () => {
  expect(
    adaptations.filter(keepsPatternsAndTime).length / adaptations.length,
  ).toBeGreaterThanOrEqual(0.9);
});

test('exactly the others have a warning', () => {
  const isMarkedCorrectly = (adaptation) =>
    keepsPatternsAndTime(adaptation) === (adaptation.warnings.length === 0);

  expect(listViolations(isMarkedCorrectly)).toEqual([]);
});

test.each(AVOID_LISTS)(
  'no workout adapted to avoid $avoidTags breaks the list',
  ({ avoidTags }) => {
    const avoidedNames = libraryWorkouts
      .map((workout) =>
        adaptWorkout({ movements, workout, setup: workout.setup, level: workout.level, avoidTags }),
      )
      .flatMap(({ workout }) => listAvoidedNames(workout, avoidTags));

    expect(avoidedNames).toEqual([]);
  },
);
