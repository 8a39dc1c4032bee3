import { pushMessageSchema, type PushMessage } from '@coached/domain/notification';
import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { deletePushDevices, listRecipientTokens, type ServiceTokens } from './queries.ts';

async function sendThroughService(
  { database, logger, pushSenders }: Services,
  { service, tokens }: ServiceTokens,
  message: PushMessage,
): Promise<void> {
  const failures = (await pushSenders[service]?.sendMessage(tokens, message)) ?? [];
  if (failures.length === 0) {
    return;
  }
  const reasons = [...new Set(failures.map(({ reason }) => reason))];
  logger.warn({ service, failureCount: failures.length, reasons }, 'push messages dropped');
  const unregisteredTokens = failures
    .filter(({ isUnregistered }) => isUnregistered)
    .map(({ token }) => token);
  await deletePushDevices(database, unregisteredTokens);
}

export const sendPushJob = defineJob({
  name: 'send_push',
  payloadSchema: z.object({ userIds: z.array(z.string()).min(1), message: pushMessageSchema }),
  // A second attempt would repeat the message on the devices that the first one reached.
  maxAttempts: 1,
  async run(services, { userIds, message }) {
    const tokenGroups = await listRecipientTokens(services.database, userIds, message.type);
    await Promise.all(tokenGroups.map((group) => sendThroughService(services, group, message)));
  },
});

export const pushJobs: Job[] = [sendPushJob];
