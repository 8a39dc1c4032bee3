import { entitlementSchema, planSchema, storeSchema } from '@coached/domain/entitlement';
import { createTextSchema } from '@coached/domain/text';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

export const getEntitlementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/subscription',
  summary: 'Get the entitlement and trial eligibility',
  access: 'signedIn',
  response: entitlementSchema,
});

export const submitPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/subscription/purchases',
  summary: 'Verify a new or restored purchase with its store',
  access: 'signedIn',
  body: z.object({ store: storeSchema, purchaseToken: createTextSchema(20_000).min(1) }),
  response: entitlementSchema,
});

export const signTrialDenialEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/subscription/app_store/trial_denials',
  summary: 'Get the signature that makes the App Store withhold its trial',
  access: 'signedIn',
  body: z.object({ plan: planSchema, appTransactionId: createTextSchema(100).min(1) }),
  /** `signature` is null for a user who is eligible for the trial. */
  response: z.object({ signature: z.string().nullable() }),
});

export const appStoreNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/subscription/app_store/notifications',
  summary: 'Receive an App Store Server Notification, which its signature authenticates',
  access: 'public',
  body: z.object({ signedPayload: z.string().max(100_000) }),
  response: emptyResponseSchema,
});

export const googlePlayNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/subscription/google_play/notifications',
  summary: 'Receive a Google Play notification, which the bearer token of Pub/Sub authenticates',
  access: 'public',
  body: z.object({ message: z.object({ data: z.string().max(20_000) }) }),
  response: emptyResponseSchema,
});
