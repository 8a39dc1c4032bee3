import { z } from 'zod';
import { HOUR_MS, roundToMinutes } from './duration.ts';
import { addWeeks, countDaysBetween, type LocalDate } from './localDate.ts';
import type { WorkoutLog } from './workoutLog.ts';
import { getLocalDate } from './zonedTime.ts';

/** UTC-12, the last time zone in which a day ends. The sign of an `Etc` zone name is inverted. */
const WESTERNMOST_TIMEZONE = 'Etc/GMT+12';

/** A week unlocks at midnight, and its notification waits until the morning. */
const ANNOUNCEMENT_DELAY_MS = 8 * HOUR_MS;

export const goalUnitSchema = z.enum(['workouts', 'minutes']);
export type GoalUnit = z.infer<typeof goalUnitSchema>;

/** `active` means published, also before `startDate`. */
export const challengeStatusSchema = z.enum(['draft', 'active', 'ended']);

export type ChallengePeriod = { startDate: LocalDate; weeks: number };

/** Seconds are summed over logs and members first, and converted to minutes last. */
export type Contribution = { logCount: number; durationSec: number };

/** Returns the first date after the challenge. */
export function getChallengeEndDate({ startDate, weeks }: ChallengePeriod): LocalDate {
  return addWeeks(startDate, weeks);
}

export function hasChallengeEnded(period: ChallengePeriod, today: LocalDate): boolean {
  return today >= getChallengeEndDate(period);
}

export function isDateInChallenge(period: ChallengePeriod, date: LocalDate): boolean {
  return date >= period.startDate && !hasChallengeEnded(period, date);
}

export function hasEndedInEveryTimezone(period: ChallengePeriod, nowMs: number): boolean {
  return hasChallengeEnded(period, getLocalDate(nowMs, WESTERNMOST_TIMEZONE));
}

export function countUnlockedWeeks(
  { startDate, weeks }: ChallengePeriod,
  today: LocalDate,
): number {
  const startedWeekCount = Math.floor(countDaysBetween(startDate, today) / 7) + 1;
  return Math.min(Math.max(startedWeekCount, 0), weeks);
}

/** Returns the number of weeks whose notification is due for a member in `timezone`. */
export function countAnnounceableWeeks(
  period: ChallengePeriod,
  nowMs: number,
  timezone: string,
): number {
  return countUnlockedWeeks(period, getLocalDate(nowMs - ANNOUNCEMENT_DELAY_MS, timezone));
}

/** Counts every log in `period`: activities, several on one day, and those from before joining. */
export function calculateContribution(
  period: ChallengePeriod,
  logs: readonly Pick<WorkoutLog, 'localDate' | 'durationSec'>[],
): Contribution {
  const countedLogs = logs.filter((log) => isDateInChallenge(period, log.localDate));
  return {
    logCount: countedLogs.length,
    durationSec: countedLogs.reduce((sum, log) => sum + log.durationSec, 0),
  };
}

export function convertToGoalUnit(
  { logCount, durationSec }: Contribution,
  goalUnit: GoalUnit,
): number {
  return goalUnit === 'workouts' ? logCount : roundToMinutes(durationSec);
}

/** A log from before the week's `unlockDate` does not complete its workout. */
export function isWeekWorkoutCompleted(
  { workoutId, unlockDate }: { workoutId: string; unlockDate: LocalDate },
  logs: readonly Pick<WorkoutLog, 'workoutId' | 'localDate'>[],
): boolean {
  return logs.some((log) => log.workoutId === workoutId && log.localDate >= unlockDate);
}
