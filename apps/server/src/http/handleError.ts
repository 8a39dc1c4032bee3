import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@coached/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(ERROR_CODE_BY_STATUS[error.statusCode] ?? 'invalid_input', error.message);
  }
  switch (error.code) {
    case INSUFFICIENT_PRIVILEGE:
      return new ApiError('forbidden', 'row-level security rejected the write');
    case FOREIGN_KEY_VIOLATION:
      return new ApiError('not_found', 'the request refers to a row that does not exist');
    case UNIQUE_VIOLATION:
      return new ApiError('conflict', 'the request repeats a value that must be unique');
    default:
      return new ApiError('internal', 'internal server error');
  }
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  void reply.status(status).send({ code, message });
}
