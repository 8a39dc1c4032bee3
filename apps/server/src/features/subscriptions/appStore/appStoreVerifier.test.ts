import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import {
  appStoreNotificationEndpoint,
  signTrialDenialEndpoint,
  submitPurchaseEndpoint,
} from '@coached/api/endpoints/subscription';
import { jwtVerify } from 'jose';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAppStoreSigner } from '../../../../test/appStoreSigner.ts';
import { setUpLoopbackAppStore } from '../../../../test/loopbackAppStore.ts';
import { fetchEntitlement } from '../../../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { createLogger } from '../../../logger.ts';
import { refreshPurchasesJob } from '../jobs.ts';

const appStore = await setUpLoopbackAppStore();
const untrustedSigner = await createAppStoreSigner();
const server = await setUpTestServer({
  storeVerifiers: { app_store: appStore.verifier },
  logger: createLogger('silent'),
});

function submitToken(user, purchaseToken) {
  return user.call(submitPurchaseEndpoint, { body: { store: 'app_store', purchaseToken } });
}

async function sendNotification(subscription, signer = appStore) {
  const signedPayload = await signer.signPayload(await appStore.buildNotification(subscription));
  return server.call(appStoreNotificationEndpoint, { body: { signedPayload } });
}

/** Returns a user who has paid in the store, but has not submitted the purchase. */
async function createBuyer(transactionFields = {}) {
  const user = await server.createUser();
  const subscription = appStore.addSubscription({
    appAccountToken: user.userId,
    ...transactionFields,
  });
  return {
    user,
    subscription,
    purchaseToken: await appStore.signPayload(subscription.transaction),
  };
}

async function createSubscriber() {
  const buyer = await createBuyer();
  await submitToken(buyer.user, buyer.purchaseToken);
  return buyer;
}

function refundSubscription(subscription) {
  subscription.status = Status.REVOKED;
  subscription.transaction.revocationDate = server.clock.getNowMs();
}

describe('purchases', () => {
  test.each(['Production', 'Sandbox'])('grants a %s purchase', async (environment) => {
    const { user, purchaseToken } = await createBuyer({ environment });

    expect(await submitToken(user, purchaseToken)).toMatchObject({
      active: true,
      store: 'app_store',
      plan: 'monthly',
      trial: false,
      renewsAt: '2027-02-13T12:00:00.000Z',
    });
  });

  test('records a trial that the store granted', async () => {
    const { user, purchaseToken } = await createBuyer({ offerDiscountType: 'FREE_TRIAL' });

    expect(await submitToken(user, purchaseToken)).toMatchObject({
      trial: true,
      isTrialEligible: false,
    });
  });

  test('rejects a transaction signed under another root certificate', async () => {
    const { user, subscription } = await createBuyer();
    const forgedToken = await untrustedSigner.signPayload(subscription.transaction);

    await expect(submitToken(user, forgedToken)).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });

  test('rejects a transaction whose payload was changed after signing', async () => {
    const { user, purchaseToken } = await createBuyer();
    const [header, payload] = purchaseToken.split('.');
    const [, , otherSignature] = (await appStore.signPayload({})).split('.');

    await expect(submitToken(user, `${header}.${payload}.${otherSignature}`)).rejects.toMatchObject(
      {
        code: 'invalid_purchase',
      },
    );
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'coins' }],
    ['the Xcode environment', { environment: 'Xcode' }],
  ])('rejects a transaction of %s', async (_description, transactionFields) => {
    const { user, purchaseToken } = await createBuyer(transactionFields);

    await expect(submitToken(user, purchaseToken)).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });

  test.each(['a.b.c', 'test:annual:3f0e6c1e-5a0b-4c55-9d0a-6f1f4f1f7a11'])(
    'rejects the token %s',
    async (purchaseToken) => {
      await expect(submitToken(await server.createUser(), purchaseToken)).rejects.toMatchObject({
        code: 'invalid_purchase',
      });
    },
  );

  test.each(['EXPIRED', 'REVOKED', 'BILLING_RETRY'])(
    'grants nothing for a valid token whose status is now %s',
    async (statusName) => {
      const { user, subscription, purchaseToken } = await createBuyer();
      subscription.status = Status[statusName];

      expect(await submitToken(user, purchaseToken)).toMatchObject({ active: false });
    },
  );

  test('reports a store failure as retryable', async () => {
    const { user, purchaseToken } = await createBuyer();
    appStore.state.isAvailable = false;

    await expect(submitToken(user, purchaseToken)).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('ownership', () => {
  test('grants nothing to another user who submits the token before its buyer', async () => {
    const { purchaseToken } = await createBuyer();
    const otherUser = await server.createUser();

    await expect(submitToken(otherUser, purchaseToken)).rejects.toMatchObject({
      code: 'purchase_in_use',
    });
    expect(await fetchEntitlement(otherUser)).toMatchObject({ active: false });
  });

  test('restores the purchase of a deleted account to exactly one new account', async () => {
    const { user, purchaseToken } = await createSubscriber();
    await user.call(deleteAccountEndpoint, {});
    const claimants = [await server.createUser(), await server.createUser()];

    await Promise.allSettled(claimants.map((claimant) => submitToken(claimant, purchaseToken)));

    const entitlements = await Promise.all(claimants.map(fetchEntitlement));
    expect(entitlements.filter(({ active }) => active)).toHaveLength(1);
  });

  test('moves the subscription when its Apple Account pays again for another user', async () => {
    const { user, subscription } = await createSubscriber();
    const newBuyer = await server.createUser();
    subscription.transaction.appAccountToken = newBuyer.userId.toUpperCase();

    await submitToken(newBuyer, await appStore.signPayload(subscription.transaction));

    expect(await fetchEntitlement(newBuyer)).toMatchObject({ active: true });
    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });
});

describe('notifications', () => {
  test.each(['Production', 'Sandbox'])(
    'grants a %s purchase that the phone never submitted',
    async (environment) => {
      const { user, subscription } = await createBuyer({ environment });

      await sendNotification(subscription);

      expect(await fetchEntitlement(user)).toMatchObject({ active: true });
    },
  );

  test('grants nothing for a notification signed under another root certificate', async () => {
    const { user, subscription } = await createBuyer();

    await expect(sendNotification(subscription, untrustedSigner)).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test('extends the entitlement after a renewal', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.transaction.expiresDate = Date.parse('2027-03-13T12:00:00Z');

    await sendNotification(subscription);

    expect(await fetchEntitlement(user)).toMatchObject({ renewsAt: '2027-03-13T12:00:00.000Z' });
  });

  test('keeps a cancelled subscription until the end of its period', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.renewal.autoRenewStatus = AutoRenewStatus.OFF;

    await sendNotification(subscription);

    expect(await fetchEntitlement(user)).toMatchObject({
      expiresAt: '2027-02-13T12:00:00.000Z',
      renewsAt: null,
    });
  });

  test('keeps the entitlement during a billing grace period', async () => {
    const { user, subscription } = await createSubscriber();
    server.clock.setTime('2027-02-20T12:00:00Z');
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.renewal.gracePeriodExpiresDate = Date.parse('2027-03-01T12:00:00Z');

    await sendNotification(subscription);

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });

  test('ends the entitlement at a refund', async () => {
    const { user, subscription } = await createSubscriber();
    refundSubscription(subscription);

    await sendNotification(subscription);

    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test('grants nothing for a purchase notification that is replayed after the refund', async () => {
    const { user, subscription } = await createBuyer();
    const subscriptionAtPurchase = structuredClone(subscription);
    refundSubscription(subscription);

    await sendNotification(subscriptionAtPurchase);

    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test('fails a notification while the store is unavailable, so that it is sent again', async () => {
    const { subscription } = await createBuyer();
    appStore.state.isAvailable = false;

    await expect(sendNotification(subscription)).rejects.toMatchObject({ status: 503 });
  });
});

describe('lost notifications', () => {
  function runRefreshJobAt(timestamp) {
    server.clock.setTime(timestamp);
    return refreshPurchasesJob.run(server.services, {});
  }

  beforeEach(() => server.runSql('delete from subscriptions'));

  test('finds a renewal when the period ends', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.transaction.expiresDate = Date.parse('2027-03-13T12:00:00Z');

    await runRefreshJobAt('2027-02-13T12:00:00Z');

    expect(await fetchEntitlement(user)).toMatchObject({ renewsAt: '2027-03-13T12:00:00.000Z' });
  });

  test('keeps a renewing member entitled while the store is unavailable', async () => {
    const { user } = await createSubscriber();
    appStore.state.isAvailable = false;

    await runRefreshJobAt('2027-02-14T11:00:00Z');

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });

  test('retries an hour after a failed refresh', async () => {
    const { user, subscription } = await createSubscriber();
    refundSubscription(subscription);
    appStore.state.isAvailable = false;
    await runRefreshJobAt('2027-01-14T12:00:00Z');
    appStore.state.isAvailable = true;

    await runRefreshJobAt('2027-01-14T13:00:00Z');

    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test('finds the recovery from a failed payment within a day', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.status = Status.BILLING_RETRY;
    await runRefreshJobAt('2027-02-13T12:00:00Z');
    subscription.status = Status.ACTIVE;
    subscription.transaction.expiresDate = Date.parse('2027-03-14T08:00:00Z');

    await runRefreshJobAt('2027-02-14T12:00:00Z');

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });
});

describe('trial eligibility', () => {
  const body = { plan: 'annual', appTransactionId: '7001' };

  test('signs a denial for a user who has subscribed before', async () => {
    const { user } = await createSubscriber();

    const { signature } = await user.call(signTrialDenialEndpoint, { body });

    expect((await jwtVerify(signature, appStore.apiPublicKey)).payload).toMatchObject({
      aud: 'introductory-offer-eligibility',
      productId: 'coached_annual',
      transactionId: '7001',
      allowIntroductoryOffer: false,
    });
  });

  test('signs nothing for an eligible user', async () => {
    const user = await server.createUser();

    expect(await user.call(signTrialDenialEndpoint, { body })).toEqual({ signature: null });
  });
});
