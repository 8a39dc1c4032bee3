import { blockSchema, type WorkoutContent } from './workout.ts';
import { getWorkoutTiming } from './workoutTiming.ts';

type ScoredPart = Pick<WorkoutContent, 'format' | 'formatParams' | 'blocks'>;

/** Parsing gives the keys a fixed order and fills in the defaults of the format. */
function serializeMainPart(workout: ScoredPart): string {
  const blocks = workout.blocks.map((block) =>
    blockSchema.parse({ ...block, isPerSide: block.isPerSide ?? false, note: block.note ?? '' }),
  );
  return JSON.stringify([getWorkoutTiming(workout), blocks]);
}

/** Returns true when a score in one workout is comparable with a score in the other. */
export function hasSameMainPart(first: ScoredPart, second: ScoredPart): boolean {
  return serializeMainPart(first) === serializeMainPart(second);
}
