import { screen } from '@testing-library/react-native';
import { launchAs, pressButton, pressControl, waitUntilSynced } from '../actions.ts';
import { saveActivity } from '../progressActions.ts';
import { listServerLogs, server } from '../server.ts';

async function submit700MinuteRun() {
  const member = await server.createMember();
  const phone = await launchAs(member);
  await pressButton('Log activity');
  await pressControl('radio', 'Run');
  await saveActivity('700');
  return { phone, member };
}

test('a 700-minute run shows a validation error and is not saved', async () => {
  await submit700MinuteRun();
  expect(await screen.findByText('Enter a duration from 1 to 600 minutes.')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByLabelText('This week: 0/4')).toBeOnTheScreen();
});

test('a 30-minute swim then saves, and the week count goes up by 1', async () => {
  const { phone, member } = await submit700MinuteRun();
  await screen.findByText('Enter a duration from 1 to 600 minutes.');

  await pressControl('radio', 'Swim');
  await saveActivity('30');

  expect(await screen.findByLabelText('This week: 1/4')).toBeOnTheScreen();
  await waitUntilSynced(phone, member);
  expect(await listServerLogs(member)).toMatchObject([{ activityType: 'swim', durationSec: 1800 }]);
});
