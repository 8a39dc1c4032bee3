import { createTestChallenge } from '@coached/server/test/challengeFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchAs, pressButton, startSession, waitUntilSynced } from '../actions.ts';
import { server } from '../server.ts';
import { startSecondServer } from '../startSecondServer.ts';

function saveLogs(member, logCount: number, logFields = {}) {
  return Promise.all(Array.from({ length: logCount }, () => member.saveLog(logFields)));
}

/** Runs the next step, a 10-minute AMRAP, up to Summary. */
async function finishChallengeWorkout(phone) {
  await screen.findByText('Challenge, week 2');
  await startSession(phone);
  await phone.advanceSeconds(600);
}

test('the goal bar shows 6/10 after two participants log three workouts each', async () => {
  const challenge = await createTestChallenge(server, { title: 'Engine', goalTarget: 10 });
  const { id: workoutId } = await challenge.insertWeekWorkout({ weekIndex: 0 });
  await challenge.insertWeekWorkout({ weekIndex: 1 });
  const member = await challenge.createParticipant();
  await saveLogs(member, 2, { workoutId });
  await saveLogs(await challenge.createParticipant(), 3, { workoutId });

  await finishChallengeWorkout(await launchAs(member));
  await pressButton('Save');
  await pressButton('Done');
  await pressButton(/Engine/);
  await screen.findByText('Week 1');

  expect(await screen.findByText('6/10')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
  expect(screen.getByText('2 participants')).toBeOnTheScreen();
  expect(screen.getByText('You added 3')).toBeOnTheScreen();
});

describe('with two server processes', () => {
  let secondServer;
  beforeAll(async () => {
    secondServer = await startSecondServer();
  });
  afterAll(() => secondServer.stop());

  test('a log saved through the other process moves the goal bar without a request', async () => {
    const challenge = await createTestChallenge(server, { goalTarget: 10 });
    const teammate = await secondServer.createMember({ coachId: challenge.coachId });
    await challenge.addParticipant(teammate);
    const phone = await launchAs(await challenge.createParticipant());
    await screen.findByText('0/10');
    // The arrival of a first log shows that the socket is connected.
    await teammate.saveLog();
    await screen.findByText('1/10');
    phone.state.fetch = () => Promise.reject(new TypeError('Network request failed'));

    await teammate.saveLog();

    expect(await screen.findByText('2/10')).toBeOnTheScreen();
  });
});

test('the goal bar catches up when the app returns to the foreground', async () => {
  const challenge = await createTestChallenge(server, { goalTarget: 10 });
  const phone = await launchAs(await challenge.createParticipant());
  await screen.findByText('0/10');

  await phone.setForeground(false);
  // An inserted row publishes no event, so only a resync can reveal it.
  await server.insertRows('challengeEntries', {
    challengeId: challenge.id,
    userId: challenge.coach.userId,
    logCount: 4,
  });
  await phone.setForeground(true);

  expect(await screen.findByText('4/10')).toBeOnTheScreen();
});

test('three taps on Save and a lost response add one to the total', async () => {
  const challenge = await createTestChallenge(server, { goalTarget: 10 });
  await challenge.insertWeekWorkout({ weekIndex: 1 });
  const member = await challenge.createParticipant();
  const phone = await launchAs(member);
  const sendLog = jest.fn(fetch).mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
  phone.state.fetch = (url, init) => (url.endsWith('/v1/logs') ? sendLog : fetch)(url, init);

  await finishChallengeWorkout(phone);
  const saveButton = await screen.findByRole('button', { name: 'Save' });
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await screen.findByText('+1 workout for the shared goal');
  await waitUntilSynced(phone, member);

  expect(sendLog).toHaveBeenCalledTimes(2);
  expect(await challenge.getProgress()).toMatchObject({ progressTotal: 1 });
});
