import { getProfileEndpoint, saveProfileEndpoint } from '@coached/api/endpoints/profile';
import type { Router } from '../../http/router.ts';
import { getProfile } from './queries.ts';
import { saveProfile } from './saveProfile.ts';

export function addProfileRoutes(router: Router): void {
  router.addRoute(getProfileEndpoint, ({ transaction, userId }) => getProfile(transaction, userId));

  router.addRoute(saveProfileEndpoint, ({ transaction, userId, body, nowMs }) => {
    const { changedAt, ...input } = body;
    const changedAtMs = changedAt === undefined ? nowMs : Date.parse(changedAt);
    return saveProfile(transaction, { userId, input, changedAtMs, nowMs });
  });
}
