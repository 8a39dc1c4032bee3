import { registerPushDeviceEndpoint } from '@coached/api/endpoints/push';
import { lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';
import { registerPushDevice } from './queries.ts';

export function addPushRoutes(router: Router): void {
  router.addRoute(registerPushDeviceEndpoint, async ({ transaction, userId, sessionId, body }) => {
    await lockMember(transaction, userId);
    const isRegistered = await registerPushDevice(transaction, sessionId, body);
    if (!isRegistered) {
      throw new ApiError('unauthorized', `session ${sessionId} has been revoked`);
    }
    return {};
  });
}
