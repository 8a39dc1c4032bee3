import type { Workout } from '@coached/domain/workout';
import type { Insertable } from 'kysely';
import type { Workouts } from '../../database/tables.ts';

/** The columns that make up a `Workout`. */
export const WORKOUT_COLUMNS = [
  'workouts.id',
  'workouts.coachId',
  'workouts.ownerId',
  'workouts.generated',
  'workouts.title',
  'workouts.description',
  'workouts.focus',
  'workouts.level',
  'workouts.setup',
  'workouts.format',
  'workouts.formatParams',
  'workouts.estMinutes',
  'workouts.warmUpBlocks',
  'workouts.blocks',
  'workouts.coolDownBlocks',
] as const;

export function toWorkoutRow(workout: Workout): Insertable<Workouts> {
  return {
    ...workout,
    formatParams: JSON.stringify(workout.formatParams),
    warmUpBlocks: JSON.stringify(workout.warmUpBlocks),
    blocks: JSON.stringify(workout.blocks),
    coolDownBlocks: JSON.stringify(workout.coolDownBlocks),
  };
}
