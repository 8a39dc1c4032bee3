import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { createTestEmail } from '../../../../test/testUsers.ts';

const server = await setUpTestServer();

async function signIn(headers = {}) {
  const email = createTestEmail();
  await server.call(requestCodeEndpoint, { body: { email } });
  const [code] = server.sentEmails.at(-1).subject.match(/\d{6}/);
  return server.http.inject({
    method: 'POST',
    url: '/v1/studio/session',
    headers,
    body: { email, code },
  });
}

function sendWithCookie(method, url: string, { name, value }) {
  return server.http.inject({ method, url, cookies: { [name]: value } });
}

test('the refresh token is only in an HttpOnly, same-site cookie', async () => {
  const response = await signIn();

  expect(response.json()).toEqual({ accessToken: expect.any(String) });
  expect(response.cookies).toMatchObject([
    { httpOnly: true, sameSite: 'Strict', path: '/v1/studio/session' },
  ]);
});

test.each([
  ['https://studio.example', true],
  ['http://studio.example', undefined],
])('on %s the Secure attribute of the cookie is %s', async (origin, expected) => {
  expect((await signIn({ origin })).cookies[0].secure).toBe(expected);
});

test('sign-in has the rate limit of the phone’s sign-in', async () => {
  expect((await signIn()).headers['x-ratelimit-limit']).toBe('600');
});

test('a wrong code sets no cookie', async () => {
  const body = { email: createTestEmail(), code: '123456' };

  const response = await server.http.inject({ method: 'POST', url: '/v1/studio/session', body });

  expect(response.json().code).toBe('invalid_code');
  expect(response.cookies).toEqual([]);
});

test('a refresh rotates the cookie', async () => {
  const [cookie] = (await signIn()).cookies;

  const response = await sendWithCookie('POST', '/v1/studio/session/refresh', cookie);

  expect(response.cookies[0].value).not.toBe(cookie.value);
});

test('signing out revokes the refresh token', async () => {
  const [cookie] = (await signIn()).cookies;

  await sendWithCookie('DELETE', '/v1/studio/session', cookie);

  expect((await sendWithCookie('POST', '/v1/studio/session/refresh', cookie)).statusCode).toBe(401);
});
