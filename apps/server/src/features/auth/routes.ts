import {
  refreshTokensEndpoint,
  requestCodeEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@coached/api/endpoints/auth';
import { MINUTE_MS } from '@coached/domain/duration';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { createSession, refreshSession, revokeSession } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './signInCodes.ts';

/** Per IP address, route and process. It lets the 200 members of one gym try three times each. */
export const SIGN_IN_ROUTE_OPTIONS = { rateLimit: { max: 600, timeWindow: 10 * MINUTE_MS } };

export function addAuthRoutes(router: Router, services: Services): void {
  router.addPrivilegedRoute(
    requestCodeEndpoint,
    async ({ body, nowMs }) => {
      await sendSignInCode(services, body.email, nowMs);
      return {};
    },
    SIGN_IN_ROUTE_OPTIONS,
  );

  router.addPrivilegedRoute(
    signInEndpoint,
    async ({ body, nowMs }) => {
      await consumeSignInCode(services, body, nowMs);
      return createSession(services, body.email, nowMs);
    },
    SIGN_IN_ROUTE_OPTIONS,
  );

  router.addPrivilegedRoute(refreshTokensEndpoint, ({ body, nowMs }) =>
    refreshSession(services, body.refreshToken, nowMs),
  );

  router.addPrivilegedRoute(signOutEndpoint, async ({ database, body }) => {
    await revokeSession(database, body.refreshToken);
    return {};
  });
}
