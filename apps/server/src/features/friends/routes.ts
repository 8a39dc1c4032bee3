import {
  addFriendEndpoint,
  listFriendshipsEndpoint,
  removeFriendEndpoint,
  searchMembersEndpoint,
} from '@coached/api/endpoints/friends';
import { isEntitledAt } from '@coached/domain/entitlement';
import type { Router } from '../../http/router.ts';
import { addFriend, removeFriend } from './changeFriendship.ts';
import { listRelatedMembers, searchMembers } from './queries.ts';

export function addFriendRoutes(router: Router): void {
  router.addRoute(searchMembersEndpoint, async ({ transaction, query }) => ({
    items: await searchMembers(transaction, query.search),
  }));

  router.addRoute(listFriendshipsEndpoint, async (context) => {
    const isSubscriber = isEntitledAt(context.entitlementTerm, context.nowMs);
    const members = await listRelatedMembers(context.transaction, context.userId);
    return {
      items: members.map(({ lastTrainedAt, ...member }) =>
        isSubscriber && member.relation === 'friend' ? { ...member, lastTrainedAt } : member,
      ),
    };
  });

  router.addRoute(addFriendEndpoint, ({ transaction, userId, params }) =>
    addFriend(transaction, userId, params.userId),
  );

  router.addRoute(removeFriendEndpoint, async ({ transaction, userId, params }) => {
    await removeFriend(transaction, userId, params.userId);
    return {};
  });
}
