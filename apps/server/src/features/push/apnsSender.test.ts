// @peculiar/x509 needs this polyfill.
import 'reflect-metadata';
import { generateKeyPairSync, KeyObject, subtle } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from './apnsSender.ts';

const MESSAGE = { type: 'friend_challenge', id: 'id-1', title: 'New challenge', body: 'From Sam' };

const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function createTlsCredentials() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Loopback APNs',
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  return {
    cert: certificate.toString('pem'),
    key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
  };
}

/** Starts a loopback server that gives every send the same response, and a sender that uses it. */
async function startApnsServer(status = 200, responseBody = undefined) {
  const requests = [];
  const https = await createTlsCredentials();
  const http = fastify({ http2: true, https });
  http.post('/3/device/:token', async ({ params, headers, raw }, reply) => {
    // The client sends no content type, so Fastify leaves the body unparsed.
    requests.push({ token: params.token, headers, body: await json(raw) });
    return reply.code(status).send(responseBody);
  });
  const { host, port } = new URL(await http.listen({ host: '127.0.0.1', port: 0 }));
  const key = signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const sender = createApnsSender('com.example.app', {
    token: { key, keyId: 'KEY1', teamId: 'TEAM1' },
    address: host,
    port: Number(port),
    ca: [https.cert],
  });
  onTestFinished(async () => {
    await sender.close();
    await http.close();
  });
  return { http, requests, sender };
}

test('sends an alert with the type, id and title beside it', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendMessage(['token-1'], MESSAGE);

  expect(requests[0].body).toEqual({
    type: 'friend_challenge',
    id: 'id-1',
    title: 'New challenge',
    aps: { alert: { title: 'New challenge', body: 'From Sam' }, sound: 'default' },
  });
});

test('names the bundle id and the push type in the headers', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendMessage(['token-1'], MESSAGE);

  expect(requests[0].headers).toMatchObject({
    'apns-topic': 'com.example.app',
    'apns-push-type': 'alert',
  });
});

test('authenticates with a token signed by the key of the team', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendMessage(['token-1'], MESSAGE);

  const bearerToken = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(bearerToken, signingKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1' },
    payload: { iss: 'TEAM1' },
  });
});

test('sends once to each token', async () => {
  const { sender, requests } = await startApnsServer();

  const failures = await sender.sendMessage(['token-1', 'token-2'], MESSAGE);

  expect(failures).toEqual([]);
  expect(requests.map(({ token }) => token).toSorted()).toEqual(['token-1', 'token-2']);
});

test.each([
  { status: 410, reason: 'Unregistered', isUnregistered: true },
  { status: 400, reason: 'BadDeviceToken', isUnregistered: false },
  { status: 503, reason: 'ServiceUnavailable', isUnregistered: false },
])('$reason sets isUnregistered to $isUnregistered', async ({ status, reason, isUnregistered }) => {
  const { sender } = await startApnsServer(status, { reason });

  expect(await sender.sendMessage(['token-1'], MESSAGE)).toEqual([
    { token: 'token-1', reason, isUnregistered },
  ]);
});

test('returns a failure when the service is unreachable', async () => {
  const { sender, http } = await startApnsServer();
  await http.close();

  expect(await sender.sendMessage(['token-1'], MESSAGE)).toMatchObject([{ isUnregistered: false }]);
});
