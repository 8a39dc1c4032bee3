import { listChallengesEndpoint, type Challenge } from '@coached/api/endpoints/challenges';
import {
  calculateContribution,
  convertToGoalUnit,
  isDateInChallenge,
} from '@coached/domain/challenge';
import type { LocalDate } from '@coached/domain/localDate';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { usePagedApiQuery } from '../../sync/apiQueries.ts';
import { isEntryOf, isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { useCommunity } from '../coaches/communityState.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import { joinChallengeWrite } from './challengeWrites.ts';

export function useChallenges(coachId: string | undefined): UseInfiniteQueryResult<Challenge[]> {
  return usePagedApiQuery(
    listChallengesEndpoint,
    coachId === undefined ? null : { params: { coachId }, query: {} },
  );
}

/** The result counts a queued join too. */
export function useHasJoined(): (challenge: Challenge) => boolean {
  const queuedIds = useAtomValue(writeQueueAtom)
    .filter((entry) => isEntryOf(joinChallengeWrite, entry))
    .filter(isPendingEntry)
    .map(({ input }) => input.challengeId);
  return ({ id, ownTotal }) => ownTotal !== null || queuedIds.includes(id);
}

/** Returns the challenges of the member's community to which a log on `date` adds. */
export function useJoinedChallengesOn(date: LocalDate): Challenge[] {
  const { data: challenges = [] } = useChallenges(useCommunity().community?.coach?.id);
  const hasJoined = useHasJoined();
  return challenges.filter(
    (challenge) =>
      challenge.status === 'active' && isDateInChallenge(challenge, date) && hasJoined(challenge),
  );
}

/** Returns the member's part of the total, including queued logs, or null before they join. */
export function useOwnTotal(challenge: Challenge): number | null {
  const logs = useAtomValue(logsAtom);
  const hasJoined = useHasJoined();
  return challenge.status === 'active' && hasJoined(challenge)
    ? convertToGoalUnit(calculateContribution(challenge, logs), challenge.goalUnit)
    : challenge.ownTotal;
}
