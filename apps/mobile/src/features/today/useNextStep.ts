import { getChallengeEndpoint } from '@coached/api/endpoints/challenges';
import { isPickCompleted } from '@coached/domain/isPickCompleted';
import { useIsFetching } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { useScheduledStep } from '../calendar/useScheduledStep.ts';
import { useChallenges } from '../challenges/challengeState.ts';
import { useChallengeStep } from '../challenges/useChallengeStep.ts';
import { useCommunity, usePicks } from '../coaches/communityState.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import type { NextStep } from './nextStep.ts';

function usePickStep(): NextStep | null {
  const logs = useAtomValue(logsAtom);
  const { data } = usePicks(useCommunity().community?.coach?.id);
  const pick = data?.items.find((candidate) => !isPickCompleted(candidate, logs));
  return pick ? { reason: 'Coach’s pick', workout: pick.workout } : null;
}

/** Returns null when nothing is left to do, which prompts the member to generate a session. */
export function useNextStep(): NextStep | null {
  const scheduledStep = useScheduledStep();
  const challengeStep = useChallengeStep();
  const pickStep = usePickStep();
  return scheduledStep ?? challengeStep ?? pickStep;
}

/** Returns true while the first response of a query that `useNextStep` reads is pending. */
export function useIsNextStepLoading(): boolean {
  const { community, query: communityQuery } = useCommunity();
  const picksQuery = usePicks(community?.coach?.id);
  const challengesQuery = useChallenges(community?.coach?.id);
  const loadingChallengeCount = useIsFetching({
    queryKey: getQueryKey(getChallengeEndpoint),
    predicate: ({ state }) => state.data === undefined,
  });
  return (
    communityQuery.isLoading ||
    picksQuery.isLoading ||
    challengesQuery.isLoading ||
    loadingChallengeCount > 0
  );
}
