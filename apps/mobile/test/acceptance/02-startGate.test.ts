import { screen } from '@testing-library/react-native';
import { enterText, launchAs, openTab, pressButton } from '../actions.ts';
import { server } from '../server.ts';

async function startLibraryWorkoutAsVisitor() {
  await launchAs(await server.createVisitor());
  await openTab('Library');
  await enterText('Search workouts', 'ten on the minute beginner bodyweight');
  await pressButton(/Ten on the Minute/);
  await pressButton('Start');
}

test('Start opens the Paywall for a user without a subscription', async () => {
  await startLibraryWorkoutAsVisitor();

  expect(await screen.findByText('Subscribe to start this workout')).toBeOnTheScreen();
});

test('the Session Player opens after a test purchase', async () => {
  await startLibraryWorkoutAsVisitor();

  await pressButton('Start free trial');

  expect(await screen.findByText('GET READY')).toBeOnTheScreen();
});
