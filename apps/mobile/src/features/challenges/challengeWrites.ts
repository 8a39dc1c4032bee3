import {
  getChallengeEndpoint,
  joinChallengeEndpoint,
  listChallengesEndpoint,
} from '@coached/api/endpoints/challenges';
import { z } from 'zod';
import type { Account } from '../../account/account.ts';
import { invalidateEndpoints } from '../../sync/apiQueries.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { storeProgress } from './latestProgress.ts';

/** The joins that the server has confirmed to this phone, which a cached response can predate. */
export const joinedChallengeIdsAtom = createStoredAtom<string[]>('joinedChallengeIds', []);

export function invalidateChallenges(account: Account): void {
  void invalidateEndpoints(account, [listChallengesEndpoint, getChallengeEndpoint]);
}

export const joinChallengeWrite = defineWrite({
  kind: 'join_challenge',
  inputSchema: z.object({ challengeId: z.uuid(), title: z.string() }),
  describe: ({ title }) => `Join the challenge “${title}”`,
  async send(account, { challengeId }) {
    const { apiClient, store } = account;
    const progress = await apiClient.call(joinChallengeEndpoint, { params: { challengeId } });
    storeProgress(account, challengeId, progress);
    store.set(joinedChallengeIdsAtom, [...store.get(joinedChallengeIdsAtom), challengeId]);
    invalidateChallenges(account);
  },
});

export const challengeWrites: Write[] = [joinChallengeWrite];
