import { hasErrorCode } from '@coached/api/errors';
import { getErrorText } from '@coached/api/getErrorText';

/** Returns the error text for an endpoint whose only conflict is a full list. */
export function describeLimitError(error: Error, limitText: string): string {
  return hasErrorCode(error, 'conflict') ? limitText : getErrorText(error);
}
