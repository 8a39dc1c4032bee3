import type { LibraryFilters } from '@coached/api/endpoints/workouts';
import { buildKeywords } from '@coached/domain/buildKeywords';
import type { MovementById } from '@coached/domain/movement';
import type { Workout } from '@coached/domain/workout';
import deburr from 'lodash/deburr';
import isMatch from 'lodash/isMatch';

function containsEveryWord(text: string, search: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  const words = deburr(search).toLowerCase().match(/\w+/g) ?? [search];
  return words.every((word) => normalizedText.includes(word));
}

/** Applies the filters of `listWorkoutsEndpoint` without the server. */
export function filterWorkouts(
  workouts: readonly Workout[],
  { minMinutes = 0, maxMinutes = Infinity, search = '', ...fields }: LibraryFilters,
  movementById: MovementById,
): Workout[] {
  return workouts.filter(
    (workout) =>
      isMatch(workout, fields) &&
      workout.estMinutes >= minMinutes &&
      workout.estMinutes <= maxMinutes &&
      containsEveryWord(`${workout.title} ${buildKeywords(workout, movementById)}`, search),
  );
}
