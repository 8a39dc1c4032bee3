import { getMeanWeeklyGoalEndpoint } from '@coached/api/endpoints/studioChallenges';
import {
  EXPECTED_COMPLETION_PERCENT,
  EXPECTED_WORKOUT_MINUTES,
  suggestGoalTarget,
} from '@coached/domain/challengePlan';
import { formatGoalAmount } from '@coached/domain/formatChallenge';
import { formatCount } from '@coached/domain/text';
import { useApiQuery } from '../../../api/useApiQuery.ts';
import { useCoach } from '../../session/useCoach.ts';
import type { ChallengeDraft } from './challengeDraft.ts';

export type TargetSuggestion = { target: number | null; explanation: string };

/** `target` is null while the weekly goals load, and for a community without members. */
export function useTargetSuggestion({ weeks, goalUnit }: ChallengeDraft): TargetSuggestion {
  const { memberCount } = useCoach();
  const meanWeeklyGoal = useApiQuery(getMeanWeeklyGoalEndpoint, {}).data?.meanWeeklyGoal ?? null;
  if (meanWeeklyGoal === null) {
    return { target: null, explanation: 'You can change the target later, also while it runs.' };
  }

  const weeklyGoal = Number(meanWeeklyGoal.toFixed(1));
  const target = suggestGoalTarget({ memberCount, weeklyGoal, weeks, goalUnit });
  const factors = [
    formatCount(memberCount, 'member'),
    `${formatCount(weeklyGoal, 'workout')} a week`,
    formatCount(weeks, 'week'),
    ...(goalUnit === 'minutes' ? [formatCount(EXPECTED_WORKOUT_MINUTES, 'minute')] : []),
  ];
  return {
    target,
    explanation: `Suggested: ${formatGoalAmount(target, goalUnit)}, about ${EXPECTED_COMPLETION_PERCENT}% of ${factors.join(' × ')}.`,
  };
}
