import { estimateWorkoutMinutes } from '@coached/domain/estimateWorkoutSeconds';
import { createBlock } from '@coached/domain/generator/prescribeBlock';
import { createDrillBlock } from '@coached/domain/generator/selectDrills';
import { indexMovements, type Movement } from '@coached/domain/movement';
import type { Block, Workout, WorkoutContent } from '@coached/domain/workout';
import { v5 as createUuidV5 } from 'uuid';
import { builtInMovements } from '../builtInMovements.ts';

/** Logs and records refer to the derived ids, so this value must never change. */
const WORKOUT_NAMESPACE = 'b4a9e0d7-35c1-4f68-8d2a-91c7f05e6a43';

type BlockDefinition = Omit<Block, 'movementId' | 'isPerSide'> & { slug: string };

export type WorkoutDefinition = Omit<
  WorkoutContent,
  'warmUpBlocks' | 'blocks' | 'coolDownBlocks'
> & {
  /** Determines the id. A workout with other blocks or timing needs a new slug. */
  slug: string;
  /** Movement slugs. Each drill lasts one minute, divided between the sides. */
  warmUp: string[];
  blocks: BlockDefinition[];
  coolDown: string[];
};

const movementById = indexMovements(builtInMovements);
const movementBySlug = new Map(builtInMovements.map((movement) => [movement.demoSlug, movement]));

function getMovement(slug: string): Movement {
  const movement = movementBySlug.get(slug);
  if (!movement) {
    throw new Error(`no built-in movement has the slug "${slug}"`);
  }
  return movement;
}

export function defineWorkout(definition: WorkoutDefinition): Workout {
  const { slug, warmUp, blocks, coolDown, ...fields } = definition;
  const workout = {
    ...fields,
    warmUpBlocks: warmUp.map(getMovement).map(createDrillBlock),
    blocks: blocks.map(({ slug: movementSlug, ...prescription }) => ({
      ...createBlock(getMovement(movementSlug), fields.format),
      ...prescription,
    })),
    coolDownBlocks: coolDown.map(getMovement).map(createDrillBlock),
  };
  return {
    id: createUuidV5(slug, WORKOUT_NAMESPACE),
    coachId: null,
    generated: false,
    ownerId: null,
    estMinutes: estimateWorkoutMinutes({ movementById, workout }),
    ...workout,
  };
}
