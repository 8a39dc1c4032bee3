import { createTestChallenge } from '@coached/server/test/challengeFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, openTab, pressButton, waitUntilSynced } from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';

async function openChallengeAs(user) {
  const phone = await launchAs(user);
  await pressButton(/January Engine/);
  await screen.findByText('Week 1');
  return phone;
}

test('a visitor sees the current workouts and when the next week unlocks', async () => {
  const { coachId, insertWeekWorkout } = await createTestChallenge(server, {
    startDate: '2027-01-04',
  });
  await insertWeekWorkout({ weekIndex: 1, title: 'Current workout' });
  await insertWeekWorkout({ weekIndex: 2, title: 'Locked workout' });

  await openChallengeAs(await server.createVisitor({ coachId }));

  expect(screen.getByText('Current workout')).toBeOnTheScreen();
  expect(screen.getByText('Unlocks Mon, Jan 18')).toBeOnTheScreen();
  expect(screen.queryByText('Locked workout')).not.toBeOnTheScreen();
});

test('joining without a subscription opens the Paywall', async () => {
  const { coachId } = await createTestChallenge(server);
  await openChallengeAs(await server.createVisitor({ coachId }));

  await pressButton('Join challenge');

  expect(await screen.findByText('Subscribe to join this challenge')).toBeOnTheScreen();
});

test('a join in airplane mode shows at once and reaches the server later', async () => {
  const { coachId, getProgress } = await createTestChallenge(server);
  const member = await server.createMember({ coachId });
  const phone = await openChallengeAs(member);
  await phone.setOnline(false);

  await pressButton('Join challenge');
  await screen.findByText('You’re in');
  await phone.setOnline(true);
  await waitUntilSynced(phone, member);

  expect(await getProgress()).toMatchObject({ participantCount: 1 });
});

test('a confirmed join stays on the screen without a refetch', async () => {
  const { coachId } = await createTestChallenge(server);
  const member = await server.createMember({ coachId });
  const phone = await openChallengeAs(member);
  phone.state.fetch = (url, init) =>
    init.method === 'GET'
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(url, init);

  await pressButton('Join challenge');
  await waitUntilSynced(phone, member);

  expect(await screen.findByText('You’re in')).toBeOnTheScreen();
});

test('a week that unlocks while the phone is offline asks for a connection', async () => {
  const challenge = await createTestChallenge(server, { startDate: '2027-01-04' });
  const phone = await openChallengeAs(await challenge.createParticipant());
  await phone.setOnline(false);

  await phone.setTime('2027-01-18T08:00:00Z');

  expect(await screen.findByText('Connect to load this week’s workouts')).toBeOnTheScreen();
});

test('a join that the server refuses is shown', async () => {
  const { id, coachId } = await createTestChallenge(server);
  const phone = await openChallengeAs(await server.createMember({ coachId }));
  await phone.setOnline(false);
  await pressButton('Join challenge');

  await server.runSql(`update challenges set status = 'ended', final_total = 0 where id = $1`, [
    id,
  ]);
  await phone.setOnline(true);

  expect(await screen.findByText('Couldn’t join this challenge')).toBeOnTheScreen();
});

test('the next step is the first workout of the week without a log since it unlocked', async () => {
  const challenge = await createTestChallenge(server, { startDate: '2027-01-04' });
  const completedWorkout = await challenge.insertWeekWorkout({ weekIndex: 1, position: 0 });
  const repeatedWorkout = await challenge.insertWeekWorkout({
    weekIndex: 1,
    position: 1,
    title: 'Retest',
  });
  const member = await challenge.createParticipant();
  await member.saveLog({ workoutId: completedWorkout.id, startedAt: '2027-01-11T12:00:00Z' });
  await member.saveLog({ workoutId: repeatedWorkout.id, startedAt: '2027-01-10T12:00:00Z' });

  await launchAs(member);

  expect(await screen.findByText('Retest')).toBeOnTheScreen();
});

test('a coach sees the true total above a bar that stops at 100%', async () => {
  const { coach } = await createTestChallenge(server, {
    startDate: '2026-11-02',
    goalTarget: 10,
    status: 'ended',
    finalTotal: 12,
  });
  await launchAs(coach);

  await openTab('Community');
  await openTab('Challenges');

  expect(await screen.findByText('12/10')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: /^Shared goal/ })).toHaveAccessibilityValue({
    now: 100,
  });
});
