import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchAs,
  openTab,
  pickDateTime,
  pressButton,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { saveActivity } from '../../../test/progressActions.ts';
import { listServerLogs, server } from '../../../test/server.ts';

const AUCKLAND_MORNING = { timezone: 'Pacific/Auckland', time: '2027-01-07T19:00:00Z' };

async function openLogActivity({ profile = {}, ...phoneOptions } = {}) {
  const member = await server.createMember(profile);
  const phone = await launchAs(member, phoneOptions);
  await pressButton('Log activity');
  return { phone, member };
}

async function waitForServerLogs({ phone, member }) {
  await screen.findByText('Run logged.');
  await waitUntilSynced(phone, member);
  return listServerLogs(member);
}

test('accepts a decimal comma and spaces around a number', async () => {
  const app = await openLogActivity();

  await enterText('Distance', '0,5');
  await saveActivity(' 30 ');

  expect(await waitForServerLogs(app)).toMatchObject([{ distanceKm: 0.5, durationSec: 1800 }]);
});

test('stores a distance in miles as kilometers', async () => {
  const app = await openLogActivity({ profile: { distanceUnit: 'mi' } });

  await enterText('Distance', '3.1');
  await saveActivity('30');

  expect(await waitForServerLogs(app)).toMatchObject([{ distanceKm: 4.989 }]);
});

test('shades the chosen date in a time zone behind UTC', async () => {
  await openLogActivity({ timezone: 'America/New_York' });

  await pickDateTime('Date', { date: '2027-01-04' });
  await saveActivity('30');
  await openTab('Progress');

  expect(
    await screen.findByLabelText('1 training day in 12 weeks. Monday, January 4: 30 minutes'),
  ).toBeOnTheScreen();
});

test('saves today’s date in a time zone ahead of UTC', async () => {
  const app = await openLogActivity(AUCKLAND_MORNING);

  await pickDateTime('Date', { date: '2027-01-08' });
  await saveActivity('30');

  expect(await waitForServerLogs(app)).toMatchObject([{ localDate: '2027-01-08' }]);
});

test('rejects tomorrow’s date', async () => {
  await openLogActivity(AUCKLAND_MORNING);

  await pickDateTime('Date', { date: '2027-01-09' });
  await saveActivity('30');

  expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
});
