import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { NetworkError } from '@coached/api/errors';
import {
  buildAppStoreProduct,
  buildGooglePlayProduct,
  buildPurchase,
  createFakeIapLibrary,
} from '../../../test/fakeIapLibrary.ts';
import { server } from '../../../test/server.ts';
import { createStoreSubscriptions } from './storeSubscriptions.ts';

function startSubscriptions(user, storeState = {}) {
  const iap = createFakeIapLibrary(storeState);
  const network = { isDroppingPurchases: false };
  const callEndpoint = (endpoint, input) =>
    network.isDroppingPurchases && endpoint === submitPurchaseEndpoint
      ? Promise.reject(new NetworkError('request dropped'))
      : user.call(endpoint, input);
  const subscriptions = createStoreSubscriptions(
    { userId: user.userId, apiClient: { call: callEndpoint }, onEntitlement() {} },
    iap,
  );
  subscriptions.observePurchases();
  return { subscriptions, network, store: iap.state };
}

test('finishes the transaction after the backend confirms it', async () => {
  const { subscriptions, store } = startSubscriptions(await server.createUser());

  expect(await subscriptions.purchase('annual')).toBe('purchased');
  expect(store.finishedPurchases).toEqual([store.nextPurchase]);
});

test('does not finish a transaction that the backend rejects', async () => {
  const nextPurchase = buildPurchase({ purchaseToken: 'forged' });
  const { subscriptions, store } = startSubscriptions(await server.createUser(), { nextPurchase });

  await expect(subscriptions.purchase('annual')).rejects.toMatchObject({
    code: 'invalid_purchase',
  });
  expect(store.finishedPurchases).toEqual([]);
});

test('does not finish a transaction that never reached the backend', async () => {
  const { subscriptions, store, network } = startSubscriptions(await server.createUser());
  network.isDroppingPurchases = true;

  expect(await subscriptions.purchase('annual')).toBe('unconfirmed');
  expect(store.finishedPurchases).toEqual([]);
});

test('submits an unconfirmed purchase at the next entitlement check', async () => {
  const ownedPurchases = [buildPurchase()];
  const { subscriptions } = startSubscriptions(await server.createUser(), { ownedPurchases });

  expect(await subscriptions.hasActiveSubscription()).toBe(true);
});

test('restores a valid purchase that follows an invalid one', async () => {
  const validPurchase = buildPurchase();
  const ownedPurchases = [buildPurchase({ purchaseToken: 'unknown' }), validPurchase];
  const { subscriptions, store } = startSubscriptions(await server.createUser(), {
    ownedPurchases,
  });

  await subscriptions.restore();

  expect(store.finishedPurchases).toEqual([validPurchase]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
])('reports the store error %s as %s', async (errorCode, expected) => {
  const storeState = { errorCode, ownedPurchases: [buildPurchase()] };
  const { subscriptions } = startSubscriptions(await server.createUser(), storeState);

  expect(await subscriptions.purchase('annual')).toBe(expected);
});

test('rejects after any other store error', async () => {
  const { subscriptions } = startSubscriptions(await server.createUser(), {
    errorCode: 'service-error',
  });

  await expect(subscriptions.purchase('annual')).rejects.toThrow('service-error');
});

test('offers no trial to a new user whose Apple Account has used it', async () => {
  const storeState = {
    products: [buildAppStoreProduct('coached_annual')],
    isEligibleForIntroOffer: false,
  };
  const { subscriptions } = startSubscriptions(await server.createUser(), storeState);

  expect(await subscriptions.fetchPlanOffers()).toMatchObject([
    { plan: 'annual', trialLength: null },
  ]);
});

test('sends the App Store the trial denial of an earlier subscriber', async () => {
  const member = await server.createMember();
  const { subscriptions, store } = startSubscriptions(member, {
    products: [buildAppStoreProduct('coached_annual')],
  });

  await subscriptions.purchase('annual');

  expect(store.requests[0].apple).toEqual({
    sku: 'coached_annual',
    appAccountToken: member.userId,
    compactJWS: 'test:trial-denial:annual',
  });
});

test('asks Google Play for the base plan for an earlier subscriber', async () => {
  const member = await server.createMember();
  const { subscriptions, store } = startSubscriptions(member, {
    products: [buildGooglePlayProduct('coached_annual')],
  });

  await subscriptions.purchase('annual');

  expect(store.requests[0].google).toEqual({
    skus: ['coached_annual'],
    obfuscatedAccountId: member.userId,
    subscriptionOffers: [{ sku: 'coached_annual', offerToken: 'base' }],
  });
});
