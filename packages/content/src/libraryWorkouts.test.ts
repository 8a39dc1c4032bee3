import { findPosterMovement } from '@coached/domain/findPosterMovement';
import { listAllBlocks, workoutContentSchema, workoutSchema } from '@coached/domain/workout';
import { expect, test } from 'vitest';
import { hasAllowedEmomWork, hasAllowedSetReps, hasAllowedTotalReps } from '../test/levelTable.ts';
import {
  getMovement,
  hasDuplicates,
  hasLowRepMovement,
  isEligible,
  movementById,
} from '../test/workoutMovements.ts';
import { defineWorkout } from './library/defineWorkout.ts';
import { writtenWorkouts } from './library/writtenWorkouts.ts';
import { libraryWorkouts } from './libraryWorkouts.ts';

const countDistinct = (workouts, keys) =>
  new Set(workouts.map((workout) => keys.map((key) => workout[key]).join())).size;

function listViolations(rule, workouts = libraryWorkouts) {
  return workouts.filter((workout) => !rule(workout)).map(({ title }) => title);
}

test('no combination of focus, level, setup and format is empty', () => {
  expect(countDistinct(libraryWorkouts, ['focus', 'level', 'setup', 'format'])).toBe(375);
});

test('every combination of focus, level and setup has an individually written workout', () => {
  expect(countDistinct(writtenWorkouts, ['focus', 'level', 'setup'])).toBe(75);
});

test('every written workout has its own description', () => {
  expect(countDistinct(writtenWorkouts, ['description'])).toBe(writtenWorkouts.length);
});

test('a written workout gives a load and a lighter load for every weight', () => {
  const weights = ['dumbbell', 'kettlebell', 'barbell', 'medicine_ball'];
  const hasLoads = ({ blocks }) =>
    blocks
      .filter((block) => weights.includes(getMovement(block).equipment))
      .every(({ loadKg, scaledLoadKg }) => loadKg > scaledLoadKg);

  expect(listViolations(hasLoads, writtenWorkouts.map(defineWorkout))).toEqual([]);
});

test.each(['id', 'title'])('every workout has its own %s', (key) => {
  expect(countDistinct(libraryWorkouts, [key])).toBe(libraryWorkouts.length);
});

test('a workout keeps its id', () => {
  const workout = libraryWorkouts.find(({ title }) => title === 'Ten on the Minute');

  expect(workout.id).toBe('53c3d482-8595-5981-9392-ce5a21508b24');
});

test('every workout satisfies the API schemas', () => {
  const isValid = (workout) =>
    workoutSchema.safeParse(workout).success && workoutContentSchema.safeParse(workout).success;

  expect(listViolations(isValid)).toEqual([]);
});

test('the durations range from 10 to 60 minutes', () => {
  const minutes = libraryWorkouts.map(({ estMinutes }) => estMinutes);

  expect([Math.min(...minutes), Math.max(...minutes)]).toEqual([10, 60]);
});

test('every movement matches the setup and level of its workout', () => {
  const hasEligibleMovements = (workout) =>
    listAllBlocks(workout).every((block) => isEligible(getMovement(block), workout));

  expect(listViolations(hasEligibleMovements)).toEqual([]);
});

test('no workout repeats a movement', () => {
  expect(
    listViolations((workout) => !hasDuplicates(listAllBlocks(workout).map(getMovement))),
  ).toEqual([]);
});

test('the reps per set are within the range of the level', () => {
  expect(listViolations(hasAllowedSetReps)).toEqual([]);
});

test('the total reps of each movement are within the limit of the level', () => {
  expect(listViolations(hasAllowedTotalReps)).toEqual([]);
});

test('every EMOM minute leaves the rest that the level needs', () => {
  const emoms = libraryWorkouts.filter(({ formatParams }) => formatParams.intervalSec === 60);

  expect(listViolations(hasAllowedEmomWork, emoms)).toEqual([]);
});

test('no circuit has a movement that needs a rep count', () => {
  const circuits = libraryWorkouts.filter(({ format }) => format === 'circuit');

  expect(listViolations((workout) => !hasLowRepMovement(workout), circuits)).toEqual([]);
});

test('no three consecutive posters show the same pattern', () => {
  const patterns = libraryWorkouts.map(
    (workout) => findPosterMovement(workout, movementById).pattern,
  );

  expect(patterns.join(' ')).not.toMatch(/\b(\w+) \1 \1\b/);
});

test('the first 20 workouts have 20 different posters', () => {
  const posterMovements = libraryWorkouts
    .slice(0, 20)
    .map((workout) => findPosterMovement(workout, movementById));

  expect(new Set(posterMovements).size).toBe(20);
});
