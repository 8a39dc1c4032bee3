import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, launchWithPick, pressButton, pressControl } from '../../../test/actions.ts';
import { buildPurchase, createFakeIapLibrary } from '../../../test/fakeIapLibrary.ts';
import { server } from '../../../test/server.ts';
import { createStoreSubscriptions } from '../../platform/native/storeSubscriptions.ts';

const DAY_SEC = 24 * 60 * 60;

async function createVisitorWithPick() {
  const { coachId } = await server.createCoach();
  await server.insertPick({ coachId, publishedAt: '2027-01-01T00:00:00Z' });
  return server.createVisitor({ coachId });
}

/** Presses Start on a phone that runs the production `Subscriptions`. */
async function openPaywall(visitor, storeState = {}) {
  const iap = createFakeIapLibrary(storeState);
  const phone = await launchAs(visitor, {
    createSubscriptions: (context) => createStoreSubscriptions(context, iap),
  });
  await pressButton('Start');
  await screen.findByText('Subscribe to start this workout');
  return { phone, iap };
}

test.each([
  ['Log without timer', 'Subscribe to log this workout'],
  ['Schedule', 'Subscribe to schedule workouts'],
  ['Challenge a friend', 'Subscribe to challenge a friend'],
])('"%s" in Workout Detail opens the Paywall for a visitor', async (label, expectedHeadline) => {
  await launchAs(await createVisitorWithPick());
  await pressButton(/Coach’s pick/);

  await pressButton(label);

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

describe('plans', () => {
  test('states the trial and the price of the selected plan', async () => {
    await openPaywall(await createVisitorWithPick());

    await pressControl('radio', /Monthly/);

    expect(screen.getByText(/^Free for 1 week, then €9.99 per month/)).toBeOnTheScreen();
  });

  test('shows no trial wording to a user who has had a trial', async () => {
    const visitor = await createVisitorWithPick();
    await server.insertRows('entitlements', {
      userId: visitor.userId,
      trial: true,
      expiresAt: '2026-12-01T00:00:00Z',
    });

    await openPaywall(visitor);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/free|trial/i)).toEqual([]);
  });

  test('offers a retry when the store returns no products', async () => {
    const { iap } = await openPaywall(await createVisitorWithPick(), { products: [] });
    await screen.findByText('Plans aren’t available');
    iap.state.products = createFakeIapLibrary().state.products;

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });
});

describe('the attempted action', () => {
  test('runs once, also when the store delivers the purchase twice', async () => {
    const { iap } = await openPaywall(await createVisitorWithPick());
    await pressButton('Start free trial');
    await screen.findByText('GET READY');

    iap.deliverPurchase(iap.state.nextPurchase);
    await waitFor(() => expect(iap.state.finishedPurchases).toHaveLength(2));

    // A second Start during a session shows this notice.
    expect(screen.queryByText('Finish your current workout first.')).not.toBeOnTheScreen();
  });

  test('does not run after Close, also when a purchase completes later', async () => {
    const { iap } = await openPaywall(await createVisitorWithPick());
    await screen.findByRole('button', { name: 'Start free trial' });

    await pressButton('Close');
    iap.deliverPurchase(buildPurchase());
    await waitFor(() => expect(iap.state.finishedPurchases).toHaveLength(1));

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByText('GET READY')).not.toBeOnTheScreen();
  });

  test('waits for the approval of a pending purchase', async () => {
    const nextPurchase = buildPurchase({ purchaseState: 'pending' });
    const { iap } = await openPaywall(await createVisitorWithPick(), { nextPurchase });
    await pressButton('Start free trial');
    await screen.findByText(/^Your purchase is waiting for approval/);

    iap.deliverPurchase({ ...nextPurchase, purchaseState: 'purchased' });

    expect(await screen.findByText('GET READY')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('proceeds with a purchase of the same store account', async () => {
    const { iap } = await openPaywall(await createVisitorWithPick());
    iap.state.ownedPurchases = [buildPurchase()];

    await pressButton('Restore');

    expect(await screen.findByText('GET READY')).toBeOnTheScreen();
  });

  test('says so when there is nothing to restore', async () => {
    await openPaywall(await createVisitorWithPick());

    await pressButton('Restore');

    expect(await screen.findByText(/^No active subscription was found/)).toBeOnTheScreen();
  });

  test('says so when the purchase entitles another account', async () => {
    const purchase = buildPurchase();
    const owner = await server.createUser();
    await owner.call(submitPurchaseEndpoint, {
      body: { store: 'app_store', purchaseToken: purchase.purchaseToken },
    });
    await openPaywall(await createVisitorWithPick(), { ownedPurchases: [purchase] });

    await pressButton('Restore');

    expect(
      await screen.findByText(/^This subscription belongs to another account/),
    ).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function pressStartAfterOfflineSeconds(secondCount) {
    const { phone } = await launchWithPick();
    await phone.setOnline(false);
    await phone.advanceSeconds(secondCount);
    await pressButton('Start');
    return phone;
  }

  test('the cached entitlement works for 24 hours', async () => {
    await pressStartAfterOfflineSeconds(DAY_SEC);

    expect(await screen.findByText('GET READY')).toBeOnTheScreen();
  });

  test('a gated action shows the retry prompt after 24 hours', async () => {
    await pressStartAfterOfflineSeconds(DAY_SEC + 1);

    expect(await screen.findByText('Can’t check your subscription')).toBeOnTheScreen();
  });

  test('a successful retry runs the attempted action', async () => {
    const phone = await pressStartAfterOfflineSeconds(DAY_SEC + 1);
    await screen.findByText('Can’t check your subscription');
    // No connectivity event is sent, so only the button can cause the request.
    phone.state.isOnline = true;

    await pressButton('Try again');

    expect(await screen.findByText('GET READY')).toBeOnTheScreen();
  });
});
