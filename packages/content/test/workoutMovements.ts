import { indexMovements, type AvoidTag, type Movement } from '@coached/domain/movement';
import { levelSchema, type Level, type Setup } from '@coached/domain/trainingOptions';
import { listAllBlocks, type Block, type Workout } from '@coached/domain/workout';
import { builtInMovements } from '../src/builtInMovements.ts';

export const movementById = indexMovements(builtInMovements);

export function getMovement({ movementId }: Block) {
  const movement = movementById.get(movementId);
  if (!movement) {
    throw new Error(`movementId ${movementId} is not in the catalog`);
  }
  return movement;
}

export function hasDuplicates(values: unknown[]) {
  return new Set(values).size < values.length;
}

export function isEligible(movement: Movement, { setup, level }: { setup: Setup; level: Level }) {
  const levels = levelSchema.options;
  return movement.setups.includes(setup) && levels.indexOf(movement.level) <= levels.indexOf(level);
}

export function isWithinTenPercent(actual: number, expected: number) {
  return Math.abs(actual - expected) <= expected / 10;
}

export function listAvoidedNames(workout: Workout, avoidTags: AvoidTag[]) {
  return listAllBlocks(workout)
    .map(getMovement)
    .filter((movement) => movement.avoidTags.some((tag) => avoidTags.includes(tag)))
    .map(({ name }) => name);
}

export function hasLowRepMovement({ blocks }: Workout) {
  return blocks
    .map(getMovement)
    .some(
      ({ name, equipment }) =>
        equipment === 'barbell' ||
        /handstand|wall walk|pistol|pull-up|chin-up|toes-to-bar|get-up|tuck jump/i.test(name),
    );
}
