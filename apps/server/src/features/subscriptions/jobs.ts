import { DAY_MS, HOUR_MS } from '@coached/domain/duration';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.ts';
import { acknowledgePurchaseJob } from './googlePlay/acknowledgePurchaseJob.ts';
import { claimDuePurchases, postponeOrCancelRefresh } from './queries.ts';
import { syncPurchaseIfValid } from './syncPurchase.ts';

const REFRESH_BATCH_SIZE = 500;
const REFRESH_RETRY_DELAY_MS = HOUR_MS;
/** A wrong setting also makes a store reject purchases, so a rejection does not end a paid term. */
const REJECTION_RETRY_DELAY_MS = DAY_MS;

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
        const ownerId = await syncPurchaseIfValid(services, key);
        if (ownerId === null) {
          await postponeOrCancelRefresh(services.database, key, {
            now: toTimestamp(nowMs),
            refreshAt: toTimestamp(nowMs + REJECTION_RETRY_DELAY_MS),
          });
        }
      } catch (error) {
        services.logger.warn({ err: error, store: key.store }, 'purchase refresh failed');
      }
    }
  },
});

export const subscriptionJobs: Job[] = [acknowledgePurchaseJob, refreshPurchasesJob];
