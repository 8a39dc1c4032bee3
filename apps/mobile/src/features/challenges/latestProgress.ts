import type { Challenge, ChallengeProgress } from '@coached/api/endpoints/challenges';
import { selectNewerProgress } from '@coached/api/live/selectNewerProgress';
import { atom, useAtomValue } from 'jotai';
import type { Account } from '../../account/account.ts';

/** Kept apart from the query cache, which every live message would otherwise write to storage. */
const progressByChallengeIdAtom = atom<Record<string, ChallengeProgress>>({});

export function storeProgress(
  { store }: Account,
  challengeId: string,
  progress: ChallengeProgress,
): void {
  store.set(progressByChallengeIdAtom, (stored) => ({
    ...stored,
    [challengeId]: selectNewerProgress(progress, stored[challengeId]),
  }));
}

/** Returns the totals of `challenge`, or newer ones that have arrived since it was fetched. */
export function useLatestProgress(challenge: Challenge): ChallengeProgress {
  return selectNewerProgress(challenge, useAtomValue(progressByChallengeIdAtom)[challenge.id]);
}
