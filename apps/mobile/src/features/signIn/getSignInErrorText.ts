import { hasErrorCode, isTransientError } from '@coached/api/errors';
import { getErrorText } from '@coached/api/getErrorText';

export function getSignInErrorText(error: Error | null): string | undefined {
  if (error === null) {
    return undefined;
  }
  return isTransientError(error) && !hasErrorCode(error, 'rate_limited')
    ? "Can't sign in, try again"
    : getErrorText(error);
}
