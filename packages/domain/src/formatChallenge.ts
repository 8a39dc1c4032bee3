import {
  countUnlockedWeeks,
  getChallengeEndDate,
  hasChallengeEnded,
  type ChallengePeriod,
  type GoalUnit,
} from './challenge.ts';
import {
  addDays,
  countDaysBetween,
  formatLocalDate,
  formatShortDate,
  type LocalDate,
} from './localDate.ts';
import { formatCount } from './text.ts';

/** Returns text such as "Starts in 5 days", "Week 3 of 6" or "Ended". */
export function formatChallengeStatus(period: ChallengePeriod, today: LocalDate): string {
  if (hasChallengeEnded(period, today)) {
    return 'Ended';
  }
  if (today >= period.startDate) {
    return `Week ${countUnlockedWeeks(period, today)} of ${period.weeks}`;
  }
  const dayCount = countDaysBetween(today, period.startDate);
  return dayCount === 1 ? 'Starts tomorrow' : `Starts in ${dayCount} days`;
}

/** Returns the first and the last day: "Jan 4 – Feb 14, 2027" or "Dec 28, 2026 – Feb 7, 2027". */
export function formatChallengeDates(period: ChallengePeriod): string {
  const lastDate = addDays(getChallengeEndDate(period), -1);
  return `${formatShortDate(period.startDate, lastDate)} – ${formatLocalDate(lastDate, 'MMM D, YYYY')}`;
}

/** Returns text such as "6/10". `progressTotal` is not capped at `goalTarget`. */
export function formatGoalProgress(progressTotal: number, goalTarget: number): string {
  return `${progressTotal.toLocaleString('en-US')}/${goalTarget.toLocaleString('en-US')}`;
}

/** Returns text such as "1 workout" or "20 minutes". */
export function formatGoalAmount(amount: number, goalUnit: GoalUnit): string {
  return formatCount(amount, goalUnit === 'workouts' ? 'workout' : 'minute');
}
