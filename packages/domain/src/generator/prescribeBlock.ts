import { countSides, estimateWorkSeconds } from '../estimateWorkoutSeconds.ts';
import type { Movement } from '../movement.ts';
import type { Level, WorkoutFormat } from '../trainingOptions.ts';
import type { Block } from '../workout.ts';
import { findNearest } from './findNearest.ts';
import { LEVEL_RULES } from './levelRules.ts';
import { fitsOneSet } from './sessionRules.ts';

/** Faster movements, such as single-unders, are prescribed in seconds: 12 reps would be no set. */
const MIN_COUNTED_SECONDS_PER_REP = 1.2;
/** An advanced movement that is slower than this is limited by strength or skill. */
const MAX_SUSTAINABLE_SECONDS_PER_REP = 2.5;

export const QUANTITY_UNITS = ['reps', 'seconds', 'distanceMeters', 'calorieCount'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

const CUSTOMARY_AMOUNTS: Record<QuantityUnit, number[]> = {
  reps: [5, 6, 8, 10, 12, 15, 16, 20],
  seconds: [15, 20, 30, 40, 45],
  distanceMeters: [20, 30, 40, 50, 100, 200, 300, 400],
  calorieCount: [5, 6, 8, 10, 12, 15, 20, 25],
};

type SetContext = { level: Level; format: WorkoutFormat };

export function getQuantityUnit(movement: Movement): QuantityUnit {
  if (movement.isTimed) {
    return 'seconds';
  }
  if (movement.secondsPerCalorie !== null) {
    return 'calorieCount';
  }
  if (movement.secondsPerMeter !== null) {
    return 'distanceMeters';
  }
  return (movement.secondsPerRep ?? 0) >= MIN_COUNTED_SECONDS_PER_REP ? 'reps' : 'seconds';
}

/** Returns a block without a quantity. In a circuit, both sides share one work interval. */
export function createBlock(movement: Movement, format?: WorkoutFormat): Block {
  if (!movement.isPerSide) {
    return { movementId: movement.id };
  }
  return format === 'circuit'
    ? { movementId: movement.id, note: 'Switch sides halfway.' }
    : { movementId: movement.id, isPerSide: true };
}

function listAllowedSets(movement: Movement, context: SetContext, setCount: number): Block[] {
  const { minSetReps, maxSetReps, maxSessionReps, circuitWorkSec } = LEVEL_RULES[context.level];
  const maxReps = Math.min(maxSetReps, maxSessionReps / setCount / countSides(movement));
  const unit = getQuantityUnit(movement);
  // Most lunges and core movements alternate, so an odd count would train one side more.
  const mayAlternateSides =
    !movement.isPerSide && (movement.pattern === 'lunge' || movement.pattern === 'core');
  return CUSTOMARY_AMOUNTS[unit]
    .filter((amount) => unit !== 'reps' || (amount >= minSetReps && amount <= maxReps))
    .filter((amount) => unit !== 'reps' || !mayAlternateSides || amount % 2 === 0)
    .filter((amount) => unit !== 'seconds' || amount <= circuitWorkSec)
    .map((amount) => ({ ...createBlock(movement), [unit]: amount }))
    .filter((block) => fitsOneSet(block, movement, context));
}

/** A tired member can be pinned under a lift that starts from a rack, such as a bench press. */
function isRackLift({ equipment, pattern, focusTags }: Movement): boolean {
  const startsFromFloor =
    pattern === 'hinge' || pattern === 'pull' || focusTags.includes('conditioning');
  return equipment === 'barbell' && !startsFromFloor;
}

/** Form fails before a work interval ends in barbell lifts, pull-ups, pistols and the like. */
function needsRepCount({ equipment, pattern, level, secondsPerRep }: Movement): boolean {
  return (
    equipment === 'barbell' ||
    (equipment === 'pull_up_bar' && pattern === 'pull') ||
    (level === 'advanced' && (secondsPerRep ?? 0) > MAX_SUSTAINABLE_SECONDS_PER_REP)
  );
}

/** A circuit counts no reps, a ladder has no holds, and a rack lift needs the rest of an EMOM. */
export function suitsFormat(movement: Movement, context: SetContext): boolean {
  if (context.format === 'circuit') {
    return !needsRepCount(movement);
  }
  if (context.format !== 'emom' && isRackLift(movement)) {
    return false;
  }
  const unit = getQuantityUnit(movement);
  if (unit === 'reps') {
    const shortestSet = { ...createBlock(movement), reps: LEVEL_RULES[context.level].minSetReps };
    return fitsOneSet(shortestSet, movement, context);
  }
  return context.format !== 'ladder' || unit !== 'seconds';
}

/**
 * Returns the block whose work time is nearest to `workSec` within the limits of `level`, or null
 * when `setCount` sets of the smallest amount exceed them.
 */
export function prescribeBlock(
  movement: Movement,
  { workSec, setCount, ...context }: SetContext & { workSec: number; setCount: number },
): Block | null {
  const { format, level } = context;
  if (format === 'circuit' || (format === 'ladder' && getQuantityUnit(movement) === 'reps')) {
    return createBlock(movement, format);
  }
  return findNearest(listAllowedSets(movement, context, setCount), workSec, (block) =>
    estimateWorkSeconds(block, movement, level),
  );
}
