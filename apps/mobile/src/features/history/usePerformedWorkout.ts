import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import type { Workout } from '@coached/domain/workout';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import { useApiQuery } from '../../sync/apiQueries.ts';

/** Returns the main part as it was performed. Null for an activity, and until the workout is cached. */
export function usePerformedWorkout({
  workoutId,
  adaptation,
}: WorkoutLog): Pick<Workout, 'blocks' | 'formatParams'> | null {
  const input = workoutId === null || adaptation ? null : { params: { workoutId } };
  const { data: workout } = useApiQuery(getWorkoutEndpoint, input);
  return adaptation ?? workout ?? null;
}
