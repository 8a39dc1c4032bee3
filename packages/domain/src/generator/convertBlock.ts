import { countSides, estimateWorkSeconds, type MainPart } from '../estimateWorkoutSeconds.ts';
import type { Movement } from '../movement.ts';
import type { Level } from '../trainingOptions.ts';
import { hasQuantity, type Block } from '../workout.ts';
import { LEVEL_RULES } from './levelRules.ts';
import {
  createBlock,
  getQuantityUnit,
  QUANTITY_UNITS,
  type QuantityUnit,
} from './prescribeBlock.ts';

/** A substitute keeps the reps of the original when neither pace is more than twice the other. */
const MAX_PACE_RATIO = 2;

/** `max` is the limit of `blockSchema`. */
const AMOUNT_RULES: Record<QuantityUnit, { step: number; max: number }> = {
  reps: { step: 1, max: 1000 },
  seconds: { step: 5, max: 3600 },
  distanceMeters: { step: 10, max: 50_000 },
  calorieCount: { step: 1, max: 1000 },
};

/** Larger amounts are rounded more coarsely: 3, 8 or 25 reps, and 30, 80 or 250 meters. */
function getStepMultiple(stepCount: number): number {
  if (stepCount > 20) {
    return 5;
  }
  return stepCount > 6 ? 2 : 1;
}

function roundAmount(amount: number, unit: QuantityUnit, round = Math.round): number {
  const { step, max } = AMOUNT_RULES[unit];
  const precision = step * getStepMultiple(amount / step);
  return Math.min(Math.max(round(amount / precision) * precision, step), max);
}

/** Multiplies the quantity of `block`, if it has one, by `factor`. */
export function scaleBlock(block: Block, factor: number, round = Math.round): Block {
  const scaled = { ...block };
  for (const unit of QUANTITY_UNITS) {
    const amount = block[unit];
    if (amount !== undefined && factor !== 1) {
      scaled[unit] = roundAmount(amount * factor, unit, round);
    }
  }
  return scaled;
}

/** Raises the reps of `block` to the minimum of `level`, unless `source` already had fewer. */
export function applyMinReps(block: Block, source: Block, level: Level): Block {
  const minReps = Math.min(LEVEL_RULES[level].minSetReps, source.reps ?? Infinity);
  return block.reps === undefined ? block : { ...block, reps: Math.max(block.reps, minReps) };
}

function hasSimilarPace(first: Movement, second: Movement): boolean {
  if (first.secondsPerRep === null || second.secondsPerRep === null) {
    return false;
  }
  const ratio = first.secondsPerRep / second.secondsPerRep;
  return Math.max(ratio, 1 / ratio) <= MAX_PACE_RATIO;
}

type Conversion = { original: Movement; substitute: Movement; mainPart: MainPart };

function convertQuantity(block: Block, { original, substitute, mainPart }: Conversion): Block {
  const { format, formatParams, level } = mainPart;
  const takesRungReps = format === 'ladder' && !hasQuantity(block);
  const keepsReps = hasSimilarPace(original, substitute);
  if (!hasQuantity(block) && (!takesRungReps || keepsReps)) {
    return createBlock(substitute, format);
  }

  const emptyBlock = createBlock(substitute);
  // Equal reps of a slower movement would shorten the rest of an EMOM interval.
  const shortensRest =
    format === 'emom' && (substitute.secondsPerRep ?? 0) > (original.secondsPerRep ?? 0);
  if (block.reps !== undefined && keepsReps && !shortensRest) {
    return scaleBlock(
      { ...emptyBlock, reps: block.reps },
      countSides(block) / countSides(emptyBlock),
    );
  }

  const meanRungReps = ((formatParams.ladderStart ?? 0) + (formatParams.ladderEnd ?? 0)) / 2;
  const workSec = estimateWorkSeconds(
    takesRungReps ? { ...block, reps: meanRungReps } : block,
    original,
    level,
  );
  const unit = getQuantityUnit(substitute);
  const secondsPerUnit = estimateWorkSeconds({ ...emptyBlock, [unit]: 1 }, substitute, level);
  const round = format === 'emom' ? Math.floor : Math.round;
  return { ...emptyBlock, [unit]: roundAmount(workSec / secondsPerUnit, unit, round) };
}

/**
 * Returns a block of `substitute` with the reps of `block`, or with its work time when reps are not
 * comparable. The load carries over only to a variant of the same lift on the same equipment.
 */
export function convertBlock(block: Block, conversion: Conversion): Block {
  const { original, substitute } = conversion;
  const { loadKg, scaledLoadKg } = block;
  const keepsLoad =
    substitute.equipment === original.equipment &&
    substitute.variantGroupId === original.variantGroupId;
  return {
    ...applyMinReps(convertQuantity(block, conversion), block, conversion.mainPart.level),
    ...(keepsLoad && loadKg !== undefined && { loadKg }),
    ...(keepsLoad && scaledLoadKg !== undefined && { scaledLoadKg }),
  };
}
