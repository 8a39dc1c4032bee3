import { findPosterMovement } from '@coached/domain/findPosterMovement';
import type { Workout } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import { MovementPoster } from '../movements/MovementPoster.tsx';
import { useMovementCatalog } from '../movements/useMovementCatalog.ts';

export function WorkoutPoster({ workout, size }: { workout: Workout; size: number }): ReactElement {
  const catalog = useMovementCatalog().data;
  const movement = catalog && findPosterMovement(workout, catalog.movementById);
  return <MovementPoster movement={movement ?? undefined} size={size} />;
}
