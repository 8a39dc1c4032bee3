import type { Workout } from '@coached/domain/workout';

/** `reason` is shown above the title, such as "Challenge, week 3". */
export type NextStep = { reason: string; workout: Workout };
