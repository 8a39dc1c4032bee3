import { saveLogsOn } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, openTab, pressButton, returnToForeground, waitUntilSynced } from '../actions.ts';
import { saveActivity } from '../progressActions.ts';
import { server } from '../server.ts';

/** With a goal of 2 that was met in the week of December 21, logs once in the week of December 28. */
async function logOnceAfterCompleteWeek() {
  const member = await server.createMember({ daysPerWeek: 2 });
  await saveLogsOn(member, ['2026-12-21', '2026-12-23']);
  const phone = await launchAs(member, { time: '2026-12-29T12:00:00Z' });
  await pressButton('Log activity');
  await saveActivity('30');
  await screen.findByLabelText('This week: 1/2');
  await screen.findByLabelText('Week streak: 1');
  await waitUntilSynced(phone, member);
  return phone;
}

test('the streak holds until the week with one log ends', async () => {
  const phone = await logOnceAfterCompleteWeek();

  await phone.setTime('2027-01-03T23:59:00Z');

  await screen.findByRole('heading', { name: 'Sunday' });
  expect(screen.getByLabelText('Week streak: 1')).toBeOnTheScreen();
});

test('Progress shows a streak of 0 in the week after', async () => {
  const phone = await logOnceAfterCompleteWeek();

  await phone.setTime('2027-01-04T00:00:00Z');
  await returnToForeground(phone);
  await openTab('Progress');

  await screen.findByText('Weekly minutes');
  expect(screen.getByLabelText('Week streak: 0')).toBeOnTheScreen();
});

test('Today resets the streak without a connection', async () => {
  const phone = await logOnceAfterCompleteWeek();
  await phone.setOnline(false);

  await phone.setTime('2027-01-04T00:00:00Z');

  expect(await screen.findByLabelText('Week streak: 0')).toBeOnTheScreen();
});
