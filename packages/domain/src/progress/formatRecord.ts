import { formatClock } from '../duration.ts';
import { formatRounds } from '../score.ts';
import { formatCount } from '../text.ts';
import { formatMeasurement, type LoadUnit } from '../units.ts';
import type { PersonalRecord } from './calculateRecords.ts';
import type { Result } from './results.ts';

export const METRIC_LABELS: Record<Result['metric'], string> = {
  max_load: 'Heaviest load',
  best_time: 'Best time',
  max_rounds: 'Most rounds',
};

/** Returns text such as "135 lb", "9:00" or "7 rounds + 12". */
export function formatRecord({ metric, value, extraReps }: Result, loadUnit: LoadUnit): string {
  switch (metric) {
    case 'max_load':
      return formatMeasurement(value, loadUnit);
    case 'best_time':
      return formatClock(value);
    case 'max_rounds':
      return formatRounds(value, extraReps);
  }
}

/** Returns text such as "+5 lb", "1:00 faster" or "+1 round". */
export function formatImprovement(record: PersonalRecord, loadUnit: LoadUnit): string {
  const { metric, value, extraReps, previousResult } = record;
  if (!previousResult) {
    return 'First result';
  }
  switch (metric) {
    case 'max_load':
      return `+${formatMeasurement(value - previousResult.value, loadUnit)}`;
    case 'best_time':
      return `${formatClock(previousResult.value - value)} faster`;
    case 'max_rounds':
      return value > previousResult.value
        ? `+${formatCount(value - previousResult.value, 'round')}`
        : `+${formatCount(extraReps - previousResult.extraReps, 'rep')}`;
  }
}
