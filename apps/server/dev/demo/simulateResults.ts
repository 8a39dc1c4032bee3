import { builtInMovements } from '@coached/content/builtInMovements';
import {
  estimateMainSeconds,
  estimateRoundSeconds,
  sumDrillSeconds,
} from '@coached/domain/estimateWorkoutSeconds';
import { drawInteger, type Random } from '@coached/domain/generator/random';
import { indexMovements } from '@coached/domain/movement';
import type { Level } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import type { ActivityType, Load, LogInput } from '@coached/domain/workoutLog';

/** A member was slower, and lifted less, the higher `weeksAgo` is. */
export type Fitness = { level: Level; weeksAgo: number };

type Results = Pick<LogInput, 'durationSec'> & Partial<LogInput>;

const TIME_FACTOR_BY_LEVEL: Record<Level, number> = {
  beginner: 1.05,
  intermediate: 0.9,
  advanced: 0.78,
};
const WEEKLY_IMPROVEMENT = 0.01;
const WEEKS_SINCE_LOAD_INCREASE = 5;

const TYPICAL_ACTIVITIES: Record<ActivityType, { minutes: number; minutesPerKm: number | null }> = {
  run: { minutes: 34, minutesPerKm: 6.3 },
  ride: { minutes: 50, minutesPerKm: 2.8 },
  swim: { minutes: 30, minutesPerKm: 27 },
  walk: { minutes: 45, minutesPerKm: 12.5 },
  other: { minutes: 45, minutesPerKm: null },
};

const movementById = indexMovements(builtInMovements);

/** Returns the member's time as a multiple of the estimated time. */
function drawTimeFactor(random: Random, { level, weeksAgo }: Fitness): number {
  const dailyVariation = drawInteger(random, -70, 70) / 1000;
  return TIME_FACTOR_BY_LEVEL[level] * (1 + weeksAgo * WEEKLY_IMPROVEMENT + dailyVariation);
}

function listLoads({ blocks, setup }: Workout, { level, weeksAgo }: Fitness): Load[] {
  const incrementKg = setup === 'kettlebell' ? 4 : 2.5;
  const reductionKg = weeksAgo > WEEKS_SINCE_LOAD_INCREASE ? incrementKg : 0;
  return blocks.flatMap(({ movementId, loadKg, scaledLoadKg }) => {
    const targetKg = level === 'beginner' ? scaledLoadKg : loadKg;
    return targetKg ? { movementId, loadKg: Math.max(targetKg - reductionKg, incrementKg) } : [];
  });
}

export function simulateWorkout(random: Random, workout: Workout, fitness: Fitness): Results {
  const { blocks, formatParams } = workout;
  const timeFactor = drawTimeFactor(random, fitness);
  const mainSec = Math.round(estimateMainSeconds(workout, movementById));
  const drillSec = sumDrillSeconds([...workout.warmUpBlocks, ...workout.coolDownBlocks]);
  const results: Results = {
    kind: 'workout',
    workoutId: workout.id,
    durationSec: drillSec + mainSec,
    loads: listLoads(workout, fitness),
    rpe: drawInteger(random, 6, 9),
  };

  switch (workout.format) {
    case 'amrap': {
      const roundSec = estimateRoundSeconds(blocks, movementById, workout.level) * timeFactor;
      const roundCount = mainSec / roundSec;
      const repsPerRound = blocks.reduce((sum, { reps = 0 }) => sum + reps, 0);
      const extraReps = Math.floor((roundCount % 1) * repsPerRound);
      return { ...results, rounds: Math.floor(roundCount), extraReps };
    }
    case 'for_time':
    case 'ladder': {
      const timeSec = Math.min(Math.round(mainSec * timeFactor), formatParams.capSec ?? Infinity);
      return { ...results, timeSec, durationSec: drillSec + timeSec };
    }
    case 'emom':
    case 'circuit':
      return { ...results, rounds: formatParams.rounds ?? null };
  }
}

export function simulateActivity(
  random: Random,
  activityType: ActivityType,
  fitness: Fitness,
): Results {
  const { minutes: typicalMinutes, minutesPerKm } = TYPICAL_ACTIVITIES[activityType];
  const minutes = typicalMinutes + drawInteger(random, -10, 10);
  const distanceKm = minutesPerKm && minutes / (minutesPerKm * drawTimeFactor(random, fitness));
  return {
    kind: 'activity',
    activityType,
    durationSec: minutes * 60,
    distanceKm: distanceKm && Number(distanceKm.toFixed(1)),
  };
}
