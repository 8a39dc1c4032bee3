import type { GenerateWorkoutInput } from '@coached/domain/generateWorkout';
import { avoidTagSchema } from '@coached/domain/movement';
import { SESSION_MINUTES_OPTIONS } from '@coached/domain/profile';
import { focusSchema, goalSchema, levelSchema, setupSchema } from '@coached/domain/trainingOptions';
import { builtInMovements } from '../src/builtInMovements.ts';

export const SETUP_LEVEL_PAIRS = setupSchema.options.flatMap((setup) =>
  levelSchema.options.map((level) => ({ setup, level })),
);

/** The 75 combinations of focus, setup and level. */
export const COMBINATIONS = focusSchema.options.flatMap((focus) =>
  SETUP_LEVEL_PAIRS.map((pair) => ({ ...pair, focus })),
);

/** The 3,300 requests that the Generate screen can make, each with its own seed. */
export const GENERATOR_INPUTS: GenerateWorkoutInput[] = COMBINATIONS.flatMap((combination) =>
  goalSchema.options.map((goal) => ({ ...combination, goal })),
)
  .flatMap((profile) =>
    SESSION_MINUTES_OPTIONS.map((durationMinutes) => ({ ...profile, durationMinutes })),
  )
  .map((request, seed) => ({ ...request, seed, movements: builtInMovements }));

/** Each avoid tag alone, then all five together. */
export const AVOID_LISTS = [
  ...avoidTagSchema.options.map((tag) => ({ avoidTags: [tag] })),
  { avoidTags: avoidTagSchema.options },
];
