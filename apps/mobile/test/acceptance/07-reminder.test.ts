import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { toTimestamp } from '@coached/domain/zonedTime';
import { scheduleWorkout } from '@coached/server/test/scheduleFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchWithPick,
  pickDateTime,
  pressButton,
  returnToForeground,
  startSession,
} from '../actions.ts';
import {
  deleteTodaysEntry,
  launchWithEntry,
  openTodaysEntry,
  schedulePick,
} from '../calendarActions.ts';

function listReminderTimes({ platform }) {
  return platform.reminderScheduler
    .listPendingReminders()
    .map(({ fireAtMs }) => toTimestamp(fireAtMs));
}

async function scheduleInTwentyMinutes() {
  const { phone } = await launchWithPick({ title: 'Engine' }, { time: '2027-01-13T12:00:00Z' });
  await schedulePick({ date: '2027-01-13', time: '12:20' });
  return { phone, scheduler: phone.platform.reminderScheduler };
}

describe('a workout in 20 minutes with a 15-minute reminder', () => {
  test('notifies after 5 minutes, with the clock time', async () => {
    const { phone, scheduler } = await scheduleInTwentyMinutes();

    await phone.advanceSeconds(5 * 60);

    expect(scheduler.listDeliveredReminders()).toMatchObject([
      {
        fireAtMs: Date.parse('2027-01-13T12:05:00Z'),
        title: 'Engine',
        body: expect.stringContaining('Starts at 12:20'),
      },
    ]);
  });

  test('does not notify after the entry is deleted, also offline', async () => {
    const { phone, scheduler } = await scheduleInTwentyMinutes();
    await phone.setOnline(false);

    await deleteTodaysEntry();
    await phone.advanceSeconds(20 * 60);

    expect(scheduler.listDeliveredReminders()).toEqual([]);
  });
});

describe('the pending reminder', () => {
  test('moves from 17:45 to 18:45 when its entry moves from 18:00 to 19:00', async () => {
    const { phone } = await launchWithEntry();

    await openTodaysEntry();
    await pickDateTime('Time', { time: '19:00' });
    await pressButton('Save');

    await waitFor(() => expect(listReminderTimes(phone)).toEqual(['2027-01-13T18:45:00.000Z']));
  });

  test('uses the offset of the entry’s day when daylight saving time starts', async () => {
    const { phone } = await launchWithPick(
      {},
      { timezone: 'America/New_York', time: '2027-03-13T15:00:00Z' },
    );

    await schedulePick({ date: '2027-03-14', time: '07:00' });

    expect(listReminderTimes(phone)).toEqual(['2027-03-14T10:45:00.000Z']);
  });

  test('follows the earlier reminder of a later entry from another phone', async () => {
    const { phone, member, entry } = await launchWithEntry();
    const { workoutId } = entry;

    await scheduleWorkout(member, { workoutId, startsAt: '2027-01-13T18:30:00Z', reminderMin: 60 });
    await returnToForeground(phone);

    await waitFor(() =>
      expect(listReminderTimes(phone)).toEqual([
        '2027-01-13T17:30:00.000Z',
        '2027-01-13T17:45:00.000Z',
      ]),
    );
  });

  test('is omitted when its time has passed, and the entry saves', async () => {
    const { phone } = await launchWithPick({}, { time: '2027-01-13T12:00:00Z' });

    await schedulePick({ date: '2027-01-13', time: '12:10' });
    await phone.advanceSeconds(10 * 60);

    expect(await screen.findByText('Scheduled for 12:10')).toBeOnTheScreen();
    expect(phone.platform.reminderScheduler.listDeliveredReminders()).toEqual([]);
  });

  test('is omitted while the profile mutes reminders', async () => {
    const { phone } = await launchWithEntry({ mutedNotificationTypes: ['reminder'] });

    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('is cancelled when the workout is completed early', async () => {
    const { phone } = await launchWithEntry();

    await startSession(phone);
    await phone.advanceSeconds(600);
    await pressButton('Save');

    await waitFor(() => expect(listReminderTimes(phone)).toEqual([]));
  });

  test('is cancelled when the server ends the member’s session', async () => {
    const { phone, member } = await launchWithEntry();

    await member.call(deleteAccountEndpoint, {});
    await returnToForeground(phone);

    await waitFor(() => expect(listReminderTimes(phone)).toEqual([]));
  });

  test('outlives the app, and a tap opens its workout from an offline cold start', async () => {
    const { phone } = await launchWithEntry();
    const { reminderScheduler } = phone.platform;
    await phone.killApp();
    await phone.setOnline(false);
    await phone.setTime('2027-01-13T17:45:00Z');

    reminderScheduler.tapReminder(reminderScheduler.listDeliveredReminders()[0]);
    await phone.launchApp();

    expect(await screen.findByRole('heading', { name: 'Evening Engine' })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  async function scheduleAndAnswerPrompt(promptAnswer) {
    const { phone } = await launchWithPick();
    phone.platform.reminderScheduler.promptAnswer = promptAnswer;
    await schedulePick({ date: '2027-01-13', time: '18:00' });
    await pressButton('Calendar');
    return phone;
  }

  test.each([
    ['denied', /^Notifications are off/],
    ['inexact', /up to an hour late/],
  ])('when it is %s, Calendar shows a banner and the saved entry', async (answer, expected) => {
    await scheduleAndAnswerPrompt(answer);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('Planned · 18:00 · 10 min')).toBeOnTheScreen();
  });

  test('the banner disappears after it is granted in the system’s settings', async () => {
    const phone = await scheduleAndAnswerPrompt('denied');
    await screen.findByText(/^Notifications are off/);

    phone.platform.reminderScheduler.permission = 'granted';
    await returnToForeground(phone);

    await waitFor(() => expect(screen.queryByText(/^Notifications are off/)).toBeNull());
  });
});
