import { getHealthEndpoint } from '@coached/api/endpoints/health';
import { sql } from 'kysely';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';

export function addHealthRoutes(router: Router): void {
  router.addPrivilegedRoute(getHealthEndpoint, async ({ database }) => {
    try {
      await sql`select 1`.execute(database);
    } catch (error) {
      throw new ApiError('unavailable', 'the database is unreachable', { cause: error });
    }
    return { status: 'ok' } as const;
  });
}
