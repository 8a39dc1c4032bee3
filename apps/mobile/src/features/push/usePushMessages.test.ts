import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePushChannel } from '../../../dev/fakes/fakePushChannel.ts';
import {
  launchAs,
  launchWithPick,
  openTab,
  pressButton,
  startSession,
} from '../../../test/actions.ts';
import { createTestPhone } from '../../../test/createTestPhone.tsx';
import { server } from '../../../test/server.ts';
import { waitUntilPushRegistered } from '../../../test/waitUntilPushRegistered.ts';
import { getPushDestination } from './getPushDestination.ts';

const FRIEND_REQUEST = { type: 'friend_request', id: 'user-1', title: 'New friend request' };

/** Returns a member and a phone with their credentials, whose push channel the test holds. */
async function prepareLaunch() {
  const member = await server.createMember();
  const phone = createTestPhone({ createPushChannel: () => channel });
  const channel = createFakePushChannel({ apiClient: member }, phone.platform);
  await phone.storeCredentials(member);
  return { member, phone, channel };
}

async function sendPush(user, message) {
  await waitUntilPushRegistered(user);
  await server.runSql(`select enqueue_job('send_push', $1, 1)`, [
    { userIds: [user.userId], message },
  ]);
}

test.each([
  ['friend_challenge', { name: 'friendChallenges', friendChallengeId: 'id-1' }],
  ['challenge_week', { name: 'challenge', challengeId: 'id-1' }],
])('the route of a %s message carries its id', (type, expectedRoute) => {
  expect(getPushDestination({ type, id: 'id-1', title: 'Title' })).toEqual({
    route: expectedRoute,
  });
});

test('a foreground message shows a notice that opens its item', async () => {
  const member = await server.createMember();
  await launchAs(member);

  await sendPush(member, FRIEND_REQUEST);
  await pressButton('New friend request');

  expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test('a foreground message refreshes the open screen', async () => {
  const { coachId } = await server.createCoach();
  const member = await server.createMember({ coachId });
  await launchAs(member);
  await server.insertPick({ coachId, title: 'Hill Repeats', publishedAt: '2027-01-01T00:00:00Z' });

  await sendPush(member, { type: 'coach_message', id: 'message-1', title: 'Maya Okafor' });

  expect(await screen.findAllByText('Hill Repeats')).not.toHaveLength(0);
});

test('a foreground message shows no notice during a workout', async () => {
  const { phone, member, workout } = await launchWithPick();
  await startSession(phone);
  await server.insertPick({ coachId: workout.coachId, title: 'Hill Repeats', position: 1 });

  await sendPush(member, FRIEND_REQUEST);
  await screen.findAllByText('Hill Repeats', { includeHiddenElements: true });

  expect(screen.queryByText('New friend request')).toBeNull();
});

test('the tap that launches the app opens its item', async () => {
  const { phone, channel } = await prepareLaunch();
  channel.tapNotification(FRIEND_REQUEST);

  await phone.launchApp();

  expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test('a tap that is reported twice opens one screen', async () => {
  const { member, phone, channel } = await prepareLaunch();
  channel.tapNotification(FRIEND_REQUEST);
  await phone.launchApp();
  await waitUntilPushRegistered(member);

  await act(async () => channel.tapNotification(FRIEND_REQUEST));
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a tap on a message from the coach opens Today', async () => {
  const { phone, channel } = await prepareLaunch();
  await phone.launchApp();
  await openTab('Library');

  await act(async () => channel.tapNotification({ type: 'coach_message', id: '1', title: 'Maya' }));

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('asks for permission on the Community tab and not at launch', async () => {
  const { member, phone, channel } = await prepareLaunch();
  await phone.launchApp();
  await waitUntilPushRegistered(member);
  expect(channel.hasRequestedPermission).toBe(false);

  await openTab('Community');

  await waitFor(() => expect(channel.hasRequestedPermission).toBe(true));
});
