import type { Credentials } from '@coached/api/endpoints/auth';
import {
  refreshStudioSessionEndpoint,
  signInToStudioEndpoint,
  signOutOfStudioEndpoint,
} from '@coached/api/endpoints/studioSession';
import { DAY_MS, SECOND_MS } from '@coached/domain/duration';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Router } from '../../../http/router.ts';
import type { Services } from '../../../services.ts';
import { SIGN_IN_ROUTE_OPTIONS } from '../../auth/routes.ts';
import { createSession, refreshSession, revokeSession } from '../../auth/sessions.ts';
import { consumeSignInCode } from '../../auth/signInCodes.ts';

const COOKIE_NAME = 'studio_refresh_token';

const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: signInToStudioEndpoint.path,
  httpOnly: true,
  sameSite: 'strict',
  maxAge: (30 * DAY_MS) / SECOND_MS,
};

function getRefreshToken(request: FastifyRequest): string {
  return request.cookies[COOKIE_NAME] ?? '';
}

/** The Origin header covers a TLS proxy whose forwarding headers the server does not trust. */
function isHttpsRequest({ protocol, headers }: FastifyRequest): boolean {
  return protocol === 'https' || (headers.origin?.startsWith('https:') ?? false);
}

/** Sets the cookie, and returns the part of `credentials` that page scripts may read. */
function storeRefreshToken(reply: FastifyReply, credentials: Credentials): { accessToken: string } {
  reply.setCookie(COOKIE_NAME, credentials.refreshToken, {
    ...COOKIE_OPTIONS,
    secure: isHttpsRequest(reply.request),
  });
  return { accessToken: credentials.accessToken };
}

export function addStudioSessionRoutes(router: Router, services: Services): void {
  router.addPrivilegedRoute(
    signInToStudioEndpoint,
    async ({ body, reply, nowMs }) => {
      await consumeSignInCode(services, body, nowMs);
      return storeRefreshToken(reply, await createSession(services, body.email, nowMs));
    },
    SIGN_IN_ROUTE_OPTIONS,
  );

  router.addPrivilegedRoute(refreshStudioSessionEndpoint, async ({ request, reply, nowMs }) =>
    storeRefreshToken(reply, await refreshSession(services, getRefreshToken(request), nowMs)),
  );

  router.addPrivilegedRoute(signOutOfStudioEndpoint, async ({ database, request, reply }) => {
    await revokeSession(database, getRefreshToken(request));
    reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
    return {};
  });
}
