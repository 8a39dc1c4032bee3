import {
  countSides,
  estimateRoundSeconds,
  estimateWorkSeconds,
  type MainPart,
} from '../estimateWorkoutSeconds.ts';
import type { Movement, MovementById, MovementPattern } from '../movement.ts';
import type { Focus, Level, Setup, WorkoutFormat } from '../trainingOptions.ts';
import { applyRungReps, type Block } from '../workout.ts';
import { getWorkoutTiming, listRungReps } from '../workoutTiming.ts';
import { LEVEL_RULES } from './levelRules.ts';

const DURATION_TOLERANCE = 0.1;

/** Limits the reps of slow movements, such as handstand push-ups, below the level's maximum. */
const MAX_REP_SET_SEC = 75;

/** A session needs one pattern from each inner array. */
export const REQUIRED_PATTERNS: Record<Focus, MovementPattern[][]> = {
  upper: [['push'], ['pull']],
  lower: [],
  full_body: [['squat', 'lunge'], ['hinge'], ['push'], ['pull']],
  core: [],
  conditioning: [['cardio']],
};

export function isWithinTolerance(actual: number, target: number): boolean {
  return Math.abs(actual - target) <= target * DURATION_TOLERANCE;
}

/** Returns the alternatives of the first requirement of `focus` that `movements` does not meet. */
export function findMissingPatterns(
  movements: readonly Movement[],
  focus: Focus,
): MovementPattern[] | null {
  return (
    REQUIRED_PATTERNS[focus].find(
      (patterns) => !movements.some(({ pattern }) => patterns.includes(pattern)),
    ) ?? null
  );
}

export function usesEquipment(movement: Movement): boolean {
  return movement.equipment !== 'none';
}

export function hasWeights(setup: Setup): boolean {
  return setup !== 'bodyweight' && setup !== 'home';
}

/** In a setup with weights, at least half of `movements` must use equipment. */
export function usesEnoughEquipment(movements: readonly Movement[], setup: Setup): boolean {
  return !hasWeights(setup) || movements.filter(usesEquipment).length * 2 >= movements.length;
}

/** Returns true when `block` is short enough for one set of `format`. */
export function fitsOneSet(
  block: Block,
  movement: Movement | undefined,
  { level, format }: { level: Level; format: WorkoutFormat },
): boolean {
  const workSec = estimateWorkSeconds(block, movement, level);
  if (format === 'emom') {
    return workSec <= LEVEL_RULES[level].maxEmomWorkSec;
  }
  return block.reps === undefined || workSec <= MAX_REP_SET_SEC;
}

/** Returns every set that a member is expected to start. An unfinished round counts in full. */
function listSets(mainPart: MainPart, movementById: MovementById): Block[] {
  const { blocks, level } = mainPart;
  const repeatBlocks = (roundCount: number): Block[] =>
    blocks.flatMap((block) => Array.from({ length: Math.ceil(roundCount) }, () => block));
  const { format, formatParams } = getWorkoutTiming(mainPart);
  switch (format) {
    case 'amrap':
      return repeatBlocks(formatParams.capSec / estimateRoundSeconds(blocks, movementById, level));
    case 'emom':
      return repeatBlocks(formatParams.rounds / blocks.length);
    case 'for_time':
    case 'circuit':
      return repeatBlocks(formatParams.rounds);
    case 'ladder':
      return listRungReps(formatParams).flatMap((rungReps) => applyRungReps(blocks, rungReps));
  }
}

/** Counts both sides of a movement, and every block in which it occurs. */
export function hasAllowedTotalReps(mainPart: MainPart, movementById: MovementById): boolean {
  const totalRepsByMovementId = new Map<string, number>();
  for (const set of listSets(mainPart, movementById)) {
    const totalReps = totalRepsByMovementId.get(set.movementId) ?? 0;
    totalRepsByMovementId.set(set.movementId, totalReps + (set.reps ?? 0) * countSides(set));
  }
  return Math.max(...totalRepsByMovementId.values()) <= LEVEL_RULES[mainPart.level].maxSessionReps;
}

/** Checks the length of each set and the total reps of each movement. */
export function isVolumeWithinLevel(mainPart: MainPart, movementById: MovementById): boolean {
  return (
    hasAllowedTotalReps(mainPart, movementById) &&
    listSets(mainPart, movementById).every((set) =>
      fitsOneSet(set, movementById.get(set.movementId), mainPart),
    )
  );
}

export function isSelfPaced(format: WorkoutFormat): boolean {
  return format !== 'emom' && format !== 'circuit';
}

/** Effort cannot shorten a set in seconds, so those fill at most half of a self-paced round. */
export function hasMeaningfulScore({ format, blocks }: MainPart): boolean {
  const timedSetCount = blocks.filter(({ seconds }) => seconds !== undefined).length;
  return !isSelfPaced(format) || timedSetCount * 2 <= blocks.length;
}
