import type { Endpoint, EndpointResponse, ParsedInput } from '@coached/api/endpoint';
import { errorResponseSchema } from '@coached/api/errors';
import { isEntitledAt } from '@coached/domain/entitlement';
import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Database } from '../database/database.ts';
import { runAsUser, type Caller } from '../database/runAsUser.ts';
import type { LiveEvent } from '../features/live/liveEvents.ts';
import type { Services } from '../services.ts';
import { ApiError } from './ApiError.ts';

type CallerByAccess = {
  public: unknown;
  signedIn: Caller;
  subscriber: Caller;
  coach: Caller & { coachId: string };
};

type Handler<T extends Endpoint, Resources> = (
  context: ParsedInput<T> & CallerByAccess[T['access']] & Resources & { nowMs: number },
) => Promise<EndpointResponse<T>>;

export type RouteResources = {
  /** Under row-level security as the caller. It commits when the handler returns. */
  transaction: Database;
  /** Publishes `event` after the transaction commits, and never when it rolls back. */
  publishEvent: (event: LiveEvent) => void;
};

type PrivilegedResources = { database: Database; request: FastifyRequest; reply: FastifyReply };

type RouteOptions = { rateLimit?: RateLimitOptions };

export type Router = {
  /** Every endpoint that has been added. */
  endpoints: Endpoint[];
  addRoute<T extends Endpoint>(endpoint: T, handler: Handler<T, RouteResources>): void;
  /** Adds a route whose handler bypasses row-level security. */
  addPrivilegedRoute<T extends Endpoint>(
    endpoint: T,
    handler: Handler<T, PrivilegedResources>,
    options?: RouteOptions,
  ): void;
};

function assertAccess(endpoint: Endpoint, caller: Caller, nowMs: number): void {
  if (endpoint.access === 'subscriber' && !isEntitledAt(caller.entitlementTerm, nowMs)) {
    throw new ApiError('subscription_required', `user ${caller.userId} has no active entitlement`);
  }
  if (endpoint.access === 'coach' && caller.coachId === null) {
    throw new ApiError('forbidden', `user ${caller.userId} is not a coach`);
  }
}

function buildRouteSchema({
  summary,
  access,
  params,
  query,
  body,
  response,
}: Endpoint): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: response, default: errorResponseSchema },
  };
}

/** Runs after the access check, so that a 401, 402 or 403 takes precedence over a 400. */
function callHandler<T extends Endpoint, Resources>(
  handler: Handler<T, Resources>,
  { params, query, body, validationError }: FastifyRequest,
  context: Resources & Partial<Caller> & { nowMs: number },
): Promise<EndpointResponse<T>> {
  if (validationError) {
    throw validationError;
  }
  // Fastify has parsed the parts with the schemas of `T`, and `assertAccess` has checked the caller.
  return handler({ params, query, body, ...context } as Parameters<typeof handler>[0]);
}

export function createRouter(
  server: FastifyInstance,
  { database, clock, accessTokens, liveEvents }: Services,
): Router {
  const endpoints: Endpoint[] = [];

  async function runAsCaller<Result>(
    endpoint: Endpoint,
    request: FastifyRequest,
    nowMs: number,
    callback: (transaction: Database, caller: Caller) => Result | Promise<Result>,
  ): Promise<Result> {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const claims = accessTokens.verifyToken(accessToken, nowMs);
    const { allowsSuspendedUser } = endpoint;
    return runAsUser(database, { ...claims, nowMs, allowsSuspendedUser }, (transaction, caller) => {
      assertAccess(endpoint, caller, nowMs);
      return callback(transaction, caller);
    });
  }

  function registerRoute(
    endpoint: Endpoint,
    config: RouteOptions,
    handler: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
  ): void {
    endpoints.push(endpoint);
    const schema = buildRouteSchema(endpoint);
    server.route({
      method: endpoint.method,
      url: endpoint.path,
      schema,
      config,
      attachValidation: true,
      handler,
    });
  }

  return {
    endpoints,

    addRoute(endpoint, handler) {
      registerRoute(endpoint, {}, async (request) => {
        const nowMs = clock.getNowMs();
        const events: LiveEvent[] = [];
        const publishEvent = (event: LiveEvent): void => {
          events.push(event);
        };
        const response = await runAsCaller(endpoint, request, nowMs, (transaction, caller) =>
          callHandler(handler, request, { ...caller, nowMs, transaction, publishEvent }),
        );
        for (const event of events) {
          liveEvents.publish(event);
        }
        return response;
      });
    },

    addPrivilegedRoute(endpoint, handler, options = {}) {
      registerRoute(endpoint, options, async (request, reply) => {
        const nowMs = clock.getNowMs();
        const caller =
          endpoint.access === 'public'
            ? {}
            : await runAsCaller(endpoint, request, nowMs, (_, user) => user);
        return callHandler(handler, request, { ...caller, nowMs, database, request, reply });
      });
    },
  };
}
