import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import type { Router } from '../../http/router.ts';
import { listMovements } from './queries.ts';

export function addMovementRoutes(router: Router): void {
  router.addRoute(listMovementsEndpoint, async ({ transaction }) => ({
    items: await listMovements(transaction),
  }));
}
