import {
  listCoachedMembersEndpoint,
  removeMemberEndpoint,
} from '@coached/api/endpoints/studioMembers';
import { buildPage, decodeCursor } from '../../../http/pagination.ts';
import type { Router } from '../../../http/router.ts';
import { listCoachedMembers, memberKeySchema, removeMember } from './queries.ts';

export function addStudioMemberRoutes(router: Router): void {
  router.addRoute(listCoachedMembersEndpoint, async ({ transaction, query }) => {
    const afterKey = decodeCursor(query.cursor, memberKeySchema);
    return buildPage(
      await listCoachedMembers(transaction, query.search, afterKey),
      memberKeySchema,
    );
  });

  router.addRoute(removeMemberEndpoint, async ({ transaction, coachId, params }) => {
    await removeMember(transaction, coachId, params.userId);
    return {};
  });
}
