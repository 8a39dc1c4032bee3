import { createTestEmail } from '@coached/server/test/testUsers';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, signInWithCode } from '../actions.ts';
import { createTestPhone } from '../createTestPhone.tsx';

async function onboardWithFourDaysAndDumbbells() {
  await createTestPhone().launchApp();
  await signInWithCode(createTestEmail());
  await enterText('Your name', 'Sam');
  await pressButton('Continue');
  await pressControl('radio', 'Fitness');
  await pressButton('Continue');
  await pressControl('radio', '4');
  await pressButton('Continue');
  await pressControl('radio', '20');
  await pressButton('Continue');
  await pressControl('checkbox', 'Dumbbell');
  await pressButton('Continue');
  await pressControl('radio', 'Beginner');
  await pressButton('Finish');
  await pressButton('Skip for now');
}

test('Today shows 0/4 after onboarding with 4 days per week', async () => {
  await onboardWithFourDaysAndDumbbells();

  expect(await screen.findByText('0/4')).toBeOnTheScreen();
});

test('the generator defaults to the setup and length from onboarding', async () => {
  await onboardWithFourDaysAndDumbbells();

  await pressButton('Generate');

  expect(await screen.findByRole('radio', { name: 'Dumbbell' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '20' })).toBeChecked();
});
