import { requestCodeEndpoint, signInEndpoint } from '@coached/api/endpoints/auth';
import { DAY_MS, MINUTE_MS } from '@coached/domain/duration';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createTestEmail } from '../../../test/testUsers.ts';
import { deleteExpiredCredentialsJob } from './jobs.ts';

const server = await setUpTestServer();

async function requestCode(email: string) {
  await server.call(requestCodeEndpoint, { body: { email } });
  return server.sentEmails.findLast(({ to }) => to === email).subject.slice(0, 6);
}

function signIn(email: string, code: string) {
  return server.call(signInEndpoint, { body: { email, code } });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function runConcurrently(count: number, action: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: count }, action));
}

test('signs in to the same account whatever the case and spacing of the input', async () => {
  const { userId } = await server.createUser('sam@example.com');
  const code = await requestCode('sam@example.com');

  const credentials = await signIn(' Sam@Example.COM ', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(credentials.userId).toBe(userId);
});

test('accepts a code once, also under concurrent requests', async () => {
  const email = createTestEmail();
  const code = await requestCode(email);

  const results = await runConcurrently(5, () => signIn(email, code));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('rejects a code after 10 minutes', async () => {
  const email = createTestEmail();
  const code = await requestCode(email);

  server.clock.advanceTime(10 * MINUTE_MS);

  await expect(signIn(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('rejects a code after a newer one was requested', async () => {
  const email = createTestEmail();
  const olderCode = await requestCode(email);

  await requestCode(email);

  await expect(signIn(email, olderCode)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('accepts a code after four wrong attempts', async () => {
  const email = createTestEmail();
  const code = await requestCode(email);
  await runConcurrently(4, () => signIn(email, getWrongCode(code)));

  await expect(signIn(email, code)).resolves.toHaveProperty('accessToken');
});

test('rejects a code after five concurrent wrong attempts', async () => {
  const email = createTestEmail();
  const code = await requestCode(email);
  await runConcurrently(5, () => signIn(email, getWrongCode(code)));

  await expect(signIn(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a sixth code for one address within 10 minutes', async () => {
  const email = createTestEmail();
  await runConcurrently(5, () => requestCode(email));

  await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
});

test('lets 200 members sign in from one IP address', async () => {
  async function signInTwentyMembers() {
    for (const email of Array.from({ length: 20 }, createTestEmail)) {
      await signIn(email, await requestCode(email));
    }
  }

  const results = await runConcurrently(10, signInTwentyMembers);

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('refuses request 601 from one IP address', async () => {
  const sendCodeRequest = () =>
    server.http.inject({
      method: 'POST',
      url: '/v1/auth/codes',
      remoteAddress: '127.0.0.2',
      body: {},
    });
  await runConcurrently(600, sendCodeRequest);

  expect((await sendCodeRequest()).json()).toMatchObject({ code: 'rate_limited' });
});

test('names the field of a malformed address', async () => {
  await expect(requestCode('sam')).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('email'),
  });
});

test('deletes codes that are older than a day', async () => {
  await requestCode(createTestEmail());
  server.clock.advanceTime(2 * DAY_MS);

  await deleteExpiredCredentialsJob.run(server.services, {});

  expect(await server.runSql('select * from sign_in_codes')).toEqual([]);
});
