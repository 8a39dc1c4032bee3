import { findPosterMovement } from '@coached/domain/findPosterMovement';
import type { MovementById } from '@coached/domain/movement';
import type { Workout } from '@coached/domain/workout';

/** Distributes the workouts of each key evenly over the result, in their original order. */
function interleaveByKey(
  workouts: readonly Workout[],
  getKey: (workout: Workout) => string | undefined,
): Workout[] {
  const keys = workouts.map(getKey);
  return [...new Set(keys)]
    .map((key) => workouts.filter((_, index) => keys[index] === key))
    .flatMap((group) =>
      group.map((workout, index) => ({ workout, relativeIndex: index / group.length })),
    )
    .sort((first, second) => first.relativeIndex - second.relativeIndex)
    .map(({ workout }) => workout);
}

/** Orders `workouts` so that adjacent posters show different movements. The first stays first. */
export function sortForVariety(
  workouts: readonly Workout[],
  movementById: MovementById,
): Workout[] {
  return interleaveByKey(
    interleaveByKey(workouts, (workout) => findPosterMovement(workout, movementById)?.id),
    (workout) => findPosterMovement(workout, movementById)?.pattern,
  );
}
