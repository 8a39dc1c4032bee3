import { countSides, estimateMainSeconds, type MainPart } from '../estimateWorkoutSeconds.ts';
import type { MovementById } from '../movement.ts';
import { getWorkoutTiming, listRungReps } from '../workoutTiming.ts';
import { applyMinReps, scaleBlock } from './convertBlock.ts';
import { findNearest } from './findNearest.ts';
import { listLadders, type Ladder } from './ladders.ts';
import { LEVEL_RULES } from './levelRules.ts';
import { limitBlocks } from './limitBlocks.ts';
import { limitTotalReps } from './limitTotalReps.ts';
import { hasAllowedTotalReps, isWithinTolerance } from './sessionRules.ts';

/** These are in order of preference. Extra rounds partition sets that the level does not allow. */
const ROUND_OFFSETS = [0, -1, 1, -2, 2, 3, 4];
const VOLUME_RATIOS = [1, 0.9, 1.1, 0.8, 1.2, 0.7, 0.6, 0.5];
const RUNG_OFFSETS = [-1, 1, -2, 2, -3, -5];

const MAX_ROUND_COUNT = 100;
const MAX_RUNG_REPS = 200;

function listForTimeVariants(mainPart: MainPart, originalRounds: number): MainPart[] {
  return ROUND_OFFSETS.map((offset) => originalRounds + offset)
    .filter((rounds) => rounds >= 1 && rounds <= MAX_ROUND_COUNT)
    .flatMap((rounds) =>
      VOLUME_RATIOS.map((ratio) => ({
        ...mainPart,
        formatParams:
          rounds === originalRounds ? mainPart.formatParams : { ...mainPart.formatParams, rounds },
        blocks: mainPart.blocks.map((block) =>
          applyMinReps(scaleBlock(block, (ratio * originalRounds) / rounds), block, mainPart.level),
        ),
      })),
    );
}

function listLadderVariants(mainPart: MainPart, original: Ladder, isLowered: boolean): MainPart[] {
  const { minSetReps, maxSetReps, maxSessionReps } = LEVEL_RULES[mainPart.level];
  const minReps = Math.min(minSetReps, original.ladderStart, original.ladderEnd);
  const maxReps = isLowered ? maxSetReps : MAX_RUNG_REPS;
  const sideCount = Math.max(...mainPart.blocks.map(countSides));
  const isAllowed = (ladder: Ladder): boolean => {
    const rungs = listRungReps(ladder);
    const totalReps = rungs.reduce((total, reps) => total + reps * sideCount, 0);
    return (
      rungs.every((reps) => reps >= minReps && reps <= maxReps) &&
      (!isLowered || totalReps <= maxSessionReps)
    );
  };
  const countExtraRungs = (ladder: Ladder): number =>
    Math.abs(listRungReps(ladder).length - listRungReps(original).length);

  const customaryLadders = listLadders(mainPart.level, original.ladderStep > 0).sort(
    (first, second) => countExtraRungs(first) - countExtraRungs(second),
  );
  const shiftedLadders = RUNG_OFFSETS.map((offset) => ({
    ...original,
    ladderStart: original.ladderStart + offset,
    ladderEnd: original.ladderEnd + offset,
  }));
  return [original, ...customaryLadders, ...shiftedLadders]
    .filter(isAllowed)
    .map((ladder) => ({ ...mainPart, formatParams: { ...mainPart.formatParams, ...ladder } }));
}

/** Moves time from work to rest until their ratio is that of the level. */
function lowerCircuit(
  mainPart: MainPart,
  original: { workSec: number; restSec: number },
): MainPart {
  const { circuitWorkSec, circuitRestSec } = LEVEL_RULES[mainPart.level];
  const stationSec = original.workSec + original.restSec;
  const levelWorkSec = (stationSec * circuitWorkSec) / (circuitWorkSec + circuitRestSec);
  const workSec = Math.min(original.workSec, Math.ceil(levelWorkSec / 5) * 5);
  return {
    ...mainPart,
    formatParams: { ...mainPart.formatParams, workSec, restSec: stationSec - workSec },
  };
}

/** Returns the variants of `mainPart`, from the smallest change to the largest. */
function listVariants(mainPart: MainPart, isLowered: boolean): MainPart[] {
  const { format, formatParams } = getWorkoutTiming(mainPart);
  switch (format) {
    case 'for_time':
      return listForTimeVariants(mainPart, formatParams.rounds);
    case 'ladder':
      return listLadderVariants(mainPart, formatParams, isLowered);
    case 'circuit':
      return [isLowered ? lowerCircuit(mainPart, formatParams) : mainPart];
    case 'amrap':
    case 'emom':
      return [mainPart];
  }
}

/**
 * Returns the least changed variant of `mainPart` that takes as long as `original` within the
 * tolerance, or else the nearest one. Below the level of `original`, the level's limits apply.
 */
export function fitMainPart(
  mainPart: MainPart,
  original: MainPart,
  movementById: MovementById,
): MainPart {
  const isLowered = mainPart.level !== original.level;
  // At the author's own level, a total above the limit is deliberate.
  const isTotalLimited = isLowered || hasAllowedTotalReps(original, movementById);
  const variants = listVariants(mainPart, isLowered)
    .map((variant) => (isLowered ? limitBlocks(variant, movementById) : variant))
    .map((variant) => (isTotalLimited ? limitTotalReps(variant, movementById) : variant));
  const estimateSeconds = (variant: MainPart): number => estimateMainSeconds(variant, movementById);
  const targetSec = estimateSeconds(original);
  return (
    variants.find((variant) => isWithinTolerance(estimateSeconds(variant), targetSec)) ??
    findNearest(variants, targetSec, estimateSeconds) ??
    mainPart
  );
}
