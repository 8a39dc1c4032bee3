import { listAllBlocks } from '@coached/domain/workout';
import { screen } from '@testing-library/react-native';
import { pressButton, waitUntilCached, waitUntilSynced } from '../actions.ts';
import { generateSession, launchWithFixedSeed, listServerWorkouts } from '../generateActions.ts';

// Generation waits for no request. The benchmarks measure how long it computes.
test('a 20-minute full-body kettlebell session has 18 to 22 minutes, also offline', async () => {
  const { phone, member } = await launchWithFixedSeed();
  await waitUntilCached(phone, member, 'air-squat');
  await phone.setOnline(false);

  await generateSession('Full body', '20', 'Kettlebell');

  expect(screen.getByText(/^(18|19|20|21|22) min · .+ · Kettlebell$/)).toBeOnTheScreen();
});

test('a 20-minute full-body kettlebell session repeats no movement', async () => {
  const { phone, member } = await launchWithFixedSeed();

  await generateSession('Full body', '20', 'Kettlebell');
  await pressButton('Start');
  await waitUntilSynced(phone, member);

  const [workout] = await listServerWorkouts(member);
  const movementIds = listAllBlocks(workout).map(({ movementId }) => movementId);
  expect(movementIds).toEqual([...new Set(movementIds)]);
});
