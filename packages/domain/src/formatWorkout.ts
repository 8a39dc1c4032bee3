import { formatClock, formatDuration } from './duration.ts';
import { formatCount } from './text.ts';
import { FORMAT_LABELS, SETUP_LABELS } from './trainingOptions.ts';
import { convertFromMetric, type LoadUnit } from './units.ts';
import type { Block, Workout, WorkoutContent } from './workout.ts';
import { getWorkoutTiming, listRungReps } from './workoutTiming.ts';

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns text such as "20 min · EMOM · Kettlebell". */
export function formatWorkoutSummary({ estMinutes, format, setup }: Workout): string {
  return joinDetails([`${estMinutes} min`, FORMAT_LABELS[format], SETUP_LABELS[setup]]);
}

function formatCap(capSec: number | undefined): string | null {
  return capSec === undefined ? null : `${formatDuration(capSec)} cap`;
}

/** Returns the instruction for the main part, such as "5 rounds for time · 15 min cap". */
export function formatTiming(workout: Pick<WorkoutContent, 'format' | 'formatParams'>): string {
  const { format, formatParams } = getWorkoutTiming(workout);
  switch (format) {
    case 'amrap':
      return `As many rounds as possible in ${formatDuration(formatParams.capSec)}`;
    case 'emom': {
      const { intervalSec, rounds } = formatParams;
      const interval = intervalSec === 60 ? 'minute' : formatClock(intervalSec);
      return `Every ${interval} for ${formatDuration(intervalSec * rounds)}`;
    }
    case 'for_time': {
      const { rounds, restSec, capSec } = formatParams;
      return joinDetails([
        rounds > 1 ? `${rounds} rounds for time` : 'For time',
        restSec > 0 ? `${formatDuration(restSec)} rest between rounds` : null,
        formatCap(capSec),
      ]);
    }
    case 'circuit': {
      const { rounds, workSec, restSec } = formatParams;
      return joinDetails([
        formatCount(rounds, 'round'),
        `${formatDuration(workSec)} work`,
        restSec > 0 ? `${formatDuration(restSec)} rest` : null,
      ]);
    }
    case 'ladder':
      return joinDetails([
        `${listRungReps(formatParams).join('-')} reps for time`,
        formatCap(formatParams.capSec),
      ]);
  }
}

function formatAmount({ reps, seconds, distanceMeters, calorieCount }: Block): string {
  if (reps !== undefined) {
    return formatCount(reps, 'rep');
  }
  if (seconds !== undefined) {
    return formatDuration(seconds);
  }
  if (distanceMeters !== undefined) {
    return `${distanceMeters} m`;
  }
  return calorieCount === undefined ? '' : `${calorieCount} cal`;
}

/** Returns text such as "10 reps each side". It is empty without a quantity and `isPerSide`. */
export function formatBlockQuantity(block: Block): string {
  const amount = formatAmount(block);
  if (!block.isPerSide) {
    return amount;
  }
  return amount === '' ? 'Repeat on each side' : `${amount} each side`;
}

/** Returns `loadKg` in `unit`, rounded to half units. */
export function convertPrescribedLoad(loadKg: number, unit: LoadUnit): number {
  return Math.round(convertFromMetric(loadKg, unit) * 2) / 2;
}

/** Returns text such as "95/65 lb", or null for an unloaded block. */
export function formatBlockLoad({ loadKg, scaledLoadKg }: Block, unit: LoadUnit): string | null {
  const loads = [loadKg, scaledLoadKg]
    .filter((load) => load !== undefined)
    .map((load) => convertPrescribedLoad(load, unit));
  return loads.length === 0 ? null : `${loads.join('/')} ${unit}`;
}
