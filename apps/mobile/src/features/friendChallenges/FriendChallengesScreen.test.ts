import {
  createFriendPair,
  createFriendship,
  listFriendChallenges,
  removeFriend,
  sendFriendChallenge,
} from '@coached/server/test/friendFixtures';
import { screen } from '@testing-library/react-native';
import {
  launchAs,
  launchWithPick,
  openTab,
  pressButton,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';

/** Ben opens Ana's challenge to her 10-minute AMRAP, in which she scored 7 rounds. */
async function openReceivedChallenge() {
  const { ana, ben } = await createFriendPair(server);
  const workout = await server.insertWorkout({ ownerId: ana.userId, generated: true });
  await ana.saveLog({ workoutId: workout.id, rounds: 7 });
  const challenge = await sendFriendChallenge(ana, ben, workout.id);
  const phone = await launchAs(ben);
  await openTab('Community');
  await openTab('Friends (1)');
  await pressButton('Friend challenges (1 new)');
  await screen.findByText('Ana Silva challenged you');
  return { ana, ben, phone, challenge };
}

async function openRecipientList() {
  const { phone, member } = await launchWithPick({ title: 'Cindy' });
  const friend = await server.createMember({ displayName: 'Ben Cole' });
  await createFriendship(member, friend);
  await pressButton(/Coach’s pick/);
  await pressButton('Challenge a friend');
  await screen.findByText('Ben Cole');
  return { phone, member, friend };
}

async function completeChallenge(phone) {
  await pressButton(/^Accept Ana Silva’s challenge/);
  await pressButton(/^Start Ana Silva’s challenge/);
  await screen.findByText('GET READY');
  await phone.advanceSeconds(610);
  await pressButton('Save');
}

test('a challenge from Workout Detail shows at once offline, and is sent after reconnecting', async () => {
  const { phone, member, friend } = await openRecipientList();
  await phone.setOnline(false);

  await pressButton('Challenge Ben Cole');
  expect(screen.getByText('Challenge sent')).toBeOnTheScreen();

  await phone.setOnline(true);
  await waitUntilSynced(phone, member);
  expect(await listFriendChallenges(friend)).toMatchObject([{ workout: { title: 'Cindy' } }]);
});

test('a challenge to a member who has unfriended the sender says why it failed', async () => {
  const { member, friend } = await openRecipientList();
  await removeFriend(friend, member);

  await pressButton('Challenge Ben Cole');
  await pressButton('Review');

  expect(await screen.findByText(/You can only challenge your friends/)).toBeOnTheScreen();
});

test('a declined challenge is declined for the sender too', async () => {
  const { ana, ben, phone } = await openReceivedChallenge();

  await pressButton(/^Decline Ana Silva’s challenge/);
  await waitUntilSynced(phone, ben);

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(await listFriendChallenges(ana)).toMatchObject([{ status: 'declined' }]);
});

test('saving the workout reveals the result of the sender', async () => {
  const { phone } = await openReceivedChallenge();

  await completeChallenge(phone);

  expect(await screen.findByText('7 rounds')).toBeOnTheScreen();
});

test('saving the workout offline completes the challenge at once', async () => {
  const { phone } = await openReceivedChallenge();
  await phone.setOnline(false);

  await completeChallenge(phone);

  expect(await screen.findByText('You completed Ana Silva’s challenge')).toBeOnTheScreen();
});

test('a challenge expires on the screen without a response from the server', async () => {
  const { phone, challenge } = await openReceivedChallenge();

  await phone.setTime(challenge.expiresAt);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});
