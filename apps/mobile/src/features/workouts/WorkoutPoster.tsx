import { findPosterMovement } from '@coached/domain/findPosterMovement';
import type { Workout } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { DemoPoster } from '../movements/DemoPoster.tsx';
import { useMovementById } from '../movements/useMovements.ts';

export function WorkoutPoster({
  workout,
  style,
}: {
  workout: Workout;
  style: ViewProps['style'];
}): ReactElement {
  const movementById = useMovementById(workout.blocks);
  const movement = findPosterMovement(workout, movementById);
  return <DemoPoster demoSlug={movement?.demoSlug} style={style} />;
}
