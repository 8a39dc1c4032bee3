import { randomUUID } from 'node:crypto';
import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { DAY_MS } from '@coached/domain/duration';
import { expect, test } from 'vitest';
import { fetchEntitlement } from '../../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

function submitPurchase(user, purchaseToken = `test:monthly:${randomUUID()}`) {
  return user.call(submitPurchaseEndpoint, { body: { store: 'google_play', purchaseToken } });
}

test('makes a new user eligible for the trial', async () => {
  const user = await server.createUser();

  expect(await fetchEntitlement(user)).toMatchObject({
    active: false,
    isTrialEligible: true,
  });
});

test('activates the entitlement after a verified purchase', async () => {
  const user = await server.createUser();

  expect(await submitPurchase(user)).toMatchObject({ active: true, plan: 'monthly', trial: true });
});

test('offers no second trial after the first one expires', async () => {
  const user = await server.createUser();
  await submitPurchase(user);

  server.clock.advanceTime(8 * DAY_MS);

  expect(await fetchEntitlement(user)).toMatchObject({
    active: false,
    isTrialEligible: false,
  });
});

test('rejects a token that the store does not confirm', async () => {
  const user = await server.createUser();

  await expect(submitPurchase(user, 'forged')).rejects.toMatchObject({ code: 'invalid_purchase' });
});

test('lets one purchase entitle only one account', async () => {
  const purchaseToken = `test:annual:${randomUUID()}`;
  await submitPurchase(await server.createUser(), purchaseToken);

  await expect(submitPurchase(await server.createUser(), purchaseToken)).rejects.toMatchObject({
    code: 'purchase_in_use',
  });
});

test('gives a coach a complimentary entitlement', async () => {
  const coach = await server.createCoach();

  expect(await fetchEntitlement(coach)).toMatchObject({
    active: true,
    expiresAt: null,
  });
});
