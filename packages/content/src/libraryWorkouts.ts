import type { Workout } from '@coached/domain/workout';
import { defineWorkout } from './library/defineWorkout.ts';
import { writtenWorkouts } from './library/writtenWorkouts.ts';

export const libraryWorkouts: Workout[] = writtenWorkouts.map(defineWorkout);
