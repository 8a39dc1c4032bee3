import { beforeEach, describe, expect, test, vi } from 'vitest';
import { fetchEntitlement } from '../../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { refreshPurchasesJob } from './jobs.ts';
import { syncPurchase } from './syncPurchase.ts';
import { toStoreError } from './toStoreError.ts';

const fetchPurchase = vi.fn();
const server = await setUpTestServer({ storeVerifiers: { app_store: { fetchPurchase } } });

/** Returns a user who has paid until February 13, and whose purchase the store then rejects. */
async function createRejectedSubscriber() {
  const user = await server.createUser();
  fetchPurchase.mockResolvedValue({
    buyerId: user.userId,
    plan: 'monthly',
    status: 'active',
    endsAtMs: Date.parse('2027-02-13T12:00:00Z'),
  });
  await syncPurchase(server.services, { store: 'app_store', purchaseId: '1' });
  fetchPurchase.mockReset().mockRejectedValue(toStoreError('app_store', 404));
  return user;
}

function runRefreshJobAt(timestamp: string) {
  server.clock.setTime(timestamp);
  return refreshPurchasesJob.run(server.services, {});
}

beforeEach(() => server.runSql('delete from subscriptions'));

describe('a stored purchase that the store rejects', () => {
  test('keeps its paid term', async () => {
    const user = await createRejectedSubscriber();

    await runRefreshJobAt('2027-01-20T12:00:00Z');

    expect(await fetchEntitlement(user)).toMatchObject({ active: true });
  });

  test.each([
    ['is not checked again within a day', '2027-01-20T12:00:00Z', '2027-01-21T11:00:00Z', 1],
    ['is checked again after a day', '2027-01-20T12:00:00Z', '2027-01-21T12:00:00Z', 2],
    ['is checked only once after its term', '2027-02-14T12:00:00Z', '2027-06-01T12:00:00Z', 1],
  ])('%s', async (_rule, firstRunAt, secondRunAt, expectedCheckCount) => {
    await createRejectedSubscriber();

    await runRefreshJobAt(firstRunAt);
    await runRefreshJobAt(secondRunAt);

    expect(fetchPurchase).toHaveBeenCalledTimes(expectedCheckCount);
  });
});
