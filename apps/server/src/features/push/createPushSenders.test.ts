// A sender connects on its first send, and these tests never send.
import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLogger } from '../../logger.ts';
import { createPushSenders } from './createPushSenders.ts';

const logger = createLogger('silent');
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keyText = privateKey.export({ type: 'pkcs8', format: 'pem' });

const apnsVariables = {
  APNS_PRIVATE_KEY: keyText,
  APNS_KEY_ID: 'KEY1',
  APNS_TEAM_ID: 'TEAM1',
  APNS_BUNDLE_ID: 'com.example.app',
};
const fcmVariables = {
  FCM_PROJECT_ID: 'project-1',
  FCM_CLIENT_EMAIL: 'sender@example.com',
  FCM_PRIVATE_KEY: keyText,
};

test.each([
  ['no variables', {}, []],
  ['empty variables', { APNS_KEY_ID: '', FCM_PROJECT_ID: '' }, []],
  ['the variables of one service', fcmVariables, ['fcm']],
  ['the variables of both services', { ...apnsVariables, ...fcmVariables }, ['apns', 'fcm']],
  [
    'a key with escaped line breaks',
    { ...apnsVariables, APNS_PRIVATE_KEY: keyText.replaceAll('\n', '\\n') },
    ['apns'],
  ],
])(
  'creates a sender for each configured service, given %s',
  async (_input, variables, expected) => {
    expect(Object.keys(await createPushSenders(variables, logger))).toEqual(expected);
  },
);

test.each([
  ['APNS_TEAM_ID', 'missing', { ...apnsVariables, APNS_TEAM_ID: undefined }],
  ['FCM_CLIENT_EMAIL', 'missing', { FCM_PROJECT_ID: 'project-1' }],
  ['FCM_PRIVATE_KEY', 'not a key', { ...fcmVariables, FCM_PRIVATE_KEY: 'key.json' }],
])('throws an error that names %s when it is %s', async (variableName, _problem, variables) => {
  await expect(createPushSenders(variables, logger)).rejects.toThrow(variableName);
});
