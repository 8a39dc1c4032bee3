import type { PushMessage } from '@coached/domain/notification';
import type { Database } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { splitIntoBatches } from '../../splitIntoBatches.ts';
import { sendPushJob } from './jobs.ts';

/** Keeps each job short, and spreads a large community over all server processes. */
const USER_COUNT_PER_JOB = 1000;

/** APNs and FCM reject a payload over 4,096 bytes, and JSON needs up to 6 for a code point. */
const MAX_BODY_CODE_POINT_COUNT = 500;

function truncateBody(message: PushMessage): PushMessage {
  const codePoints = Array.from(message.body ?? '');
  if (codePoints.length <= MAX_BODY_CODE_POINT_COUNT) {
    return message;
  }
  return { ...message, body: `${codePoints.slice(0, MAX_BODY_CODE_POINT_COUNT - 1).join('')}…` };
}

/** Sends `message` to the devices of `userIds` after `transaction` commits. */
export async function enqueuePush(
  transaction: Database,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  for (const batch of splitIntoBatches(userIds, USER_COUNT_PER_JOB)) {
    await enqueueJob(transaction, sendPushJob, { userIds: batch, message: truncateBody(message) });
  }
}
