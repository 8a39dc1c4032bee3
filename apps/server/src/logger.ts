import type { FastifyRequest } from 'fastify';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger as PinoLogger,
} from 'pino';

export type Logger = PinoLogger;

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]{1,64}@[\w-]+\.[\w.-]+/g;

function redactEmailAddresses(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(EMAIL_ADDRESS_PATTERN, '[email]') : value;
}

/** Omits the extra properties of database, SMTP and HTTP client errors, which hold user data. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: redactEmailAddresses(error.stack),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, and no client address. */
function serializeRequest(request: FastifyRequest): unknown {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = { err: serializeError, req: serializeRequest, msg: redactEmailAddresses };
  return pino({ level, serializers }, destination);
}
