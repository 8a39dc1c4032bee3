import { applyRungReps, type Block, type Workout } from '@coached/domain/workout';
import { getWorkoutTiming, listRungReps } from '@coached/domain/workoutTiming';
import { getMovement } from './workoutMovements.ts';

/** Restates the documented limits, so that the tests do not check the generator against itself. */
export const LEVEL_TABLE = {
  beginner: { minReps: 5, maxReps: 12, workSec: 30, emomSec: 35, totalReps: 60, fatigue: 1.5 },
  intermediate: { minReps: 6, maxReps: 15, workSec: 40, emomSec: 40, totalReps: 100, fatigue: 1.3 },
  advanced: { minReps: 6, maxReps: 21, workSec: 45, emomSec: 45, totalReps: 150, fatigue: 1.15 },
};

const MAX_SET_COUNT_BY_LEVEL = { beginner: 30, intermediate: 40, advanced: 40 };

function calculateWorkSec(block: Block, { level }: Workout) {
  const { reps = 0, seconds = 0, distanceMeters = 0, calorieCount = 0 } = block;
  const { secondsPerRep, secondsPerMeter, secondsPerCalorie } = getMovement(block);
  const pacedSec =
    reps * (secondsPerRep ?? 0) +
    distanceMeters * (secondsPerMeter ?? 0) +
    calorieCount * (secondsPerCalorie ?? 0);
  return (seconds + pacedSec * LEVEL_TABLE[level].fatigue) * (block.isPerSide ? 2 : 1);
}

function countSets(workout: Workout) {
  const { blocks, format, formatParams } = workout;
  const { rounds = 1, capSec = 0 } = formatParams;
  if (format === 'amrap') {
    const roundSec = blocks.reduce(
      (total, block) => total + calculateWorkSec(block, workout) + 10,
      0,
    );
    return Math.ceil(capSec / roundSec);
  }
  return format === 'emom' ? Math.ceil(rounds / blocks.length) : rounds;
}

/** Returns the reps of every set of `block`, or an empty array when it has another unit. */
function listSetReps(block: Block, workout: Workout) {
  const { format, formatParams } = getWorkoutTiming(workout);
  const sets =
    format === 'ladder'
      ? listRungReps(formatParams).flatMap((rungReps) => applyRungReps([block], rungReps))
      : Array.from({ length: countSets(workout) }, () => block);
  return sets.flatMap(({ reps }) => reps ?? []);
}

export function hasAllowedSetReps(workout: Workout) {
  const { minReps, maxReps } = LEVEL_TABLE[workout.level];
  return workout.blocks
    .flatMap((block) => listSetReps(block, workout))
    .every((reps) => reps >= minReps && reps <= maxReps);
}

export function hasAllowedTotalReps(workout: Workout) {
  return workout.blocks.every((block) => {
    const sideReps = listSetReps(block, workout).reduce((total, reps) => total + reps, 0);
    return sideReps * (block.isPerSide ? 2 : 1) <= LEVEL_TABLE[workout.level].totalReps;
  });
}

export function hasAllowedEmomWork(workout: Workout) {
  const { emomSec } = LEVEL_TABLE[workout.level];
  return workout.blocks.every((block) => calculateWorkSec(block, workout) <= emomSec);
}

export function hasAllowedSetCount(workout: Workout) {
  const workingBlocks = workout.blocks.filter((block) => getMovement(block).pattern !== 'mobility');
  return countSets(workout) * workingBlocks.length <= MAX_SET_COUNT_BY_LEVEL[workout.level];
}
