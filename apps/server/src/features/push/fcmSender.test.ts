import { generateKeyPairSync } from 'node:crypto';
import { fastify } from 'fastify';
import { JWT } from 'google-auth-library';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmSender } from './fcmSender.ts';

const MESSAGE = { type: 'friend_challenge', id: 'id-1', title: 'New challenge', body: 'From Sam' };

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a loopback server that gives every send the same response, and a sender that uses it. */
async function startFcmServer(status = 200, responseBody = {}) {
  const requests = [];
  const http = fastify().post('/v1/projects/project-1/messages::send', (request, reply) => {
    requests.push({ headers: request.headers, body: request.body });
    return reply.code(status).send(responseBody);
  });
  const baseUrl = await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => http.close());
  const authClient = new JWT({
    email: 'sender@example.com',
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    scopes: ['messaging'],
  });
  // The client then signs its own bearer token instead of requesting one from Google.
  authClient.useJWTAccessWithScope = true;
  const sender = createFcmSender({ baseUrl, projectId: 'project-1', authClient });
  return { http, requests, sender };
}

test('sends a data-only message that names the notification channel', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.sendMessage(['token-1'], MESSAGE);

  expect(requests[0].body).toEqual({
    message: {
      token: 'token-1',
      android: { priority: 'HIGH' },
      data: { ...MESSAGE, android_channel_id: 'community' },
    },
  });
});

test('authenticates as the service account', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.sendMessage(['token-1'], MESSAGE);

  const bearerToken = requests[0].headers.authorization.replace('Bearer ', '');
  expect((await jwtVerify(bearerToken, publicKey)).payload.iss).toBe('sender@example.com');
});

test('sends once to each of more tokens than fit in one batch', async () => {
  const { sender, requests } = await startFcmServer();
  const tokens = Array.from({ length: 51 }, (_, index) => `token-${index}`);

  const failures = await sender.sendMessage(tokens, MESSAGE);

  expect(failures).toEqual([]);
  expect(requests.map(({ body }) => body.message.token).toSorted()).toEqual(tokens.toSorted());
});

test.each([
  { status: 404, errorCode: 'UNREGISTERED', fields: [], isUnregistered: true },
  { status: 400, errorCode: 'INVALID_ARGUMENT', fields: ['message.token'], isUnregistered: true },
  { status: 400, errorCode: 'INVALID_ARGUMENT', fields: ['message.data'], isUnregistered: false },
  { status: 403, errorCode: 'SENDER_ID_MISMATCH', fields: [], isUnregistered: false },
])(
  '$errorCode with the invalid fields $fields sets isUnregistered to $isUnregistered',
  async ({ status, errorCode, fields, isUnregistered }) => {
    const details = [{ errorCode }, { fieldViolations: fields.map((field) => ({ field })) }];
    const { sender } = await startFcmServer(status, { error: { details } });

    expect(await sender.sendMessage(['token-1'], MESSAGE)).toEqual([
      { token: 'token-1', reason: errorCode, isUnregistered },
    ]);
  },
);

test('keeps the token after a 404 without an error code', async () => {
  const { sender } = await startFcmServer(404, { error: { status: 'NOT_FOUND' } });

  expect(await sender.sendMessage(['token-1'], MESSAGE)).toEqual([
    { token: 'token-1', reason: 'HTTP 404', isUnregistered: false },
  ]);
});

test('returns a failure when the service is unreachable', async () => {
  const { sender, http } = await startFcmServer();
  await http.close();

  expect(await sender.sendMessage(['token-1'], MESSAGE)).toEqual([
    { token: 'token-1', reason: expect.not.stringContaining('token-1'), isUnregistered: false },
  ]);
});
