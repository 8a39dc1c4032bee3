import {
  acceptFriendChallengeEndpoint,
  declineFriendChallengeEndpoint,
  friendChallengeSchema,
  listFriendChallengesEndpoint,
  sendFriendChallengeEndpoint,
  type FriendChallenge,
} from '@coached/api/endpoints/friendChallenges';
import { friendChallengeAnswerSchema } from '@coached/domain/friendChallenge';
import unionBy from 'lodash/unionBy';
import type { Account } from '../../account/account.ts';
import { updateCachedResponses } from '../../sync/updateCachedResponses.ts';
import { defineWrite, type Write } from '../../sync/write.ts';

function storeChallenge(account: Account, challenge: FriendChallenge): Promise<void> {
  return updateCachedResponses(account, listFriendChallengesEndpoint, ({ items }) => ({
    items: unionBy([challenge], items, 'id'),
  }));
}

export const sendFriendChallengeWrite = defineWrite({
  kind: 'send_friend_challenge',
  inputSchema: friendChallengeSchema,
  describe: ({ friend, workout }) => `Challenge ${friend.displayName} to “${workout.title}”`,
  async send(account, { id, toId, workout }) {
    const challenge = await account.apiClient.call(sendFriendChallengeEndpoint, {
      params: { friendChallengeId: id },
      body: { toId, workoutId: workout.id },
    });
    await storeChallenge(account, challenge);
  },
});

export const answerFriendChallengeWrite = defineWrite({
  kind: 'answer_friend_challenge',
  inputSchema: friendChallengeSchema
    .pick({ id: true, friend: true })
    .extend({ answer: friendChallengeAnswerSchema }),
  describe: ({ friend, answer }) =>
    `${answer === 'accepted' ? 'Accept' : 'Decline'} ${friend.displayName}’s challenge`,
  async send(account, { id, answer }) {
    const endpoint =
      answer === 'accepted' ? acceptFriendChallengeEndpoint : declineFriendChallengeEndpoint;
    const params = { friendChallengeId: id };
    await storeChallenge(account, await account.apiClient.call(endpoint, { params }));
  },
});

export const friendChallengeWrites: Write[] = [
  sendFriendChallengeWrite,
  answerFriendChallengeWrite,
];
