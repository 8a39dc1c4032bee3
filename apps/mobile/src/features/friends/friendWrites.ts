import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { listFriendChallengesEndpoint } from '@coached/api/endpoints/friendChallenges';
import {
  addFriendEndpoint,
  listFriendshipsEndpoint,
  removeFriendEndpoint,
} from '@coached/api/endpoints/friends';
import { getLeaderboardEndpoint } from '@coached/api/endpoints/leaderboard';
import type { FriendRelation } from '@coached/domain/friendship';
import { publicMemberSchema, type PublicMember } from '@coached/domain/publicMember';
import type { Account } from '../../account/account.ts';
import { invalidateEndpoints } from '../../sync/apiQueries.ts';
import { updateCachedResponses } from '../../sync/updateCachedResponses.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { setRelation } from './setRelation.ts';

const DEPENDENT_ENDPOINTS = [
  listFriendshipsEndpoint,
  listFriendChallengesEndpoint,
  getLeaderboardEndpoint,
  listFeedEndpoint,
];

export async function storeRelation(
  account: Account,
  member: PublicMember,
  relation: FriendRelation | null,
): Promise<void> {
  await updateCachedResponses(account, listFriendshipsEndpoint, ({ items }) => ({
    items: setRelation(items, member, relation),
  }));
  void invalidateEndpoints(account, DEPENDENT_ENDPOINTS);
}

/** Sends a request, or accepts the member's request. */
export const addFriendWrite = defineWrite({
  kind: 'add_friend',
  inputSchema: publicMemberSchema,
  describe: ({ displayName }) => `Add ${displayName} as a friend`,
  async send(account, member) {
    const params = { userId: member.userId };
    const { status } = await account.apiClient.call(addFriendEndpoint, { params });
    await storeRelation(account, member, status === 'accepted' ? 'friend' : 'outgoing');
  },
});

/** Unfriends the member, declines their request, or withdraws the request to them. */
export const removeFriendWrite = defineWrite({
  kind: 'remove_friend',
  inputSchema: publicMemberSchema,
  describe: ({ displayName }) => `Remove ${displayName} from your friends and requests`,
  async send(account, member) {
    await account.apiClient.call(removeFriendEndpoint, { params: { userId: member.userId } });
    await storeRelation(account, member, null);
  },
});

export const friendWrites: Write[] = [addFriendWrite, removeFriendWrite];
