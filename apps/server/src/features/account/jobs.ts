import { z } from 'zod';
import { defineJob, enqueueJob, type Job } from '../../jobs/job.ts';
import { detachLogBatch, detachMemberBatch, isLargeCommunity } from './communityQueries.ts';
import { deleteUserRows } from './deleteUserRows.ts';

const payloadSchema = z.object({ userId: z.uuid(), coachId: z.uuid() });

/** Detaches one batch and queues itself again, until one short transaction can delete the rest. */
export const deleteCoachJob: Job<z.infer<typeof payloadSchema>> = defineJob({
  name: 'delete_coach',
  payloadSchema,
  maxAttempts: 25,
  async run({ database }, { userId, coachId }) {
    if (await isLargeCommunity(database, coachId)) {
      await detachMemberBatch(database, coachId);
      await detachLogBatch(database, coachId);
      await enqueueJob(database, deleteCoachJob, { userId, coachId });
    } else {
      await database.transaction().execute((transaction) => deleteUserRows(transaction, userId));
    }
  },
});
