import { builtInMovements } from '@coached/content/builtInMovements';
import { avoidTagSchema, indexMovements } from '@coached/domain/movement';
import { listAllBlocks } from '@coached/domain/workout';
import { listSchedule } from '@coached/server/test/scheduleFixtures';
import { screen } from '@testing-library/react-native';
import {
  endSession,
  launchAs,
  pressButton,
  startSession,
  waitUntilCached,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { restartOffline } from '../../../test/calendarActions.ts';
import {
  generateSession,
  launchWithFixedSeed,
  listMainMovementLabels,
  listServerWorkouts,
} from '../../../test/generateActions.ts';
import { listServerLogs, server } from '../../../test/server.ts';

async function scheduleOpenWorkout() {
  await pressButton('Schedule');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Regenerate' });
}

test('a visitor gets the session after subscribing at the button', async () => {
  await launchAs(await server.createVisitor());

  await pressButton('Generate');
  await pressButton('Generate session');
  await pressButton('Start free trial');

  expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});

test('Regenerate changes the movements', async () => {
  await launchWithFixedSeed();
  await generateSession();
  const originalLabels = listMainMovementLabels();

  await pressButton('Regenerate');

  expect(listMainMovementLabels()).not.toEqual(originalLabels);
});

test('Swap changes only its own movement', async () => {
  await launchWithFixedSeed();
  await generateSession();
  const [firstLabel, ...otherLabels] = listMainMovementLabels();

  await pressButton(firstLabel);

  expect(listMainMovementLabels()).not.toContain(firstLabel);
  expect(listMainMovementLabels().slice(1)).toEqual(otherLabels);
});

test('only the draft that is used reaches the server', async () => {
  const { phone, member } = await launchWithFixedSeed();
  await generateSession();

  await pressButton('Regenerate');
  await pressButton('Challenge a friend');
  await waitUntilSynced(phone, member);

  expect(await listServerWorkouts(member)).toHaveLength(1);
});

test('a Swap after scheduling leaves the scheduled workout unchanged', async () => {
  const { phone, member } = await launchWithFixedSeed();
  await generateSession();
  await scheduleOpenWorkout();

  await pressButton(listMainMovementLabels()[0]);
  await scheduleOpenWorkout();
  await waitUntilSynced(phone, member);

  const [first, second] = await listSchedule(member);
  expect(first.workout.blocks).not.toEqual(second.workout.blocks);
});

test('a session has no movement from the avoid list', async () => {
  const { phone, member } = await launchWithFixedSeed({ avoidTags: avoidTagSchema.options });
  await generateSession();

  await pressButton('Log without timer');
  await waitUntilSynced(phone, member);

  const [workout] = await listServerWorkouts(member);
  const movementById = indexMovements(builtInMovements);
  expect(
    listAllBlocks(workout).flatMap(({ movementId }) => movementById.get(movementId).avoidTags),
  ).toEqual([]);
});

test('says when the session was widened to bodyweight', async () => {
  await launchWithFixedSeed({ level: 'beginner', avoidTags: avoidTagSchema.options });

  await generateSession('Upper body', 'Home');

  expect(screen.getByText(/we added bodyweight ones/)).toBeOnTheScreen();
});

test('says why no session fits', async () => {
  const items = builtInMovements.filter(({ pattern }) => pattern !== 'pull');
  const fetchWithoutPulls = async (url, init) =>
    url.includes('/v1/movements') ? Response.json({ items }) : fetch(url, init);
  await launchAs(await server.createMember(), {
    connection: { baseUrl: server.url, fetch: fetchWithoutPulls },
  });

  await pressButton('Generate');
  await pressButton('Generate session');

  expect(await screen.findByText(/^This focus needs a pull movement/)).toBeOnTheScreen();
});

test('a draft opens, runs and is logged offline after a restart, and then syncs', async () => {
  const { phone, member } = await launchWithFixedSeed();
  await generateSession();
  await waitUntilCached(phone, member, 'air-squat');
  await restartOffline(phone);

  await pressButton('Generate');
  await pressButton(/^Full Body .*20 min/);
  await startSession(phone);
  await phone.advanceSeconds(600);
  await endSession();
  await pressButton('Save');
  await screen.findByText('Workout saved');
  await phone.setOnline(true);
  await waitUntilSynced(phone, member);

  const [workout] = await listServerWorkouts(member);
  expect(await listServerLogs(member)).toMatchObject([{ workoutId: workout.id }]);
});
