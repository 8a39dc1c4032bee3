import type { WorkoutDefinition } from './defineWorkout.ts';
import { conditioningAdvanced } from './written/conditioningAdvanced.ts';
import { conditioningBeginner } from './written/conditioningBeginner.ts';
import { conditioningIntermediate } from './written/conditioningIntermediate.ts';
import { coreAdvanced } from './written/coreAdvanced.ts';
import { coreBeginner } from './written/coreBeginner.ts';
import { coreIntermediate } from './written/coreIntermediate.ts';
import { fullBodyAdvanced } from './written/fullBodyAdvanced.ts';
import { fullBodyBeginner } from './written/fullBodyBeginner.ts';
import { fullBodyIntermediate } from './written/fullBodyIntermediate.ts';
import { lowerAdvanced } from './written/lowerAdvanced.ts';
import { lowerBeginner } from './written/lowerBeginner.ts';
import { lowerIntermediate } from './written/lowerIntermediate.ts';
import { upperAdvanced } from './written/upperAdvanced.ts';
import { upperBeginner } from './written/upperBeginner.ts';
import { upperIntermediate } from './written/upperIntermediate.ts';

/** One individually written workout for each combination of focus, level and setup. */
export const writtenWorkouts: WorkoutDefinition[] = [
  ...fullBodyBeginner,
  ...fullBodyIntermediate,
  ...fullBodyAdvanced,
  ...upperBeginner,
  ...upperIntermediate,
  ...upperAdvanced,
  ...lowerBeginner,
  ...lowerIntermediate,
  ...lowerAdvanced,
  ...coreBeginner,
  ...coreIntermediate,
  ...coreAdvanced,
  ...conditioningBeginner,
  ...conditioningIntermediate,
  ...conditioningAdvanced,
];
