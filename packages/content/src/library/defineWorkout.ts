import { estimateWorkoutMinutes } from '@coached/domain/estimateWorkoutSeconds';
import { indexMovements } from '@coached/domain/movement';
import type { Block, TimedBlock, Workout, WorkoutContent } from '@coached/domain/workout';
import { v5 as createUuidV5 } from 'uuid';
import { builtInMovements } from '../builtInMovements.ts';
import { getMovementId } from '../getMovementId.ts';

/** Logs and records refer to the derived ids, so this value must never change. */
const WORKOUT_NAMESPACE = 'b4a9e0d7-35c1-4f68-8d2a-91c7f05e6a43';
const DRILL_SEC = 60;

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

function createBlock({ slug, ...prescription }: BlockDefinition): Block {
  const movement = movementById.get(getMovementId(slug));
  if (!movement) {
    throw new Error(`no built-in movement has the slug "${slug}"`);
  }
  return {
    movementId: movement.id,
    ...prescription,
    ...(movement.isPerSide && { isPerSide: true }),
  };
}

function createDrillBlock(slug: string): TimedBlock {
  const block = createBlock({ slug });
  return { ...block, seconds: block.isPerSide ? DRILL_SEC / 2 : DRILL_SEC };
}

export function defineWorkout(definition: WorkoutDefinition): Workout {
  const { slug, warmUp, blocks, coolDown, ...fields } = definition;
  const workout = {
    ...fields,
    warmUpBlocks: warmUp.map(createDrillBlock),
    blocks: blocks.map(createBlock),
    coolDownBlocks: coolDown.map(createDrillBlock),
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
