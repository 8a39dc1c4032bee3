import { signOutEndpoint } from '@coached/api/endpoints/auth';
import { expect, test } from 'vitest';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { deleteExpiredCredentialsJob } from '../auth/jobs.ts';

const server = await setUpTestServer();

async function listTokens({ userId }) {
  const rows = await server.runSql(
    'select token from push_devices where user_id = $1 order by token',
    [userId],
  );
  return rows.map(({ token }) => token);
}

function signOut({ refreshToken }) {
  return server.call(signOutEndpoint, { body: { refreshToken } });
}

test('keeps a token for each session of a user', async () => {
  const phoneSession = await server.createUser();
  const tabletSession = await server.createUser(phoneSession.email);

  await registerTestDevice(phoneSession, { token: 'phone' });
  await registerTestDevice(tabletSession, { token: 'tablet' });

  expect(await listTokens(phoneSession)).toEqual(['phone', 'tablet']);
});

test('a new token replaces the earlier token of the session', async () => {
  const user = await server.createUser();
  await registerTestDevice(user);

  const newToken = await registerTestDevice(user);

  expect(await listTokens(user)).toEqual([newToken]);
});

test('concurrent registrations of one session leave one token', async () => {
  const user = await server.createUser();

  await Promise.all(Array.from({ length: 5 }, () => registerTestDevice(user)));

  expect(await listTokens(user)).toHaveLength(1);
});

test('a token moves to the user who registered it last', async () => {
  const firstUser = await server.createUser();
  const secondUser = await server.createUser();
  const token = await registerTestDevice(firstUser);

  await registerTestDevice(secondUser, { token });

  expect(await listTokens(firstUser)).toEqual([]);
  expect(await listTokens(secondUser)).toEqual([token]);
});

test('signing out unregisters only the device of that session', async () => {
  const phoneSession = await server.createUser();
  const tabletSession = await server.createUser(phoneSession.email);
  await registerTestDevice(phoneSession);
  const tabletToken = await registerTestDevice(tabletSession);

  await signOut(phoneSession);

  expect(await listTokens(tabletSession)).toEqual([tabletToken]);
});

test('the access token of a revoked session cannot register the device of another user', async () => {
  const formerUser = await server.createUser();
  const currentUser = await server.createUser();
  await signOut(formerUser);
  const token = await registerTestDevice(currentUser);

  await expect(registerTestDevice(formerUser, { token })).rejects.toMatchObject({ status: 401 });

  expect(await listTokens(currentUser)).toEqual([token]);
});

test('the expiry of a session unregisters its device', async () => {
  const user = await server.createUser();
  await registerTestDevice(user);

  server.clock.setTime('2028-01-01T00:00:00Z');
  await deleteExpiredCredentialsJob.run(server.services, {});

  expect(await listTokens(user)).toEqual([]);
});

test.each([
  ['an empty token', ''],
  ['a token with a slash', 'abc/def'],
  ['a token of 1,025 characters', 'a'.repeat(1025)],
])('rejects %s', async (_description, token) => {
  const user = await server.createUser();

  await expect(registerTestDevice(user, { token })).rejects.toMatchObject({ status: 400 });
});
