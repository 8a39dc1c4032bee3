import { getChallengeEndpoint } from '@coached/api/endpoints/challenges';
import { countUnlockedWeeks, isWeekWorkoutCompleted } from '@coached/domain/challenge';
import { useQueries } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useAccount } from '../../account/account.ts';
import { todayAtom } from '../../account/timeAtoms.ts';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import type { NextStep } from '../today/nextStep.ts';
import { useJoinedChallengesOn } from './challengeState.ts';

/** Returns the uncompleted workouts in the current week of each joined challenge. */
export function useChallengeSteps(): NextStep[] {
  const { apiClient } = useAccount();
  const today = useAtomValue(todayAtom);
  const logs = useAtomValue(logsAtom);
  const inputs = useJoinedChallengesOn(today).map(({ id }) => ({ params: { challengeId: id } }));
  const challengeQueries = useQueries({
    queries: inputs.map((input) => ({
      queryKey: getQueryKey(getChallengeEndpoint, input),
      queryFn: () => apiClient.call(getChallengeEndpoint, input),
    })),
  });

  const currentWeeks = challengeQueries.flatMap(
    ({ data: challenge }) => challenge?.schedule[countUnlockedWeeks(challenge, today) - 1] ?? [],
  );
  return currentWeeks.flatMap(({ weekIndex, unlockDate, workouts }) =>
    workouts
      .filter(({ id }) => !isWeekWorkoutCompleted({ workoutId: id, unlockDate }, logs))
      .map((workout) => ({ reason: `Challenge, week ${weekIndex + 1}`, workout })),
  );
}

export function useChallengeStep(): NextStep | null {
  return useChallengeSteps()[0] ?? null;
}
