import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFakePushService } from '../../../dev/fakes/fakePushService.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { enqueuePush } from './enqueuePush.ts';

const MESSAGE = { type: 'friend_challenge', id: 'challenge-1', title: 'New challenge' };

const { senders, takeMessages } = createFakePushService();
const failingSender = {
  sendMessage: async (tokens) =>
    tokens.map((token) => ({ token, reason: 'test', isUnregistered: token === 'unregistered' })),
};
const server = await setUpTestServer({ pushSenders: { apns: senders.apns, fcm: failingSender } });

async function sendPush(userIds, message = MESSAGE) {
  await enqueuePush(server.database, userIds, message);
  await server.runQueuedJobs();
}

test('sends the message only to the devices of its recipients', async () => {
  const recipient = await server.createVisitor();
  const recipientToken = await registerTestDevice(recipient);
  const otherToken = await registerTestDevice(await server.createVisitor());

  await sendPush([recipient.userId]);

  expect(takeMessages(recipientToken)).toEqual([MESSAGE]);
  expect(takeMessages(otherToken)).toEqual([]);
});

test('sends one message to the last of 50,000 recipients', async () => {
  const recipient = await server.createVisitor();
  const token = await registerTestDevice(recipient);

  await sendPush([...Array.from({ length: 49_999 }, () => randomUUID()), recipient.userId]);

  expect(takeMessages(token)).toEqual([MESSAGE]);
});

test('omits only the types that the recipient has muted', async () => {
  const recipient = await server.createVisitor({ mutedNotificationTypes: ['friend_request'] });
  const token = await registerTestDevice(recipient);

  await sendPush([recipient.userId], { ...MESSAGE, type: 'friend_request' });
  await sendPush([recipient.userId], { ...MESSAGE, type: 'challenge_week' });

  expect(takeMessages(token)).toMatchObject([{ type: 'challenge_week' }]);
});

test('sends nothing to a suspended user', async () => {
  const recipient = await server.createVisitor();
  const token = await registerTestDevice(recipient);
  await server.runSql('update users set suspended_at = now() where id = $1', [recipient.userId]);

  await sendPush([recipient.userId]);

  expect(takeMessages(token)).toEqual([]);
});

test('sends nothing when the transaction rolls back', async () => {
  const recipient = await server.createVisitor();
  const token = await registerTestDevice(recipient);
  const transaction = await server.database.startTransaction().execute();

  await enqueuePush(transaction, [recipient.userId], MESSAGE);
  await transaction.rollback().execute();
  await server.runQueuedJobs();

  expect(takeMessages(token)).toEqual([]);
});

test('truncates the body to 500 code points', async () => {
  const recipient = await server.createVisitor();
  const token = await registerTestDevice(recipient);

  await sendPush([recipient.userId], { ...MESSAGE, body: '💪'.repeat(501) });

  expect(takeMessages(token)).toMatchObject([{ body: `${'💪'.repeat(499)}…` }]);
});

test('a failing service does not affect the devices of the other service', async () => {
  const androidUser = await server.createVisitor();
  const iosUser = await server.createVisitor();
  await registerTestDevice(androidUser, { service: 'fcm' });
  const iosToken = await registerTestDevice(iosUser, { service: 'apns' });

  await sendPush([androidUser.userId, iosUser.userId]);

  expect(takeMessages(iosToken)).toEqual([MESSAGE]);
});

test.each([
  ['deletes a token that the service reports as unregistered', 'unregistered', 0],
  ['keeps a token after any other failure', 'unreachable', 1],
])('%s', async (_description, token, expectedRowCount) => {
  const recipient = await server.createVisitor();
  await registerTestDevice(recipient, { service: 'fcm', token });

  await sendPush([recipient.userId]);

  const rows = await server.runSql('select * from push_devices where token = $1', [token]);
  expect(rows).toHaveLength(expectedRowCount);
});
