import {
  deleteAccountEndpoint,
  exportAccountEndpoint,
  getAccountEndpoint,
} from '@coached/api/endpoints/account';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Router } from '../../http/router.ts';
import { deleteAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { getUserEmail } from './queries.ts';

export function addAccountRoutes(router: Router): void {
  router.addRoute(getAccountEndpoint, async ({ transaction, userId }) => ({
    email: await getUserEmail(transaction, userId),
  }));

  router.addRoute(exportAccountEndpoint, async ({ transaction, nowMs, ...caller }) => ({
    exportedAt: toTimestamp(nowMs),
    data: await exportAccount(transaction, caller),
  }));

  router.addPrivilegedRoute(deleteAccountEndpoint, async ({ database, userId, coachId, nowMs }) => {
    await deleteAccount(database, { userId, coachId }, nowMs);
    return {};
  });
}
