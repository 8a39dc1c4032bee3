import { HOUR_MS } from '@coached/domain/duration';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineJob, type Job } from '../../../jobs/job.ts';
import { listActiveChallenges } from '../../challenges/queries.ts';
import { insertSnapshot } from './snapshotQueries.ts';

/** Records the totals for the studio's chart, which would otherwise have to read every log. */
export const snapshotChallengesJob = defineJob({
  name: 'snapshot_challenges',
  payloadSchema: z.object({}),
  schedule: '0 */6 * * *',
  maxAttempts: 3,
  async run({ database, clock }) {
    const takenAt = toTimestamp(Math.floor(clock.getNowMs() / HOUR_MS) * HOUR_MS);
    for (const { id, progressTotal } of await listActiveChallenges(database)) {
      if (progressTotal > 0) {
        await insertSnapshot(database, { challengeId: id, takenAt, progressTotal });
      }
    }
  },
});

export const studioChallengeJobs: Job[] = [snapshotChallengesJob];
