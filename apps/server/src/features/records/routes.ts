import { listRecordsEndpoint } from '@coached/api/endpoints/records';
import { indexBestResults } from '@coached/domain/progress/results';
import type { Router } from '../../http/router.ts';
import { listRecords } from './queries.ts';

export function addRecordRoutes(router: Router): void {
  router.addRoute(listRecordsEndpoint, async ({ transaction, userId }) => {
    const records = await listRecords(transaction, userId);
    return { items: [...indexBestResults(records).values()] };
  });
}
