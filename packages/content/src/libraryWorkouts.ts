import { indexMovements } from '@coached/domain/movement';
import type { Workout } from '@coached/domain/workout';
import { builtInMovements } from './builtInMovements.ts';
import { defineWorkout } from './library/defineWorkout.ts';
import { generatedWorkouts } from './library/generatedWorkouts.ts';
import { sortForVariety } from './library/sortForVariety.ts';
import { writtenWorkouts } from './library/writtenWorkouts.ts';

/** In display order. */
export const libraryWorkouts: Workout[] = [writtenWorkouts, generatedWorkouts].flatMap(
  (definitions) => sortForVariety(definitions.map(defineWorkout), indexMovements(builtInMovements)),
);
