import {
  deleteReactionBySymbolEndpoint,
  deleteReactionEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
  saveReactionEndpoint,
} from '@coached/api/endpoints/feed';
import { lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import { buildPage, creationKeySchema, decodeCursor } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { getPost, listComments, selectFeedPage } from './postQueries.ts';
import { deleteReaction, deleteReactionBySymbol, findReaction } from './reactionQueries.ts';
import { saveReaction } from './saveReaction.ts';
import { assertPostIsVisible } from './visibility.ts';

export function addFeedRoutes(router: Router, { database }: Services): void {
  // This query is slow to build, and has no parameter that depends on the caller.
  const firstPageQuery = selectFeedPage(database, null).compile();

  router.addRoute(listFeedEndpoint, async ({ transaction, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    const pageQuery = afterKey ? selectFeedPage(transaction, afterKey) : firstPageQuery;
    const { rows } = await transaction.executeQuery(pageQuery);
    return buildPage(rows, creationKeySchema);
  });

  router.addRoute(getPostEndpoint, ({ transaction, params }) => getPost(transaction, params.logId));

  router.addRoute(listCommentsEndpoint, async ({ transaction, params, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    await assertPostIsVisible(transaction, params.logId);
    return buildPage(await listComments(transaction, params.logId, afterKey), creationKeySchema);
  });

  router.addRoute(saveReactionEndpoint, ({ transaction, userId, params, body }) =>
    saveReaction(transaction, { ...body, id: params.reactionId, userId }),
  );

  router.addRoute(deleteReactionEndpoint, async ({ transaction, userId, params }) => {
    const reaction = await findReaction(transaction, params.reactionId);
    if (reaction && reaction.userId !== userId) {
      throw new ApiError('forbidden', `reaction ${reaction.id} belongs to another user`);
    }
    await deleteReaction(transaction, params.reactionId);
    return {};
  });

  router.addRoute(deleteReactionBySymbolEndpoint, async ({ transaction, userId, params }) => {
    await lockMember(transaction, userId);
    await deleteReactionBySymbol(transaction, { ...params, userId });
    return {};
  });
}
