import { refreshTokensEndpoint, signOutEndpoint } from '@coached/api/endpoints/auth';
import { getEntitlementEndpoint } from '@coached/api/endpoints/subscription';
import { sendRequest } from '@coached/api/sendRequest';
import { DAY_MS, MINUTE_MS } from '@coached/domain/duration';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createAccessTokens } from './accessTokens.ts';

const server = await setUpTestServer();

function refreshTokens({ refreshToken }: { refreshToken: string }) {
  return server.call(refreshTokensEndpoint, { body: { refreshToken } });
}

function callWithToken(accessToken: string) {
  return sendRequest({ baseUrl: server.url, fetch }, getEntitlementEndpoint, {}, accessToken);
}

test('rejects an access token after 15 minutes', async () => {
  const user = await server.createUser();

  server.clock.advanceTime(15 * MINUTE_MS);

  await expect(callWithToken(user.accessToken)).rejects.toMatchObject({ status: 401 });
});

test('rejects an access token that another secret signed', async () => {
  const user = await server.createUser();
  const nowMs = server.clock.getNowMs();
  const claims = server.services.accessTokens.verifyToken(user.accessToken, nowMs);
  const otherSigner = createAccessTokens('another secret');

  await expect(callWithToken(otherSigner.signToken(claims, nowMs))).rejects.toMatchObject({
    status: 401,
  });
});

test('accepts a refresh token again when its response was lost', async () => {
  const user = await server.createUser();
  await refreshTokens(user);

  await expect(refreshTokens(user)).resolves.toMatchObject({ userId: user.userId });
});

test('rejects a refresh token once its successor has been used', async () => {
  const user = await server.createUser();
  await refreshTokens(await refreshTokens(user));

  await expect(refreshTokens(user)).rejects.toMatchObject({ status: 401 });
});

test('rejects a refresh token after 180 days without use', async () => {
  const user = await server.createUser();

  server.clock.advanceTime(180 * DAY_MS);

  await expect(refreshTokens(user)).rejects.toMatchObject({ status: 401 });
});

test('revokes every refresh token of the session on sign-out', async () => {
  const user = await server.createUser();
  const { refreshToken } = await refreshTokens(user);

  await server.call(signOutEndpoint, { body: { refreshToken } });

  await expect(refreshTokens(user)).rejects.toMatchObject({ status: 401 });
});

test('does not store the refresh token', async () => {
  const user = await server.createUser();

  const rows = await server.runSql('select * from refresh_tokens');

  expect(JSON.stringify(rows)).not.toContain(user.refreshToken);
});
