import { getMovementId } from '@coached/content/getMovementId';
import { listSchedule, scheduleWorkout } from '@coached/server/test/scheduleFixtures';
import { screen } from '@testing-library/react-native';
import {
  launchWithPick,
  pressButton,
  pressControl,
  returnToForeground,
  startSession,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { listServerLogs } from '../../../test/server.ts';

const SWING = { movementId: getMovementId('kettlebell-swing'), reps: 10, loadKg: 24 };
const SQUAT = { movementId: getMovementId('air-squat'), reps: 20 };

/** Opens a pick that has `block` and air squats. */
async function openPick(block, profile = {}) {
  const context = await launchWithPick(
    { level: 'intermediate', blocks: [block, SQUAT] },
    { profile },
  );
  await pressButton(/Coach’s pick/);
  await screen.findByText(/^Air squat$/i);
  return context;
}

async function completeAdaptedSession({ phone, member }) {
  await pressButton('Adapt for me');
  await startSession(phone);
  await phone.advanceSeconds(600);
  await pressButton('Save');
  await pressButton('Done');
  await waitUntilSynced(phone, member);
}

test.each([
  [
    'setup',
    'kettlebell-swing',
    { setups: ['dumbbell'] },
    /^Needs other equipment: Kettlebell swing \(10 reps\) becomes /i,
  ],
  [
    'level',
    'push-up',
    { level: 'beginner' },
    /^Scaled: Air squat \(20 reps\) becomes Air squat \(12 reps\)/i,
  ],
  [
    'avoid list',
    'burpee',
    { avoidTags: ['jumping'] },
    /^You avoid jumping: Burpee \(10 reps\) becomes /i,
  ],
])('shows a change for the member’s %s beside the original', async (_, slug, profile, expected) => {
  await openPick({ movementId: getMovementId(slug), reps: 10 }, profile);

  await pressButton('Adapt for me');

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('Today offers to adapt a next step that does not fit, also offline', async () => {
  const { phone } = await launchWithPick({ blocks: [SWING, SQUAT] });
  await screen.findByRole('button', { name: 'Adapt for me' });
  await phone.setOnline(false);

  await pressButton('Adapt for me');

  expect(await screen.findByLabelText(/Kettlebell swing .* becomes/i)).toBeOnTheScreen();
});

test('does not prompt when the workout fits one of the member’s setups', async () => {
  await openPick(SWING, { setups: ['dumbbell', 'kettlebell'] });

  expect(screen.queryByRole('button', { name: 'Adapt for me' })).toBeNull();
});

test('adapts a fitting workout to another setup offline', async () => {
  const { phone } = await openPick(SWING, { setups: ['kettlebell'] });
  await phone.setOnline(false);

  await pressButton('Use another setup');
  await pressControl('radio', 'Bodyweight');

  expect(
    await screen.findByLabelText(/Kettlebell swing \(10 reps · 24 kg\) becomes/i),
  ).toBeOnTheScreen();
});

test('warns when no substitute is of the same kind', async () => {
  await openPick(
    { movementId: getMovementId('farmers-carry'), seconds: 30 },
    { avoidTags: ['wrist_load'] },
  );

  await pressButton('Adapt for me');

  expect(await screen.findByText(/a different kind of movement/)).toBeOnTheScreen();
});

test('a session that needed no change is logged as written', async () => {
  const { phone, member } = await openPick(SWING, { setups: ['kettlebell'] });

  await pressButton('Use another setup');
  await startSession(phone);
  await phone.advanceSeconds(600);
  await pressButton('Save');
  await waitUntilSynced(phone, member);

  expect(await listServerLogs(member)).toMatchObject([{ adaptation: null, isAsPrescribed: true }]);
});

test('the log of an adapted session keeps the blocks performed', async () => {
  const context = await openPick(SWING);

  await completeAdaptedSession(context);

  const [{ adaptation }] = await listServerLogs(context.member);
  expect(adaptation.blocks).toEqual([
    expect.not.objectContaining({ movementId: SWING.movementId }),
    SQUAT,
  ]);
});

test('an adapted session completes the pick', async () => {
  await completeAdaptedSession(await openPick(SWING));

  expect(await screen.findByRole('button', { name: /Test workout.*Done/ })).toBeOnTheScreen();
});

test('an adapted session completes the schedule entry', async () => {
  const context = await openPick(SWING);
  await scheduleWorkout(context.member, { workoutId: context.workout.id });
  await returnToForeground(context.phone);

  await completeAdaptedSession(context);
  await pressButton('Calendar');

  expect(await screen.findByText('Done · 18:00 · 10 min')).toBeOnTheScreen();
  expect(await listSchedule(context.member)).toMatchObject([{ status: 'done' }]);
});
