import type { Store } from '@coached/domain/entitlement';
import { ApiError } from '../../http/ApiError.ts';

const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/**
 * Returns the error for a failed request to `store`. `httpStatus` is null when no response came.
 * The library's error is not kept as the cause, because its message can contain the purchase token.
 */
export function toStoreError(store: Store, httpStatus: number | null): ApiError {
  if (httpStatus === null) {
    return new ApiError('unavailable', `store ${store} sent no valid response`);
  }
  const code = UNKNOWN_PURCHASE_STATUSES.includes(httpStatus) ? 'invalid_purchase' : 'unavailable';
  return new ApiError(code, `store ${store} responded with status ${httpStatus}`);
}
