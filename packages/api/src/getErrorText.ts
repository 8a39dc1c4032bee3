import { NetworkError, ResponseError, type ErrorCode } from './errors.ts';

const TEXT_BY_ERROR_CODE: Record<string, string> = {
  invalid_input: 'Some of the details aren’t valid. Check them and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or request a new one.',
  invalid_purchase: 'The store couldn’t confirm this purchase.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  subscription_required: 'This needs an active subscription.',
  forbidden: 'Not allowed',
  account_suspended: 'This account is suspended. Contact support.',
  not_friends: 'Not allowed. You can only challenge your friends.',
  member_removed: 'This coach removed you from their community, so you can’t join it again.',
  not_found: 'This is no longer available.',
  conflict: 'This has changed in the meantime and can no longer be done.',
  coach_message_limit_reached: 'This member has already had a message in the last 7 days.',
  coach_messages_muted: 'This member has turned off messages from their coach.',
  friend_limit_reached: 'Your friend list is full. Remove a friend or cancel a request first.',
  friend_challenge_limit_reached: 'You’ve sent this friend too many challenges this week.',
  log_deleted: 'This log was deleted.',
  purchase_in_use: 'This subscription belongs to another account. Sign in to that one to use it.',
  payload_too_large: 'That is too much to send at once.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'The service is unavailable right now. Try again shortly.',
  store_not_configured: 'Purchases from this store aren’t available yet.',
} satisfies Record<ErrorCode, string>;

/** Returns the text that the phone and the studio show for a failed request. */
export function getErrorText(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach the server. Check your connection and try again.';
  }
  const text = error instanceof ResponseError ? TEXT_BY_ERROR_CODE[error.code] : undefined;
  return text ?? 'Something went wrong. Try again.';
}
