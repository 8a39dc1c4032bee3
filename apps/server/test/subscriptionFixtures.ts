import { getEntitlementEndpoint } from '@coached/api/endpoints/subscription';

export function fetchEntitlement(user) {
  return user.call(getEntitlementEndpoint, {});
}
