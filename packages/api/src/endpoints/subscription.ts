import { entitlementSchema, storeSchema } from '@coached/domain/entitlement';
import { createTextSchema } from '@coached/domain/text';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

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
