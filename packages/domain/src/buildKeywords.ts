import type { MovementById } from './movement.ts';
import { FOCUS_LABELS, FORMAT_LABELS, LEVEL_LABELS, SETUP_LABELS } from './trainingOptions.ts';
import type { Workout } from './workout.ts';

/** Returns the words besides the title by which a search finds `workout`. */
export function buildKeywords(workout: Workout, movementById: MovementById): string {
  const movements = workout.blocks.flatMap(({ movementId }) => movementById.get(movementId) ?? []);
  return [
    FOCUS_LABELS[workout.focus],
    LEVEL_LABELS[workout.level],
    FORMAT_LABELS[workout.format],
    SETUP_LABELS[workout.setup],
    // The plural contains the singular, so a search for either finds it.
    ...movements.flatMap(({ name, aliases }) => [name, ...aliases]).map((name) => `${name}s`),
  ].join(' ');
}
