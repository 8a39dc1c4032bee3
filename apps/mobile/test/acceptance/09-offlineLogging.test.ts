import { screen } from '@testing-library/react-native';
import { launchWithPick, pressButton, startSession, waitUntilSynced } from '../actions.ts';
import { listServerLogs } from '../server.ts';

async function saveSessionInAirplaneMode() {
  const { phone, member } = await launchWithPick({
    format: 'amrap',
    formatParams: { capSec: 600 },
  });
  await phone.setOnline(false);
  await startSession(phone);
  await phone.advanceSeconds(600);
  await pressButton('Save');
  await pressButton('Done');
  return { phone, member };
}

test('a session that is saved offline counts on Today at once', async () => {
  const { member } = await saveSessionInAirplaneMode();

  expect(await screen.findByText('1/4')).toBeOnTheScreen();
  expect(await listServerLogs(member)).toEqual([]);
});

test('the server has exactly one log after reconnecting', async () => {
  const { phone, member } = await saveSessionInAirplaneMode();

  await phone.setOnline(true);
  await waitUntilSynced(phone, member);

  expect(await listServerLogs(member)).toMatchObject([{ durationSec: 600 }]);
});
