import { getHealthEndpoint } from '@coached/api/endpoints/health';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../test/testServer.ts';

const server = await setUpTestServer();

test('reports its health', async () => {
  expect(await server.call(getHealthEndpoint, {})).toEqual({ status: 'ok' });
});

test('describes every endpoint in the OpenAPI document', async () => {
  const { paths } = (await server.http.inject('/openapi.json')).json();

  const undocumentedEndpoints = server.endpoints.filter(
    ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );

  expect(undocumentedEndpoints).toEqual([]);
});

test('accepts the JSON content type on a request without a body', async () => {
  const { accessToken } = await server.createUser();

  const response = await server.http.inject({
    method: 'DELETE',
    url: '/v1/account',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
  });

  expect(response.statusCode).toBe(200);
});

test.each([
  ['an unknown path', '/v1/unknown', '{}', 'not_found'],
  ['a malformed path', '/v1/logs/%E0%A4%A', '{}', 'invalid_input'],
  ['a missing body', '/v1/auth/codes', '', 'invalid_input'],
  ['malformed JSON', '/v1/auth/codes', '{', 'invalid_input'],
  [
    'a body over 256 KB',
    '/v1/auth/codes',
    JSON.stringify('x'.repeat(300_000)),
    'payload_too_large',
  ],
  ['a missing token before invalid input', '/v1/logs', '{}', 'unauthorized'],
])('answers %s with its error code', async (_description, url, body, expectedCode) => {
  const response = await server.http.inject({
    method: 'POST',
    url,
    body,
    headers: { 'content-type': 'application/json' },
  });

  expect(response.json()).toEqual({ code: expectedCode, message: expect.any(String) });
});
