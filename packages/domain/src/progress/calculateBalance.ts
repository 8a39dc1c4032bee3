import { addDays, type LocalDate } from '../localDate.ts';
import { focusSchema, type Focus, type Goal } from '../trainingOptions.ts';
import type { WorkoutLog } from '../workoutLog.ts';

export const MIN_BALANCE_LOG_COUNT = 4;
const BALANCE_DAY_COUNT = 28;
const OVERTRAINED_RATIO = 1.5;
const SKIPPING_RATIO = 0.5;

/** Divisible by every tag count from 1 to 5, so weights are integers and thresholds are exact. */
const WEIGHT_PER_SECOND = 60;

const FOCUSES_BY_GOAL: Record<Goal, readonly Focus[]> = {
  strength: ['upper', 'lower', 'full_body', 'core'],
  mobility: ['upper', 'lower', 'full_body', 'core'],
  fat_loss: ['lower', 'full_body', 'core', 'conditioning'],
  fitness: focusSchema.options,
};

export type BalanceStatus = 'overtrained' | 'balanced' | 'skipping';

export type FocusBalance = {
  focus: Focus;
  /** The fraction, from 0 to 1, of the minutes in all goal-relevant focuses. */
  share: number;
  status: BalanceStatus;
};

type BalanceInput = { logs: readonly WorkoutLog[]; goal: Goal; today: LocalDate };

/** Splits the duration of each log equally among its tags. */
function sumFocusWeight(logs: readonly WorkoutLog[], focus: Focus): number {
  return logs
    .filter(({ focusTags }) => focusTags.includes(focus))
    .reduce(
      (total, log) => total + (log.durationSec * WEIGHT_PER_SECOND) / log.focusTags.length,
      0,
    );
}

function getStatus(ratioToEvenSplit: number): BalanceStatus {
  if (ratioToEvenSplit > OVERTRAINED_RATIO) {
    return 'overtrained';
  }
  return ratioToEvenSplit < SKIPPING_RATIO ? 'skipping' : 'balanced';
}

/**
 * Compares each focus that is relevant to `goal` with an even split of the last 28 days. Returns
 * null when those days have fewer than `MIN_BALANCE_LOG_COUNT` logs.
 */
export function calculateBalance({ logs, goal, today }: BalanceInput): FocusBalance[] | null {
  const firstDate = addDays(today, 1 - BALANCE_DAY_COUNT);
  const recentLogs = logs.filter(({ localDate }) => localDate >= firstDate && localDate <= today);
  if (recentLogs.length < MIN_BALANCE_LOG_COUNT) {
    return null;
  }

  const focuses = FOCUSES_BY_GOAL[goal];
  const focusWeights = focuses.map((focus) => ({
    focus,
    weight: sumFocusWeight(recentLogs, focus),
  }));
  const totalWeight = focusWeights.reduce((total, { weight }) => total + weight, 0);
  if (totalWeight === 0) {
    return focuses.map((focus) => ({ focus, share: 0, status: 'skipping' }));
  }
  return focusWeights.map(({ focus, weight }) => ({
    focus,
    share: weight / totalWeight,
    status: getStatus((weight * focuses.length) / totalWeight),
  }));
}
