import type { Challenge } from '@coached/api/endpoints/challenges';
import { listPublishIssues, type ChallengePlan } from '@coached/domain/challengePlan';
import type { LocalDate } from '@coached/domain/localDate';
import type { Database } from '../../../database/database.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { listChallengesByIds } from '../../challenges/queries.ts';
import { lockCoachWorkouts } from '../workouts/lockCoachWorkouts.ts';
import {
  deleteOtherWeekWorkouts,
  getReplacementIds,
  upsertChallenge,
  upsertWeekWorkouts,
  type ChallengeKey,
  type WeekWorkout,
} from './queries.ts';

/** Members join under these terms, and their contributions are counted by them. */
const FIELDS_FIXED_BY_PUBLISHING = ['status', 'startDate', 'weeks', 'goalUnit'] as const;
type FixedFields = Pick<Challenge, (typeof FIELDS_FIXED_BY_PUBLISHING)[number]>;

function assertFixedFieldsUnchanged(published: Challenge, changed: FixedFields): void {
  const field = FIELDS_FIXED_BY_PUBLISHING.find((name) => published[name] !== changed[name]);
  if (field) {
    throw new ApiError(
      'conflict',
      `${field} of challenge ${published.id} is fixed at ${published[field]}`,
    );
  }
}

function assertPublishable(plan: ChallengePlan, today: LocalDate): void {
  const [issue] = listPublishIssues(plan, today);
  if (issue) {
    throw new ApiError('invalid_input', `body/${issue.path.join('/')} ${issue.message}`);
  }
}

/** A workout that was replaced while the plan was being edited becomes its current version. */
async function resolveWeekWorkouts(
  database: Database,
  workoutIdsByWeek: string[][],
): Promise<WeekWorkout[]> {
  const replacementIds = await getReplacementIds(database, workoutIdsByWeek.flat());
  return workoutIdsByWeek.flatMap((workoutIds, weekIndex) => {
    const currentIds = new Set(workoutIds.map((id) => replacementIds.get(id) ?? id));
    return [...currentIds].map((workoutId, position) => ({ weekIndex, workoutId, position }));
  });
}

export async function saveChallenge(
  transaction: Database,
  input: ChallengeKey & ChallengePlan & { status: 'draft' | 'active' },
  today: LocalDate,
): Promise<void> {
  const { challengeId, workoutIdsByWeek, ...fields } = input;
  const row = { ...fields, id: challengeId, weeks: workoutIdsByWeek.length };

  await lockCoachWorkouts(transaction, input.coachId);
  const [current] = await listChallengesByIds(transaction, [challengeId]);
  if (current && current.status !== 'draft') {
    assertFixedFieldsUnchanged(current, row);
  } else if (input.status === 'active') {
    assertPublishable(input, today);
  }

  await upsertChallenge(transaction, row);
  const weekWorkouts = await resolveWeekWorkouts(transaction, workoutIdsByWeek);
  await deleteOtherWeekWorkouts(transaction, challengeId, weekWorkouts);
  await upsertWeekWorkouts(transaction, challengeId, weekWorkouts);
}
