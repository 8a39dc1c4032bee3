import { HOUR_MS } from '@coached/domain/duration';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.ts';
import { acknowledgePurchaseJob } from './googlePlay/acknowledgePurchaseJob.ts';
import { claimDuePurchases } from './queries.ts';
import { syncPurchase } from './syncPurchase.ts';

const REFRESH_BATCH_SIZE = 500;
const REFRESH_RETRY_DELAY_MS = HOUR_MS;

/** Applies the renewals, recoveries and refunds whose notification is late or lost. */
export const refreshPurchasesJob = defineJob({
  name: 'refresh_purchases',
  payloadSchema: z.object({}),
  schedule: '*/5 * * * *',
  maxAttempts: 1,
  async run(services) {
    const nowMs = services.clock.getNowMs();
    const keys = await claimDuePurchases(services.database, {
      dueAt: toTimestamp(nowMs),
      retryAt: toTimestamp(nowMs + REFRESH_RETRY_DELAY_MS),
      limit: REFRESH_BATCH_SIZE,
    });
    for (const key of keys) {
      try {
        await syncPurchase(services, key);
      } catch (error) {
        services.logger.warn({ err: error, store: key.store }, 'purchase refresh failed');
      }
    }
  },
});

export const subscriptionJobs: Job[] = [acknowledgePurchaseJob, refreshPurchasesJob];
