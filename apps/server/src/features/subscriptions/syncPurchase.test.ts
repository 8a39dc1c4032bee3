import { expect, test } from 'vitest';
import { fetchEntitlement } from '../../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { syncPurchase } from './syncPurchase.ts';

const server = await setUpTestServer();

function syncWithResponse(response) {
  const storeVerifiers = { app_store: { fetchPurchase: () => response } };
  return syncPurchase(
    { ...server.services, storeVerifiers },
    { store: 'app_store', purchaseId: '1' },
  );
}

test('does not let a slow, older store response undo a refund', async () => {
  const user = await server.createUser();
  const purchase = { buyerId: user.userId, plan: 'annual', endsAtMs: Date.parse('2028-01-13') };
  const slowResponse = Promise.withResolvers();
  const slowSync = syncWithResponse(slowResponse.promise);
  server.clock.advanceTime(1000);
  await syncWithResponse({ ...purchase, status: 'ended' });

  slowResponse.resolve({ ...purchase, status: 'active' });
  await slowSync;

  expect(await fetchEntitlement(user)).toMatchObject({ plan: 'annual', active: false });
});
