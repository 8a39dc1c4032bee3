import { listRecords } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, waitUntilSynced } from '../actions.ts';
import { launchWithTimeRecord, logFinishTime } from '../progressActions.ts';

test('540 s replaces a record of 600 s in Progress and on the server', async () => {
  const { phone, member } = await launchWithTimeRecord(600);

  await logFinishTime('9');
  await pressButton('Done');
  await openTab('Progress');

  expect(
    await screen.findByRole('button', { name: /Fast Three.*9:00.*1:00 faster/ }),
  ).toBeOnTheScreen();
  await waitUntilSynced(phone, member);
  expect(await listRecords(member)).toMatchObject([{ metric: 'best_time', value: 540 }]);
});

test('the record is announced after Save without a connection', async () => {
  const { phone } = await launchWithTimeRecord(600);
  await phone.setOnline(false);

  await logFinishTime('9');

  expect(screen.getByText('New personal record')).toBeOnTheScreen();
  expect(screen.getByText('1:00 faster')).toBeOnTheScreen();
});

test('a tie is not announced', async () => {
  await launchWithTimeRecord(600);

  await logFinishTime('10');

  expect(screen.queryByText('New personal record')).not.toBeOnTheScreen();
});
