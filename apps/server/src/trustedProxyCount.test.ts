import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../test/testServer.ts';
import { createTestEmail } from '../test/testUsers.ts';

const directServer = await setUpTestServer({ trustedProxyCount: 0 });
const proxiedServer = await setUpTestServer({ trustedProxyCount: 1 });

/** Requests a sign-in code, and returns how many requests the rate limit has counted for the client. */
async function countRequest(server, forwardedFor: string) {
  const { headers } = await server.http.inject({
    method: 'POST',
    url: requestCodeEndpoint.path,
    headers: { 'x-forwarded-for': forwardedFor },
    body: { email: createTestEmail() },
  });
  return headers['x-ratelimit-limit'] - headers['x-ratelimit-remaining'];
}

test('without a trusted proxy, X-Forwarded-For does not reset the rate limit', async () => {
  await countRequest(directServer, '203.0.113.1');

  expect(await countRequest(directServer, '203.0.113.2')).toBe(2);
});

test('behind a trusted proxy, each client has its own rate limit', async () => {
  await countRequest(proxiedServer, '203.0.113.1');

  expect(await countRequest(proxiedServer, '203.0.113.2')).toBe(1);
});

test('behind a trusted proxy, an entry that the client sent does not reset the rate limit', async () => {
  await countRequest(proxiedServer, '198.51.100.1, 203.0.113.3');

  expect(await countRequest(proxiedServer, '198.51.100.2, 203.0.113.3')).toBe(2);
});
