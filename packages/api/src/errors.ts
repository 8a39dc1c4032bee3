import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  subscription_required: 402,
  forbidden: 403,
  account_suspended: 403,
  not_friends: 403,
  member_removed: 403,
  not_found: 404,
  conflict: 409,
  coach_message_limit_reached: 409,
  coach_messages_muted: 409,
  friend_limit_reached: 409,
  friend_challenge_limit_reached: 409,
  log_deleted: 409,
  purchase_in_use: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  store_not_configured: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `code` is any string, because a newer server may send codes that this client does not know. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

/** The server answered with an error response. */
export class ResponseError extends Error {
  override readonly name = 'ResponseError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, { code, message }: z.infer<typeof errorResponseSchema>) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No answer came from the server. The request may still have had its effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ResponseError && error.code === code;
}

/** Returns true when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ResponseError && (error.status === 429 || error.status >= 500))
  );
}
