import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import type { Router } from '../../http/router.ts';
import { deleteAccount } from './deleteAccount.ts';

export function addAccountRoutes(router: Router): void {
  router.addPrivilegedRoute(deleteAccountEndpoint, async ({ database, userId }) => {
    await deleteAccount(database, userId);
    return {};
  });
}
