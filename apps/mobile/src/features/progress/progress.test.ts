import { saveLogsOn } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, openTab, pressButton, returnToForeground } from '../../../test/actions.ts';
import {
  deleteLogRow,
  launchWithTimeRecord,
  logFinishTime,
} from '../../../test/progressActions.ts';
import { server } from '../../../test/server.ts';

async function openProgressWithRuns(dates: string[]) {
  const member = await server.createMember();
  await saveLogsOn(member, dates);
  const phone = await launchAs(member);
  await openTab('Progress');
  await screen.findByText('Weekly minutes');
  return phone;
}

test('shows the figures to a visitor only after a purchase', async () => {
  await launchAs(await server.createVisitor());
  await openTab('Progress');
  await screen.findByText('Subscribe to see your progress');
  expect(screen.queryByText('Weekly minutes')).not.toBeOnTheScreen();

  await pressButton('See plans');
  await pressButton('Start free trial');

  expect(await screen.findByText('Weekly minutes')).toBeOnTheScreen();
});

test('reads out the minutes of the last 8 weeks', async () => {
  await openProgressWithRuns(['2026-11-23', '2027-01-11', '2027-01-12']);

  expect(
    screen.getByLabelText(/^Week of November 23: 30 minutes\..*Week of January 11: 60 minutes$/),
  ).toBeOnTheScreen();
});

test('shows the figures after a launch without a connection', async () => {
  const phone = await openProgressWithRuns(['2027-01-11', '2027-01-12']);
  await phone.killApp();
  await phone.setOnline(false);

  await phone.launchApp();
  await openTab('Progress');

  expect(await screen.findByText('2 training days in 12 weeks')).toBeOnTheScreen();
});

describe('training balance', () => {
  const FOUR_DATES = ['2027-01-04', '2027-01-06', '2027-01-11', '2027-01-12'];

  test('has not enough data with three logs', async () => {
    await openProgressWithRuns(FOUR_DATES.slice(1));

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('marks conditioning as overtrained after four runs', async () => {
    await openProgressWithRuns(FOUR_DATES);

    expect(screen.getByLabelText('Conditioning: 100%, overtrained')).toBeOnTheScreen();
  });

  test('opens Generate with a skipped focus', async () => {
    await openProgressWithRuns(FOUR_DATES);

    await pressButton('Core: 0%, skipping');

    expect(await screen.findByRole('radio', { name: 'Core' })).toBeChecked();
  });
});

describe('records', () => {
  async function deleteMistakenTime() {
    const { phone, member, workout } = await launchWithTimeRecord(600);
    await member.saveLog({ workoutId: workout.id, startedAt: '2027-01-08T12:00:00Z', timeSec: 54 });
    await returnToForeground(phone);
    await openTab('Progress');
    await deleteLogRow(/Fast Three.*0:54/);
  }

  test('restores 10:00 when a mistaken 0:54 is deleted', async () => {
    await deleteMistakenTime();

    expect(await screen.findByRole('button', { name: /Fast Three.*10:00/ })).toBeOnTheScreen();
  });

  test('announces 9:00 as a record after the mistaken 0:54 is deleted', async () => {
    await deleteMistakenTime();
    await openTab('Today');

    await logFinishTime('9');

    expect(screen.getByText('1:00 faster')).toBeOnTheScreen();
  });

  test('shows the best and the last result on Workout Detail', async () => {
    const { phone, member, workout } = await launchWithTimeRecord(540);
    await member.saveLog({
      workoutId: workout.id,
      startedAt: '2027-01-08T12:00:00Z',
      timeSec: 600,
    });
    await returnToForeground(phone);

    await pressButton(/Coach’s pick/);

    expect(
      await screen.findByRole('button', { name: /Last result.*10:00.*Jan 8/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Your best.*9:00.*Jan 6/ })).toBeOnTheScreen();
  });
});
