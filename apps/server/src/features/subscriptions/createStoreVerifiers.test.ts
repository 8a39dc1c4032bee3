import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAppStoreSigner } from '../../../test/appStoreSigner.ts';
import { createStoreVerifiers } from './createStoreVerifiers.ts';

const { rootCertificate } = await createAppStoreSigner();
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const PRIVATE_KEY_PEM = privateKey.export({ type: 'pkcs8', format: 'pem' });

const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: 'com.example.coached',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: PRIVATE_KEY_PEM,
  APP_STORE_ROOT_CERTIFICATES: rootCertificate.toString('base64'),
};

const GOOGLE_PLAY_VARIABLES = {
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.coached',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: PRIVATE_KEY_PEM.replaceAll('\n', '\\n'),
  GOOGLE_PLAY_NOTIFICATION_AUDIENCE: 'audience',
  GOOGLE_PLAY_NOTIFICATION_EMAIL: 'pubsub@example.com',
};

test.each([
  [[], { APP_STORE_KEY_ID: '' }],
  [['app_store'], APP_STORE_VARIABLES],
  [['google_play'], GOOGLE_PLAY_VARIABLES],
])('creates only the verifiers of the configured stores: %j', async (expected, variables) => {
  expect(Object.keys(await createStoreVerifiers(variables))).toEqual(expected);
});

test.each([
  ['APP_STORE_ISSUER_ID', ''],
  ['APP_STORE_PRIVATE_KEY', 'AuthKey.p8'],
  ['APP_STORE_ROOT_CERTIFICATES', 'AppleRootCA-G3.cer'],
  ['GOOGLE_PLAY_NOTIFICATION_AUDIENCE', ''],
])('names %s in the error when its value is %j', async (name, value) => {
  const variables = { ...APP_STORE_VARIABLES, ...GOOGLE_PLAY_VARIABLES, [name]: value };

  await expect(createStoreVerifiers(variables)).rejects.toThrow(name);
});
