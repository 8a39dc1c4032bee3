import { estimateWorkoutMinutes, estimateWorkSeconds } from './estimateWorkoutSeconds.ts';
import { listLadders } from './generator/ladders.ts';
import { listSubstitutes } from './generator/listSubstitutes.ts';
import { applyTimeCap } from './generator/planMainPart.ts';
import { prescribeBlock, suitsFormat } from './generator/prescribeBlock.ts';
import { createRandom, shuffleByWeight } from './generator/random.ts';
import {
  findMissingPatterns,
  hasMeaningfulScore,
  isVolumeWithinLevel,
  usesEnoughEquipment,
} from './generator/sessionRules.ts';
import { indexMovements, type AvoidTag, type Movement, type MovementById } from './movement.ts';
import { listAllBlocks, type Block, type Workout } from './workout.ts';

/** Each substitute is this much less likely than the next more similar one. */
const RANK_WEIGHT_RATIO = 0.7;
/** The work time of the new set relative to the old one, in order of preference. */
const WORK_RATIOS = [1, 0.8, 1.2, 0.6];

type SwapMovementInput = {
  movements: readonly Movement[];
  workout: Workout;
  /** An index into `workout.blocks`. */
  blockIndex: number;
  /** An integer. Another seed may give another substitute. */
  seed: number;
  avoidTags?: readonly AvoidTag[];
};

function hasMobilityDrill(movements: readonly Movement[]): boolean {
  return movements.some(({ pattern }) => pattern === 'mobility');
}

/** Returns the substitutes that keep the session balanced: those of the same pattern first. */
function listCandidates(
  input: SwapMovementInput,
  original: Movement,
  movementById: MovementById,
): Movement[] {
  const { movements, workout, seed, avoidTags = [] } = input;
  const { focus, setup, level } = workout;
  const mainMovements = workout.blocks.flatMap(
    ({ movementId }) => movementById.get(movementId) ?? [],
  );
  const others = mainMovements.filter((movement) => movement !== original);
  const isMobilitySession = hasMobilityDrill(mainMovements);
  const isEquipmentRequired = !isMobilitySession && usesEnoughEquipment(mainMovements, setup);

  const substitutes = listSubstitutes(original, {
    movements,
    constraints: {
      setup,
      level,
      avoidTags: isMobilitySession ? [...avoidTags, 'jumping'] : avoidTags,
    },
    focus,
    section: 'main',
    usedMovementIds: new Set(listAllBlocks(workout).map(({ movementId }) => movementId)),
  }).filter(
    (substitute) =>
      substitute.focusTags.includes(focus) &&
      suitsFormat(substitute, workout) &&
      hasMobilityDrill([...others, substitute]) === isMobilitySession &&
      others.every(({ variantGroupId }) => variantGroupId !== substitute.variantGroupId) &&
      !findMissingPatterns([...others, substitute], focus) &&
      (!isEquipmentRequired || usesEnoughEquipment([...others, substitute], setup)),
  );
  const shuffled = shuffleByWeight(
    createRandom(seed),
    substitutes,
    (_, rank) => RANK_WEIGHT_RATIO ** rank,
  );
  return [
    ...shuffled.filter(({ pattern }) => pattern === original.pattern),
    ...shuffled.filter(({ pattern }) => pattern !== original.pattern),
  ];
}

/** The rungs fix the reps of a ladder, so only other rungs can offset another pace. */
function listTimingVariants(workout: Workout): Workout[] {
  if (workout.format !== 'ladder') {
    return [workout];
  }
  const isAscending = (workout.formatParams.ladderStep ?? 0) > 0;
  const ladders = listLadders(workout.level, isAscending);
  return [workout, ...ladders.map((formatParams) => ({ ...workout, formatParams }))];
}

function listSubstituteBlocks(
  substitute: Movement,
  workSec: number,
  { format, level }: Workout,
): Block[] {
  return WORK_RATIOS.map((ratio) =>
    prescribeBlock(substitute, { format, level, workSec: workSec * ratio, setCount: 1 }),
  ).filter((block) => block !== null);
}

/**
 * Replaces one main movement of a generated workout. The result keeps the id, `estMinutes` and the
 * rules of the generator. Returns null when no substitute does.
 */
export function swapMovement(input: SwapMovementInput): Workout | null {
  const { workout, blockIndex } = input;
  const movementById = indexMovements(input.movements);
  const originalBlock = workout.blocks[blockIndex];
  const original = originalBlock && movementById.get(originalBlock.movementId);
  if (!original) {
    return null;
  }

  const workSec = estimateWorkSeconds(originalBlock, original, workout.level);
  const isValid = (variant: Workout): boolean =>
    estimateWorkoutMinutes({ movementById, workout: variant }) === workout.estMinutes &&
    hasMeaningfulScore(variant) &&
    isVolumeWithinLevel(variant, movementById);

  for (const substitute of listCandidates(input, original, movementById)) {
    const swapped = listSubstituteBlocks(substitute, workSec, workout)
      .map((newBlock) =>
        workout.blocks.map((block, index) => (index === blockIndex ? newBlock : block)),
      )
      .flatMap((blocks) => listTimingVariants({ ...workout, blocks }))
      .find(isValid);
    if (swapped) {
      return { ...swapped, ...applyTimeCap(swapped, movementById) };
    }
  }
  return null;
}
