import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import {
  deleteScheduleEntry,
  listSchedule,
  scheduleWorkout,
} from '@coached/server/test/scheduleFixtures';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchAs,
  launchWithPick,
  pickDateTime,
  pressButton,
  pressControl,
  returnToForeground,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { deleteTodaysEntry, launchWithEntry, schedulePick } from '../../../test/calendarActions.ts';
import { server } from '../../../test/server.ts';

test('adds a library workout on the selected day', async () => {
  const workout = libraryWorkouts[40];
  const member = await server.createMember();
  const phone = await launchAs(member);

  await pressButton('Calendar');
  await pressButton('Friday, January 15');
  await pressButton('Schedule a workout');
  await pressButton('Choose a workout');
  await enterText('Search the library', workout.title);
  await pressButton(new RegExp(`^${workout.title}`));
  await pickDateTime('Time', { time: '07:30' });
  await pressControl('radio', '60 min before');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Friday, January 15, Planned' });
  await waitUntilSynced(phone, member);

  expect(await listSchedule(member)).toMatchObject([
    { workoutId: workout.id, startsAt: '2027-01-15T07:30:00.000Z', reminderMin: 60 },
  ]);
});

test('an entry without a workout is not saved', async () => {
  await launchAs(await server.createMember());

  await pressButton('Calendar');
  await pressButton('Schedule a workout');
  await pressButton('Save');

  expect(await screen.findByText('Choose a workout.')).toBeOnTheScreen();
});

test('scheduling opens the Paywall for a visitor', async () => {
  await launchAs(await server.createVisitor());

  await pressButton('Calendar');
  await pressButton('Schedule a workout');

  expect(await screen.findByText('Subscribe to schedule workouts')).toBeOnTheScreen();
});

test.each([
  ['today', '2027-01-13', 'Scheduled for 18:00'],
  ['tomorrow', '2027-01-14', 'Coach’s pick'],
])('with an entry for %s (%s), the next step is "%s"', async (_, date, expected) => {
  await launchWithPick();

  await schedulePick({ date, time: '18:00' });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an entry becomes missed when its day ends', async () => {
  const { phone } = await launchWithEntry();
  await pressButton('Calendar');

  await phone.setTime('2027-01-14T00:00:00Z');

  expect(await screen.findByLabelText('Wednesday, January 13, Missed')).toBeOnTheScreen();
});

test('loads the entries of an earlier month', async () => {
  const { member, workout } = await launchWithPick();
  await scheduleWorkout(member, { workoutId: workout.id, startsAt: '2026-12-31T23:30:00Z' });

  await pressButton('Calendar');
  await pressButton('Previous month');

  expect(await screen.findByLabelText('Thursday, December 31, Missed')).toBeOnTheScreen();
});

test('drops an entry that another phone deleted', async () => {
  const { phone, member, entry } = await launchWithEntry();

  await deleteScheduleEntry(member, entry);
  await returnToForeground(phone);

  expect(await screen.findByText('Build today’s session')).toBeOnTheScreen();
});

test('an entry that the server refused can be deleted', async () => {
  const { phone, member } = await launchWithPick();
  await server.runSql('delete from entitlements where user_id = $1', [member.userId]);
  await schedulePick({ date: '2027-01-13', time: '18:00' });
  await screen.findByText('1 change couldn’t be synced.');

  await deleteTodaysEntry();
  await waitUntilSynced(phone, member);

  expect(await screen.findByText('Nothing scheduled or logged on this day.')).toBeOnTheScreen();
});

test('a log marks its day and opens its detail', async () => {
  const member = await server.createMember();
  await member.saveLog({ startedAt: '2027-01-11T07:00:00Z', note: 'Along the river' });
  await launchAs(member);

  await pressButton('Calendar');
  await pressButton('Monday, January 11, Done');
  await pressButton(/^Run/);

  expect(await screen.findByText('Along the river')).toBeOnTheScreen();
});
