import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineJob } from '../../jobs/job.ts';
import { deleteCodesBefore } from './codeQueries.ts';
import { deleteExpiredSessions } from './sessionQueries.ts';
import { CODE_RETENTION_MS } from './signInCodes.ts';

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete_expired_credentials',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  maxAttempts: 1,
  async run({ database, clock }) {
    const nowMs = clock.getNowMs();
    await deleteCodesBefore(database, toTimestamp(nowMs - CODE_RETENTION_MS));
    await deleteExpiredSessions(database, toTimestamp(nowMs));
  },
});
