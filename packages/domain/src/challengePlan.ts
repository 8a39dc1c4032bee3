import { z } from 'zod';
import { goalUnitSchema, hasChallengeEnded, type GoalUnit } from './challenge.ts';
import { localDateSchema, type LocalDate } from './localDate.ts';
import { createTextSchema } from './text.ts';

export const MIN_WEEK_COUNT = 2;
export const MAX_WEEK_COUNT = 12;
const MAX_WORKOUTS_PER_WEEK = 14;
const MAX_GOAL_TARGET = 1_000_000_000;

/** The suggested target assumes that not every member joins, or meets their goal every week. */
export const EXPECTED_COMPLETION_PERCENT = 50;
export const EXPECTED_WORKOUT_MINUTES = 30;

/** What a coach saves. The length of `workoutIdsByWeek` is the length of the challenge. */
export const challengePlanSchema = z.object({
  title: createTextSchema(80).min(1, 'Enter a title.'),
  startDate: localDateSchema,
  goalUnit: goalUnitSchema,
  goalTarget: z
    .int('Enter a whole number.')
    .min(1, 'Enter a target of at least 1.')
    .max(MAX_GOAL_TARGET, 'Enter a target of at most 1 billion.'),
  workoutIdsByWeek: z
    .array(
      z
        .array(z.uuid().toLowerCase())
        .max(MAX_WORKOUTS_PER_WEEK, `Use at most ${MAX_WORKOUTS_PER_WEEK} workouts a week.`),
    )
    .min(MIN_WEEK_COUNT)
    .max(MAX_WEEK_COUNT),
});
export type ChallengePlan = z.infer<typeof challengePlanSchema>;

export type PlanIssue = { path: PropertyKey[]; message: string };

/** Returns what prevents a valid draft from being published. */
export function listPublishIssues(
  { startDate, workoutIdsByWeek }: ChallengePlan,
  today: LocalDate,
): PlanIssue[] {
  const issues: PlanIssue[] = [];
  if (hasChallengeEnded({ startDate, weeks: workoutIdsByWeek.length }, today)) {
    issues.push({ path: ['startDate'], message: 'With this date, it would already be over.' });
  }
  if (workoutIdsByWeek[0]?.length === 0) {
    issues.push({
      path: ['workoutIdsByWeek', 0],
      message: 'Add a workout to week 1 before you publish.',
    });
  }
  return issues;
}

type TargetInput = { memberCount: number; weeklyGoal: number; weeks: number; goalUnit: GoalUnit };

/** Rounds to two significant digits. */
export function suggestGoalTarget({
  memberCount,
  weeklyGoal,
  weeks,
  goalUnit,
}: TargetInput): number {
  const plannedCount = memberCount * weeklyGoal * weeks;
  const workoutCount = (plannedCount * EXPECTED_COMPLETION_PERCENT) / 100;
  const target = goalUnit === 'workouts' ? workoutCount : workoutCount * EXPECTED_WORKOUT_MINUTES;
  return Math.round(Number(target.toPrecision(2)));
}
