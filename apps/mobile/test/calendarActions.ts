import { scheduleWorkout } from '@coached/server/test/scheduleFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, pickDateTime, pressButton, pressControl } from './actions.ts';
import { server } from './server.ts';

/** Launches the app with a 10-minute AMRAP today at 18:00, whose reminder is at 17:45. */
export async function launchWithEntry(profile = {}) {
  const member = await server.createMember(profile);
  const workout = await server.insertWorkout({ ownerId: member.userId, title: 'Evening Engine' });
  const entry = await scheduleWorkout(member, { workoutId: workout.id });
  const phone = await launchAs(member);
  await screen.findByText('Scheduled for 18:00');
  return { phone, member, entry };
}

/** Schedules the pick on Today with a 15-minute reminder, and returns to Today. */
export async function schedulePick({ date, time }) {
  await pressButton(/Coach’s pick/);
  await pressButton('Schedule');
  await pickDateTime('Date', { date });
  await pickDateTime('Time', { time });
  await pressControl('radio', '15 min before');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Challenge a friend' });
  await pressButton('Back');
}

export async function openTodaysEntry() {
  await pressButton('Calendar');
  await pressButton(/^Edit /);
}

export async function deleteTodaysEntry() {
  await openTodaysEntry();
  await pressButton('Delete');
  await pressButton('Delete entry');
}

export async function restartOffline(phone) {
  await phone.killApp();
  await phone.setOnline(false);
  await phone.launchApp();
}
