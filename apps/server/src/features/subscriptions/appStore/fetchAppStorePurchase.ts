import {
  APIException,
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { ApiError } from '../../../http/ApiError.ts';
import { getProductPlan } from '../getProductPlan.ts';
import type { VerifiedPurchase } from '../storeVerifier.ts';
import { toStoreError } from '../toStoreError.ts';
import type { AppStoreClients } from './appStoreClients.ts';

const STATUS_BY_APP_STORE_STATUS: Record<Status, VerifiedPurchase['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.BILLING_RETRY]: 'suspended',
  [Status.EXPIRED]: 'ended',
  [Status.REVOKED]: 'ended',
};

// The library declares every field as optional. A subscription always has these.
const statusItemSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const transactionSchema = z.object({ productId: z.string(), expiresDate: z.number() });

/** Returns the status of every subscription of the customer who made the transaction. */
async function fetchStatusItems(
  { api }: AppStoreClients,
  transactionId: string,
): Promise<LastTransactionsItem[]> {
  try {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(transactionId);
    return groups.flatMap((group) => group.lastTransactions ?? []);
  } catch (error) {
    throw toStoreError('app_store', error instanceof APIException ? error.httpStatusCode : null);
  }
}

export async function fetchAppStorePurchase(
  clients: AppStoreClients,
  originalTransactionId: string,
): Promise<VerifiedPurchase> {
  const items = await fetchStatusItems(clients, originalTransactionId);
  const statusItem = items.find((item) => item.originalTransactionId === originalTransactionId);
  if (!statusItem) {
    throw new ApiError('invalid_purchase', 'the transaction does not belong to a subscription');
  }
  const { status, signedTransactionInfo, signedRenewalInfo } = statusItemSchema.parse(statusItem);
  const transaction = await clients.verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await clients.verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const { productId, expiresDate } = transactionSchema.parse(transaction);
  const graceEndsAtMs =
    status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;

  return {
    status: STATUS_BY_APP_STORE_STATUS[status],
    endsAtMs: transaction.revocationDate ?? graceEndsAtMs ?? expiresDate,
    isAutoRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON,
    plan: getProductPlan(productId),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    buyerId: transaction.appAccountToken ?? null,
    replacedPurchaseId: null,
    needsAcknowledgement: false,
  };
}
