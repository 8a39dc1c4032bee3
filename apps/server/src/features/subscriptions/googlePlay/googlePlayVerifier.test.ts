import { generateKeyPairSync } from 'node:crypto';
import {
  googlePlayNotificationEndpoint,
  submitPurchaseEndpoint,
} from '@coached/api/endpoints/subscription';
import { describe, expect, test } from 'vitest';
import { retryFailedJobs } from '../../../../test/faults/retryFailedJobs.ts';
import { setUpLoopbackGooglePlay } from '../../../../test/loopbackGooglePlay.ts';
import { fetchEntitlement } from '../../../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { createLogger } from '../../../logger.ts';

const googlePlay = await setUpLoopbackGooglePlay();
const server = await setUpTestServer({
  storeVerifiers: { google_play: googlePlay.verifier },
  logger: createLogger('silent'),
});

function submitToken(user, purchaseToken) {
  return user.call(submitPurchaseEndpoint, { body: { store: 'google_play', purchaseToken } });
}

/** Returns the status of the response. */
async function publishMessage(message, idToken?) {
  const json = JSON.stringify({ packageName: googlePlay.packageName, ...message });
  const response = await server.http.inject({
    method: 'POST',
    url: googlePlayNotificationEndpoint.path,
    headers: { authorization: `Bearer ${idToken ?? (await googlePlay.signIdToken())}` },
    body: { message: { data: Buffer.from(json).toString('base64') } },
  });
  return response.statusCode;
}

function sendNotification(purchaseToken, idToken?) {
  return publishMessage({ subscriptionNotification: { purchaseToken } }, idToken);
}

/** Returns a user who has bought in the store, but has not submitted the purchase. */
async function createBuyer(fields = {}) {
  const user = await server.createUser();
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: user.userId };
  return { user, ...googlePlay.addSubscription({ externalAccountIdentifiers, ...fields }) };
}

async function createSubscriber() {
  const buyer = await createBuyer();
  await submitToken(buyer.user, buyer.purchaseToken);
  return buyer;
}

describe('purchases', () => {
  test('grants a trial until its first payment', async () => {
    const { user, purchaseToken, lineItem } = await createBuyer();
    lineItem.offerPhase = { freeTrial: {} };

    expect(await submitToken(user, purchaseToken)).toMatchObject({
      active: true,
      store: 'google_play',
      plan: 'monthly',
      trial: true,
      renewsAt: '2027-02-13T12:00:00.000Z',
    });
  });

  test.each([
    ['an unknown token', 'forged'],
    ['a dot segment', '..'],
    ['an overlong token', 'x'.repeat(20_000)],
  ])('rejects %s', async (_description, purchaseToken) => {
    const user = await server.createUser();

    await expect(submitToken(user, purchaseToken)).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });

  test('does not resolve path segments in a token to another purchase', async () => {
    const { user, purchaseToken } = await createBuyer();

    await expect(submitToken(user, `alias/../${purchaseToken}`)).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });

  test.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'grants nothing and keeps the trial for a purchase in state %s',
    async (state) => {
      const { user, purchaseToken } = await createBuyer({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect(await submitToken(user, purchaseToken)).toMatchObject({
        active: false,
        isTrialEligible: true,
      });
    },
  );

  test('grants nothing for an expired purchase', async () => {
    const { user, purchaseToken } = await createBuyer({
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    });

    expect(await submitToken(user, purchaseToken)).toMatchObject({ active: false });
  });

  test('rejects a token that another user replays', async () => {
    const { purchaseToken } = await createSubscriber();

    await expect(submitToken(await server.createUser(), purchaseToken)).rejects.toMatchObject({
      code: 'purchase_in_use',
    });
  });

  test('refuses a purchase from a store that is not configured', async () => {
    const user = await server.createUser();
    const body = { store: 'app_store', purchaseToken: 'a.b.c' };

    await expect(user.call(submitPurchaseEndpoint, { body })).rejects.toMatchObject({
      code: 'store_not_configured',
    });
  });
});

describe('acknowledgement', () => {
  test('acknowledges a saved purchase', async () => {
    const { subscription } = await createSubscriber();

    await server.runQueuedJobs();

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('retries after a store failure', async () => {
    const { subscription } = await createSubscriber();
    googlePlay.state.isAvailable = false;
    await server.runQueuedJobs();
    googlePlay.state.isAvailable = true;

    await retryFailedJobs(server);

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('does not acknowledge a purchase that entitles nobody', async () => {
    const { purchaseToken, subscription } = googlePlay.addSubscription({});
    await sendNotification(purchaseToken);

    await server.runQueuedJobs();

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
  });
});

describe('notifications', () => {
  test.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('state %s sets active to %s', async (state, active) => {
    const { user, purchaseToken, subscription } = await createSubscriber();
    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    await sendNotification(purchaseToken);

    expect(await fetchEntitlement(user)).toMatchObject({ active });
  });

  test('ends a cancelled subscription at its expiry time', async () => {
    const { user, purchaseToken, subscription, lineItem } = await createSubscriber();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
    lineItem.autoRenewingPlan = {};
    await sendNotification(purchaseToken);

    server.clock.setTime('2027-02-13T12:00:01Z');

    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test('grants a pending purchase once it is paid', async () => {
    const { user, purchaseToken, subscription } = await createBuyer({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    await submitToken(user, purchaseToken);
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';

    await sendNotification(purchaseToken);

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });

  test('ends the entitlement when a refund revokes the purchase', async () => {
    const { user, purchaseToken, subscription } = await createSubscriber();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await publishMessage({ voidedPurchaseNotification: { purchaseToken } });

    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  const untrustedKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

  test.each([
    ['no token', () => ''],
    ['another signing key', () => googlePlay.signIdToken({}, untrustedKey)],
    ['another audience', () => googlePlay.signIdToken({ aud: 'other' })],
    ['another service account', () => googlePlay.signIdToken({ email: 'other@example.com' })],
    ['an unverified email', () => googlePlay.signIdToken({ email_verified: false })],
  ])('grants nothing for a notification with %s', async (_description, createIdToken) => {
    const { user, purchaseToken } = await createBuyer();

    expect(await sendNotification(purchaseToken, await createIdToken())).toBe(401);
    expect(await fetchEntitlement(user)).toMatchObject({ active: false });
  });

  test.each([
    ['a test notification', { testNotification: { version: '1.0' } }],
    ['an unknown token', { subscriptionNotification: { purchaseToken: 'unknown' } }],
    ['a malformed message', { subscriptionNotification: 7 }],
  ])('accepts %s, so that Pub/Sub does not deliver it again', async (_description, message) => {
    expect(await publishMessage(message)).toBe(200);
  });
});

describe('linked purchases', () => {
  const annualItem = { productId: 'coached_annual', expiryTime: '2027-01-30T12:00:00Z' };

  test('replaces the linked purchase, also when that one would last longer', async () => {
    const { user, purchaseToken } = await createSubscriber();
    const change = googlePlay.addSubscription({
      linkedPurchaseToken: purchaseToken,
      lineItems: [annualItem],
    });

    await sendNotification(change.purchaseToken);

    expect(await fetchEntitlement(user)).toMatchObject({
      plan: 'annual',
      expiresAt: '2027-01-30T12:00:00.000Z',
    });
  });

  test('grants nothing for a replayed token that has been replaced', async () => {
    const { purchaseToken: replacedToken } = googlePlay.addSubscription({});
    const { user, purchaseToken } = await createBuyer({ linkedPurchaseToken: replacedToken });
    await submitToken(user, purchaseToken);

    expect(await submitToken(await server.createUser(), replacedToken)).toMatchObject({
      active: false,
    });
  });

  test('keeps the linked purchase when the plan change is never paid', async () => {
    const { user, purchaseToken } = await createSubscriber();
    const change = googlePlay.addSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
      linkedPurchaseToken: purchaseToken,
      lineItems: [annualItem],
    });

    await sendNotification(change.purchaseToken);

    expect(await fetchEntitlement(user)).toMatchObject({ active: true, plan: 'monthly' });
  });

  test('grants a re-subscription made in the Play Store to the earlier buyer', async () => {
    const user = await server.createUser();
    const { purchaseToken } = googlePlay.addSubscription({
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId },
      },
    });

    await sendNotification(purchaseToken);

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });
});
