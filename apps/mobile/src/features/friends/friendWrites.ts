import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { listFriendChallengesEndpoint } from '@coached/api/endpoints/friendChallenges';
import {
  addFriendEndpoint,
  listFriendshipsEndpoint,
  removeFriendEndpoint,
  type RelatedMember,
} from '@coached/api/endpoints/friends';
import { getLeaderboardEndpoint } from '@coached/api/endpoints/leaderboard';
import type { FriendRelation } from '@coached/domain/friendship';
import { publicMemberSchema, type PublicMember } from '@coached/domain/publicMember';
import type { Account } from '../../account/account.ts';
import { getQueryKey, invalidateEndpoints } from '../../sync/apiQueries.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { setRelation } from './setRelation.ts';

const DEPENDENT_ENDPOINTS = [
  listFriendshipsEndpoint,
  listFriendChallengesEndpoint,
  getLeaderboardEndpoint,
  listFeedEndpoint,
];

function storeRelation(
  account: Account,
  member: PublicMember,
  relation: FriendRelation | null,
): void {
  account.queryClient.setQueryData<{ items: RelatedMember[] }>(
    getQueryKey(listFriendshipsEndpoint, {}),
    (response) => response && { items: setRelation(response.items, member, relation) },
  );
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
    storeRelation(account, member, status === 'accepted' ? 'friend' : 'outgoing');
  },
});

/** Unfriends the member, declines their request, or withdraws the request to them. */
export const removeFriendWrite = defineWrite({
  kind: 'remove_friend',
  inputSchema: publicMemberSchema,
  describe: ({ displayName }) => `Remove ${displayName} from your friends and requests`,
  async send(account, member) {
    await account.apiClient.call(removeFriendEndpoint, { params: { userId: member.userId } });
    storeRelation(account, member, null);
  },
});

export const friendWrites: Write[] = [addFriendWrite, removeFriendWrite];
