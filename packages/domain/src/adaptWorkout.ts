import { estimateWorkoutMinutes, estimateWorkoutSeconds } from './estimateWorkoutSeconds.ts';
import { fitMainPart } from './generator/fitMainPart.ts';
import { compareLevels } from './generator/levelRules.ts';
import { lowerLoad } from './generator/limitBlocks.ts';
import {
  findMisfitReason,
  type MemberConstraints,
  type MisfitReason,
} from './generator/movementFit.ts';
import { QUANTITY_UNITS } from './generator/prescribeBlock.ts';
import { isWithinTolerance } from './generator/sessionRules.ts';
import { substituteMovements, type SubstitutedSections } from './generator/substituteMovements.ts';
import {
  indexMovements,
  workoutSectionSchema,
  type Movement,
  type MovementById,
  type WorkoutSection,
} from './movement.ts';
import { listAllBlocks, type Block, type Workout } from './workout.ts';

const BLOCKS_KEY_BY_SECTION = {
  warm_up: 'warmUpBlocks',
  main: 'blocks',
  cool_down: 'coolDownBlocks',
} as const;
const PRESCRIPTION_KEYS = [...QUANTITY_UNITS, 'loadKg', 'scaledLoadKg'] as const;

type AdaptWorkoutInput = MemberConstraints & { movements: readonly Movement[]; workout: Workout };

export type BlockChange = {
  section: WorkoutSection;
  /** The index of `originalBlock` within its section of the original workout. */
  blockIndex: number;
  originalBlock: Block;
  /** Null when the movement was removed because no substitute was left. */
  block: Block | null;
};

export type Substitution = BlockChange & { reason: MisfitReason };

/** `movementId` identifies the original movement. */
export type AdaptationWarning =
  | {
      code: 'pattern_changed' | 'movement_removed';
      section: WorkoutSection;
      blockIndex: number;
      movementId: string;
    }
  | { code: 'duration_changed'; originalSec: number; adaptedSec: number };

export type Adaptation = {
  /** Has the id of the original, so that its log completes whatever the original would. */
  workout: Workout;
  substitutions: Substitution[];
  /** The blocks that kept their movement but have another quantity or load. */
  adjustments: BlockChange[];
  warnings: AdaptationWarning[];
};

function findBlockMisfitReason(
  block: Block,
  movementById: MovementById,
  constraints: MemberConstraints,
): MisfitReason | null {
  const movement = movementById.get(block.movementId);
  return movement ? findMisfitReason(movement, constraints) : null;
}

/** Returns true when `workout` is above `level` or contains a movement that does not fit. */
export function needsAdaptation({
  movementById,
  workout,
  ...constraints
}: MemberConstraints & { movementById: MovementById; workout: Workout }): boolean {
  return (
    compareLevels(workout.level, constraints.level) > 0 ||
    listAllBlocks(workout).some(
      (block) => findBlockMisfitReason(block, movementById, constraints) !== null,
    )
  );
}

function buildAdaptedWorkout(
  { workout, setup, level }: AdaptWorkoutInput,
  sections: SubstitutedSections,
  movementById: MovementById,
): Workout {
  const loweredLevelCount = Math.max(0, compareLevels(workout.level, level));
  const substituted = {
    ...workout,
    setup,
    level: loweredLevelCount > 0 ? level : workout.level,
    warmUpBlocks: sections.warm_up.filter((block) => block !== null),
    blocks: sections.main
      .filter((block) => block !== null)
      .map((block) => lowerLoad(block, loweredLevelCount)),
    coolDownBlocks: sections.cool_down.filter((block) => block !== null),
  };
  const fitted = { ...substituted, ...fitMainPart(substituted, workout, movementById) };
  return { ...fitted, estMinutes: estimateWorkoutMinutes({ movementById, workout: fitted }) };
}

/** Pairs every block of `original` with its counterpart in `adapted`. */
function pairBlocks(
  original: Workout,
  adapted: Workout,
  sections: SubstitutedSections,
): BlockChange[] {
  return workoutSectionSchema.options.flatMap((section) => {
    const blocksKey = BLOCKS_KEY_BY_SECTION[section];
    const unpairedBlocks = [...adapted[blocksKey]];
    return original[blocksKey].map((originalBlock, blockIndex) => {
      const isRemoved = sections[section][blockIndex] === null;
      return {
        section,
        blockIndex,
        originalBlock,
        block: isRemoved ? null : (unpairedBlocks.shift() ?? null),
      };
    });
  });
}

function listSubstitutionWarnings(
  { section, blockIndex, originalBlock, block }: Substitution,
  movementById: MovementById,
): AdaptationWarning[] {
  const { movementId } = originalBlock;
  if (!block) {
    return [{ code: 'movement_removed', section, blockIndex, movementId }];
  }
  const keepsPattern =
    movementById.get(block.movementId)?.pattern === movementById.get(movementId)?.pattern;
  return keepsPattern ? [] : [{ code: 'pattern_changed', section, blockIndex, movementId }];
}

/**
 * Fits `workout` to a member's setup, level and avoid list. A workout that already fits is
 * returned unchanged, and a movement that is missing from `movements` is never replaced.
 */
export function adaptWorkout(input: AdaptWorkoutInput): Adaptation {
  const { movements, workout: original, ...constraints } = input;
  const movementById = indexMovements(movements);
  if (!needsAdaptation({ movementById, workout: original, ...constraints })) {
    return { workout: original, substitutions: [], adjustments: [], warnings: [] };
  }

  const sections = substituteMovements(original, movements, constraints);
  const workout = buildAdaptedWorkout(input, sections, movementById);

  const pairs = pairBlocks(original, workout, sections);
  const substitutions = pairs.flatMap((pair) => {
    const reason = findBlockMisfitReason(pair.originalBlock, movementById, constraints);
    return reason ? [{ ...pair, reason }] : [];
  });
  const adjustments = pairs.filter(
    ({ originalBlock, block }) =>
      block?.movementId === originalBlock.movementId &&
      PRESCRIPTION_KEYS.some((key) => block[key] !== originalBlock[key]),
  );

  const warnings = substitutions.flatMap((substitution) =>
    listSubstitutionWarnings(substitution, movementById),
  );
  const originalSec = estimateWorkoutSeconds({ movementById, workout: original });
  const adaptedSec = estimateWorkoutSeconds({ movementById, workout });
  if (!isWithinTolerance(adaptedSec, originalSec)) {
    warnings.push({ code: 'duration_changed', originalSec, adaptedSec });
  }
  return { workout, substitutions, adjustments, warnings };
}
