import { z } from 'zod';
import { defineJob } from '../../../jobs/job.ts';
import { getStoreVerifier } from '../storeVerifier.ts';

/** Google Play refunds a purchase that stays unacknowledged for 3 days. The attempts span longer. */
export const acknowledgePurchaseJob = defineJob({
  name: 'acknowledge_purchase',
  payloadSchema: z.object({ purchaseId: z.string() }),
  maxAttempts: 25,
  run: ({ storeVerifiers }, { purchaseId }) =>
    getStoreVerifier(storeVerifiers, 'google_play').acknowledgePurchase(purchaseId),
});
