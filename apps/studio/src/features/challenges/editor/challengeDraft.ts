import type { StudioChallenge } from '@coached/api/endpoints/studioChallenges';
import { goalUnitSchema } from '@coached/domain/challenge';
import {
  challengePlanSchema,
  listPublishIssues,
  type ChallengePlan,
  type PlanIssue,
} from '@coached/domain/challengePlan';
import { addWeeks, getWeekStart, type LocalDate } from '@coached/domain/localDate';
import { numberTextSchema } from '@coached/domain/numberText';
import { workoutSchema, type Workout } from '@coached/domain/workout';
import { z } from 'zod';

const DEFAULT_WEEK_COUNT = 6;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[,.'\s](?=\d{3}(?!\d))/g;

/** The fields of the editor as the coach entered them, valid or not. */
export const challengeDraftSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  startDate: z.string(),
  weeks: z.int(),
  goalUnit: goalUnitSchema,
  /** Null follows the suggested target. */
  goalTarget: z.string().nullable(),
  /** Can be longer than `weeks`, so that shortening the challenge can be undone. */
  workoutsByWeek: z.array(z.array(workoutSchema)),
});
export type ChallengeDraft = z.infer<typeof challengeDraftSchema>;

// A target is a whole number, so a separator before three digits can only group thousands.
const planFieldsSchema = challengePlanSchema.extend({
  goalTarget: z
    .string()
    .transform((text) => text.replace(THOUSANDS_SEPARATOR_PATTERN, ''))
    .pipe(numberTextSchema)
    .pipe(challengePlanSchema.shape.goalTarget),
});

export function toDraft(challenge: StudioChallenge): ChallengeDraft {
  const { id, title, startDate, weeks, goalUnit, goalTarget, workoutsByWeek } = challenge;
  return {
    id,
    title,
    startDate,
    weeks,
    goalUnit,
    goalTarget: goalTarget.toLocaleString('en-US'),
    workoutsByWeek,
  };
}

/** Returns a draft that starts next Monday, and is a copy of `original` unless that is null. */
export function createDraft(
  id: string,
  original: StudioChallenge | null,
  today: LocalDate,
): ChallengeDraft {
  const startDate = addWeeks(getWeekStart(today), 1);
  if (original) {
    return { ...toDraft(original), id, startDate, title: `${original.title} (copy)` };
  }
  return {
    id,
    startDate,
    title: '',
    weeks: DEFAULT_WEEK_COUNT,
    goalUnit: 'workouts',
    goalTarget: null,
    workoutsByWeek: [],
  };
}

export function listWeeks({ weeks, workoutsByWeek }: ChallengeDraft): Workout[][] {
  return Array.from({ length: weeks }, (_, weekIndex) => workoutsByWeek[weekIndex] ?? []);
}

export function setWeekWorkouts(
  draft: ChallengeDraft,
  weekIndex: number,
  workouts: Workout[],
): ChallengeDraft {
  const hiddenWeeks = draft.workoutsByWeek.slice(draft.weeks);
  return {
    ...draft,
    workoutsByWeek: [...listWeeks(draft).with(weekIndex, workouts), ...hiddenWeeks],
  };
}

/** Maps a field's path, such as `title` or `workoutIdsByWeek.0`, to its first error. */
export type FieldErrors = Record<string, string>;

function toFieldErrors(issues: PlanIssue[]): FieldErrors {
  return Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
  );
}

type ReadOptions = { suggestedTarget: number | null; isPublishing: boolean; today: LocalDate };

export function getTargetText(
  { goalTarget }: ChallengeDraft,
  suggestedTarget: number | null,
): string {
  return goalTarget ?? suggestedTarget?.toLocaleString('en-US') ?? '';
}

/** `plan` is null exactly when there are errors. */
export function readDraft(
  draft: ChallengeDraft,
  { suggestedTarget, isPublishing, today }: ReadOptions,
): { plan: ChallengePlan | null; errors: FieldErrors } {
  const result = planFieldsSchema.safeParse({
    ...draft,
    goalTarget: getTargetText(draft, suggestedTarget),
    workoutIdsByWeek: listWeeks(draft).map((workouts) => workouts.map(({ id }) => id)),
  });
  if (!result.success) {
    return { plan: null, errors: toFieldErrors(result.error.issues) };
  }
  const issues = isPublishing ? listPublishIssues(result.data, today) : [];
  return { plan: issues.length === 0 ? result.data : null, errors: toFieldErrors(issues) };
}
