import type { WorkoutDefinition } from './defineWorkout.ts';
import { fullBodyBeginner } from './written/fullBodyBeginner.ts';
import { fullBodyIntermediate } from './written/fullBodyIntermediate.ts';

/** One individually written workout for each combination of focus, level and setup. */
export const writtenWorkouts: WorkoutDefinition[] = [...fullBodyBeginner, ...fullBodyIntermediate];
