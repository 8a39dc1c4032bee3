import type { Workout } from '@coached/domain/workout';
import { defineWorkout } from './library/defineWorkout.ts';
import { generatedWorkouts } from './library/generatedWorkouts.ts';
import { writtenWorkouts } from './library/writtenWorkouts.ts';

export const libraryWorkouts: Workout[] = [...writtenWorkouts, ...generatedWorkouts].map(
  defineWorkout,
);
