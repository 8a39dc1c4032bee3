import {
  blockMemberEndpoint,
  listBlockedMembersEndpoint,
  reportContentEndpoint,
  unblockMemberEndpoint,
} from '@coached/api/endpoints/moderation';
import { reportInputSchema } from '@coached/domain/feed/report';
import { publicMemberSchema, type PublicMember } from '@coached/domain/publicMember';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { updateCachedPages } from '../../sync/updateCachedResponses.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { defineFeedWrite, ignoreMissingTarget } from '../feed/defineFeedWrite.ts';
import { invalidateFeed } from '../feed/feedCache.ts';
import { storeRelation } from '../friends/friendWrites.ts';

export const reportContentWrite = defineFeedWrite({
  kind: 'report_content',
  inputSchema: reportInputSchema,
  describe: ({ targetType }) => `Report a ${targetType}`,
  getChange: ({ targetType, targetId }) =>
    targetType === 'post'
      ? { type: 'remove_post', logId: targetId }
      : { type: 'remove_comment', commentId: targetId },
  async send(account, body) {
    await ignoreMissingTarget(account, account.apiClient.call(reportContentEndpoint, { body }));
    // The comment count of a post excludes reported comments.
    invalidateFeed(account);
  },
});

export const blockMemberWrite = defineFeedWrite({
  kind: 'block_member',
  inputSchema: publicMemberSchema,
  describe: ({ displayName }) => `Block ${displayName}`,
  getChange: ({ userId }) => ({ type: 'remove_author', userId }),
  async send(account, member) {
    const params = { userId: member.userId };
    await ignoreMissingTarget(account, account.apiClient.call(blockMemberEndpoint, { params }));
    await storeRelation(account, member, null);
    // A block also affects reaction counts, search results and more, so everything refetches.
    void account.queryClient.invalidateQueries();
  },
});

export const unblockMemberWrite = defineWrite({
  kind: 'unblock_member',
  inputSchema: publicMemberSchema,
  describe: ({ displayName }) => `Unblock ${displayName}`,
  async send(account, { userId }) {
    await account.apiClient.call(unblockMemberEndpoint, { params: { userId } });
    await updateCachedPages<PublicMember>(
      account,
      getQueryKey(listBlockedMembersEndpoint),
      (members) => members.filter((member) => member.userId !== userId),
    );
    void account.queryClient.invalidateQueries();
  },
});

export const moderationWrites: Write[] = [reportContentWrite, blockMemberWrite, unblockMemberWrite];
