import {
  listFriendChallengesEndpoint,
  type FriendChallenge,
} from '@coached/api/endpoints/friendChallenges';
import {
  getFriendChallengeStatus,
  isCompletingLog,
  isOpenStatus,
} from '@coached/domain/friendChallenge';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useAccount } from '../../account/account.ts';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { useApiQuery } from '../../sync/apiQueries.ts';
import {
  isEntryOf,
  isPendingEntry,
  writeQueueAtom,
  type WriteEntry,
} from '../../sync/writeQueue.ts';
import { isFriendRemoval } from '../friends/useRelatedMembers.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import { useRefetchAfterLogSync } from '../logs/useRefetchAfterLogSync.ts';
import { answerFriendChallengeWrite, sendFriendChallengeWrite } from './friendChallengeWrites.ts';

/** A log can change a challenge's status and results. */
const LOG_DEPENDENT_ENDPOINTS = [listFriendChallengesEndpoint];

function applyEntry(challenges: FriendChallenge[], entry: WriteEntry): FriendChallenge[] {
  if (isEntryOf(sendFriendChallengeWrite, entry)) {
    return unionBy(challenges, [entry.input], 'id');
  }
  if (isEntryOf(answerFriendChallengeWrite, entry)) {
    const { id, answer } = entry.input;
    return challenges.map((challenge) =>
      challenge.id === id ? { ...challenge, status: answer } : challenge,
    );
  }
  if (isFriendRemoval(entry)) {
    return challenges.filter(({ friend }) => friend.userId !== entry.input.userId);
  }
  return challenges;
}

/** `challenges` is newest first, and reflects the queued writes, the member's logs and the time. */
export function useFriendChallenges(): { challenges: FriendChallenge[]; query: UseQueryResult } {
  const { userId } = useAccount();
  const { nowMs } = useAtomValue(deviceTimeAtom);
  const logs = useAtomValue(logsAtom);
  const entries = useAtomValue(writeQueueAtom).filter(isPendingEntry);
  const query = useApiQuery(listFriendChallengesEndpoint, {}, { staleTime: 0 });
  useRefetchAfterLogSync(LOG_DEPENDENT_ENDPOINTS);

  const challenges = entries.reduce(applyEntry, query.data?.items ?? []).map((challenge) => {
    const isCompleted =
      challenge.toId === userId &&
      isOpenStatus(challenge.status) &&
      logs.some((log) => isCompletingLog(challenge, log));
    const status = isCompleted ? 'completed' : getFriendChallengeStatus(challenge, nowMs);
    return { ...challenge, status };
  });
  return { challenges: orderBy(challenges, ['expiresAt', 'id'], 'desc'), query };
}

export function useUnansweredChallengeCount(): number {
  const { userId } = useAccount();
  const { challenges } = useFriendChallenges();
  return challenges.filter(({ toId, status }) => toId === userId && status === 'sent').length;
}
