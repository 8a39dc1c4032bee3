import type { Workout } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { DemoPoster } from '../movements/DemoPoster.tsx';
import { useMovementById } from '../movements/useMovements.ts';

/** Shows the first main movement that uses equipment, or else the first one. */
export function WorkoutPoster({
  workout,
  style,
}: {
  workout: Workout;
  style: ViewProps['style'];
}): ReactElement {
  const movementById = useMovementById(workout.blocks);
  const movements = workout.blocks.flatMap(({ movementId }) => movementById.get(movementId) ?? []);
  const movement = movements.find(({ equipment }) => equipment !== 'none') ?? movements[0];
  return <DemoPoster demoSlug={movement?.demoSlug} style={style} />;
}
