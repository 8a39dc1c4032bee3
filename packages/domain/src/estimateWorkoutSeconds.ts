import { LEVEL_RULES } from './generator/levelRules.ts';
import type { Movement, MovementById } from './movement.ts';
import { isScoredByTime } from './score.ts';
import type { Level } from './trainingOptions.ts';
import { applyRungReps, type Block, type TimedBlock, type WorkoutContent } from './workout.ts';
import { getWorkoutTiming, listRungReps } from './workoutTiming.ts';

/** The time to move from one set to the next. */
export const TRANSITION_SEC = 10;

/** These apply when a block uses a unit for which its movement has no pace. */
const DEFAULT_SECONDS_PER_REP = 3;
const DEFAULT_SECONDS_PER_METER = 1.5;
const DEFAULT_SECONDS_PER_CALORIE = 4;
/** Applies to a block without a quantity. */
const DEFAULT_SET_SEC = 30;

export type MainPart = Pick<WorkoutContent, 'level' | 'format' | 'formatParams' | 'blocks'>;

type EstimateInput = {
  movementById: MovementById;
  workout: MainPart & Pick<WorkoutContent, 'warmUpBlocks' | 'coolDownBlocks'>;
};

export function countSides({ isPerSide }: Pick<Block, 'isPerSide'>): number {
  return isPerSide ? 2 : 1;
}

function estimateSideSeconds(block: Block, movement: Movement | undefined, level: Level): number {
  const { fatigueFactor } = LEVEL_RULES[level];
  if (block.reps !== undefined) {
    return block.reps * (movement?.secondsPerRep ?? DEFAULT_SECONDS_PER_REP) * fatigueFactor;
  }
  if (block.seconds !== undefined) {
    return block.seconds;
  }
  if (block.distanceMeters !== undefined) {
    const pace = movement?.secondsPerMeter ?? DEFAULT_SECONDS_PER_METER;
    return block.distanceMeters * pace * fatigueFactor;
  }
  if (block.calorieCount !== undefined) {
    const pace = movement?.secondsPerCalorie ?? DEFAULT_SECONDS_PER_CALORIE;
    return block.calorieCount * pace * fatigueFactor;
  }
  return DEFAULT_SET_SEC;
}

/** Returns the work time of one set. Fatigue does not lengthen a set that is given in seconds. */
export function estimateWorkSeconds(
  block: Block,
  movement: Movement | undefined,
  level: Level,
): number {
  return estimateSideSeconds(block, movement, level) * countSides(block);
}

/** Returns the time of one pass through `blocks`, with the transitions. */
export function estimateRoundSeconds(
  blocks: readonly Block[],
  movementById: MovementById,
  level: Level,
): number {
  return blocks.reduce(
    (totalSec, block) =>
      totalSec +
      estimateWorkSeconds(block, movementById.get(block.movementId), level) +
      TRANSITION_SEC,
    0,
  );
}

export function sumDrillSeconds(blocks: readonly TimedBlock[]): number {
  return blocks.reduce((totalSec, block) => totalSec + block.seconds * countSides(block), 0);
}

/** Returns the time of the main part. The cap of a For Time workout or ladder does not limit it. */
export function estimateMainSeconds(mainPart: MainPart, movementById: MovementById): number {
  const { blocks, level } = mainPart;
  const { format, formatParams } = getWorkoutTiming(mainPart);
  switch (format) {
    case 'amrap':
      return formatParams.capSec;
    case 'emom':
      return formatParams.rounds * formatParams.intervalSec;
    case 'circuit': {
      const { rounds, workSec, restSec } = formatParams;
      return rounds * blocks.length * (workSec + restSec) - restSec;
    }
    case 'for_time': {
      const { rounds, restSec } = formatParams;
      return rounds * (estimateRoundSeconds(blocks, movementById, level) + restSec) - restSec;
    }
    case 'ladder':
      return listRungReps(formatParams).reduce(
        (totalSec, rungReps) =>
          totalSec + estimateRoundSeconds(applyRungReps(blocks, rungReps), movementById, level),
        0,
      );
  }
}

/** Returns whole seconds, including the warm-up and the cool-down but not the countdowns. */
export function estimateWorkoutSeconds({ movementById, workout }: EstimateInput): number {
  const { warmUpBlocks, coolDownBlocks } = workout;
  return Math.round(
    sumDrillSeconds(warmUpBlocks) +
      estimateMainSeconds(workout, movementById) +
      sumDrillSeconds(coolDownBlocks),
  );
}

/** Returns `Workout.estMinutes`: an integer of at least 1, in which a time cap limits the main part. */
export function estimateWorkoutMinutes(input: EstimateInput): number {
  const { format, formatParams, warmUpBlocks, coolDownBlocks } = input.workout;
  const capSec = isScoredByTime(format) ? (formatParams.capSec ?? Infinity) : Infinity;
  const maxSec = sumDrillSeconds(warmUpBlocks) + capSec + sumDrillSeconds(coolDownBlocks);
  return Math.max(1, Math.round(Math.min(estimateWorkoutSeconds(input), maxSec) / 60));
}
