import { getErrorText } from '@coached/api/getErrorText';
import type { Plan } from '@coached/domain/entitlement';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { PurchaseOutcome, Subscriptions } from '../../platform/subscriptions.ts';
import { subscriptionsAtom } from './entitlementState.ts';

type PurchaseRequest = Plan | 'restore';

const MESSAGE_BY_OUTCOME: Record<PurchaseOutcome, string | null> = {
  purchased: null,
  cancelled: null,
  pending: 'Your purchase is waiting for approval. Everything unlocks once the store confirms it.',
  unconfirmed:
    'Your purchase went through, but we couldn’t confirm it yet. Tap Restore in a moment. You won’t be charged again.',
};

/** Resolves to what the member must be told, if anything. */
async function runPurchaseRequest(
  subscriptions: Subscriptions,
  request: PurchaseRequest,
): Promise<string | null> {
  if (request === 'restore') {
    await subscriptions.restore();
    return (await subscriptions.hasActiveSubscription())
      ? null
      : 'No active subscription was found for this store account.';
  }
  return MESSAGE_BY_OUTCOME[await subscriptions.purchase(request)];
}

type PurchaseActions = {
  sendRequest: (request: PurchaseRequest) => void;
  pendingRequest: PurchaseRequest | null;
  message: string | null;
};

export function usePurchaseActions(): PurchaseActions {
  const subscriptions = useAtomValue(subscriptionsAtom);
  const mutation = useMutation({
    mutationFn: (request: PurchaseRequest) => runPurchaseRequest(subscriptions, request),
  });
  return {
    sendRequest: mutation.mutate,
    pendingRequest: mutation.isPending ? mutation.variables : null,
    message: mutation.error ? getErrorText(mutation.error) : (mutation.data ?? null),
  };
}
