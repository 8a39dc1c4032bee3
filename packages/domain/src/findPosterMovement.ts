import type { Movement, MovementById } from './movement.ts';
import type { Workout } from './workout.ts';

/** Returns the first main movement that uses equipment, or else the first one. */
export function findPosterMovement(
  { blocks }: Workout,
  movementById: MovementById,
): Movement | null {
  const movements = blocks.flatMap(({ movementId }) => movementById.get(movementId) ?? []);
  return movements.find(({ equipment }) => equipment !== 'none') ?? movements[0] ?? null;
}
