import {
  getChallengeEndpoint,
  joinChallengeEndpoint,
  listChallengesEndpoint,
  type Challenge,
} from '@coached/api/endpoints/challenges';
import { z } from 'zod';
import type { Account } from '../../account/account.ts';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { updateCachedPages, updateCachedResponses } from '../../sync/updateCachedResponses.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { storeProgress } from './latestProgress.ts';

export const CHALLENGE_ENDPOINTS = [listChallengesEndpoint, getChallengeEndpoint];

/** Marks the cached challenge as joined. `useOwnTotal` calculates the member's part from their logs. */
async function storeJoin(account: Account, challengeId: string): Promise<void> {
  const markJoined = <T extends Challenge>(challenge: T): T =>
    challenge.id === challengeId ? { ...challenge, ownTotal: challenge.ownTotal ?? 0 } : challenge;
  await updateCachedResponses(account, getChallengeEndpoint, markJoined);
  await updateCachedPages<Challenge>(account, getQueryKey(listChallengesEndpoint), (challenges) =>
    challenges.map(markJoined),
  );
}

export const joinChallengeWrite = defineWrite({
  kind: 'join_challenge',
  inputSchema: z.object({ challengeId: z.uuid(), title: z.string() }),
  describe: ({ title }) => `Join the challenge “${title}”`,
  async send(account, { challengeId }) {
    const progress = await account.apiClient.call(joinChallengeEndpoint, {
      params: { challengeId },
    });
    storeProgress(account, challengeId, progress);
    await storeJoin(account, challengeId);
  },
});

export const challengeWrites: Write[] = [joinChallengeWrite];
