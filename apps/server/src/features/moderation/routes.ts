import {
  blockMemberEndpoint,
  listBlockedMembersEndpoint,
  reportContentEndpoint,
  unblockMemberEndpoint,
} from '@coached/api/endpoints/moderation';
import { ApiError } from '../../http/ApiError.ts';
import { buildPage, creationKeySchema, decodeCursor } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { removeFriend } from '../friends/changeFriendship.ts';
import { deleteUserBlock, insertUserBlock, listBlockedMembers } from './blockQueries.ts';
import { emailReportJob } from './jobs.ts';
import { findTargetSnapshot, insertReport } from './reportQueries.ts';

export function addModerationRoutes(router: Router): void {
  router.addRoute(reportContentEndpoint, async ({ transaction, userId, body }) => {
    const targetName = `${body.targetType} ${body.targetId}`;
    const snapshot = await findTargetSnapshot(transaction, body);
    if (!snapshot) {
      throw new ApiError('not_found', `${targetName} is not visible to the caller`);
    }
    if (snapshot.authorId === userId) {
      throw new ApiError('invalid_input', `${targetName} belongs to the caller`);
    }
    const reportId = await insertReport(transaction, { ...body, ...snapshot, reporterId: userId });
    if (reportId !== null) {
      await enqueueJob(transaction, emailReportJob, { reportId });
    }
    return {};
  });

  router.addRoute(listBlockedMembersEndpoint, async ({ transaction, userId, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    return buildPage(await listBlockedMembers(transaction, userId, afterKey), creationKeySchema);
  });

  router.addRoute(blockMemberEndpoint, async ({ transaction, userId, params }) => {
    if (params.userId === userId) {
      throw new ApiError('invalid_input', 'params/userId is the id of the caller');
    }
    // This locks the pair first, so a concurrent friend request or challenge cannot outlive the block.
    await removeFriend(transaction, userId, params.userId);
    await insertUserBlock(transaction, { blockerId: userId, blockedId: params.userId });
    return {};
  });

  router.addRoute(unblockMemberEndpoint, async ({ transaction, userId, params }) => {
    await deleteUserBlock(transaction, { blockerId: userId, blockedId: params.userId });
    return {};
  });
}
