import { FOR_TIME_FIELDS } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { enterText, launchAs, openTab, pressButton, waitUntilSynced } from './actions.ts';
import { server } from './server.ts';

export async function launchInHistory(member, phoneOptions = {}) {
  const phone = await launchAs(member, phoneOptions);
  await openTab('Progress');
  await pressButton('History');
  return phone;
}

/** Saves the open log editor, and waits until the server has the edit. */
export async function saveAndSync(phone, member) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await waitUntilSynced(phone, member);
}

/** Saves the open Log Activity form. */
export async function saveActivity(durationText: string) {
  await enterText('Duration', durationText);
  await pressButton('Save');
}

/** Launches the app with a For Time pick, "Fast Three", which the member did in `timeSec` on January 6. */
export async function launchWithTimeRecord(timeSec: number) {
  const { coachId } = await server.createCoach();
  const workout = await server.insertPick({
    coachId,
    title: 'Fast Three',
    publishedAt: '2027-01-10T00:00:00Z',
    ...FOR_TIME_FIELDS,
  });
  const member = await server.createMember({ coachId });
  await member.saveLog({ workoutId: workout.id, startedAt: '2027-01-06T12:00:00Z', timeSec });
  const phone = await launchAs(member);
  await screen.findByText('Coach’s pick');
  return { phone, member, workout };
}

/** Opens the next step on Today, and saves a finish time without the timer. */
export async function logFinishTime(minuteText: string) {
  await pressButton(/Coach’s pick/);
  await pressButton('Log without timer');
  await enterText('Finish time, minutes', minuteText);
  await enterText('Finish time, seconds', '0');
  await pressButton('Save');
  await screen.findByText('Workout saved');
}

/** Opens the log of the row `name`, and deletes it. */
export async function deleteLogRow(name: RegExp) {
  await pressButton(name);
  await pressButton('Delete');
  await pressButton('Delete log');
}
