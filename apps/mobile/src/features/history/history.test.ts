import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { listRecords } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, waitUntilSynced } from '../../../test/actions.ts';
import { deleteLogRow, launchInHistory, saveAndSync } from '../../../test/progressActions.ts';
import { listServerLogs, server } from '../../../test/server.ts';

test('lists the logs newest first, with distances in the member’s unit', async () => {
  const member = await server.createMember({ distanceUnit: 'mi' });
  await member.saveLog({ activityType: 'ride', distanceKm: 16.093 });
  await member.saveLog({ activityType: 'swim', startedAt: '2026-12-28T12:00:00Z' });

  await launchInHistory(member);

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /30 min/ });
  expect(firstRow).toHaveTextContent(/Ride10 mi/);
  expect(secondRow).toHaveTextContent(/Swim/);
});

test('lets a member whose subscription has expired delete a log', async () => {
  const member = await server.createMember();
  await member.saveLog();
  await server.runSql("update entitlements set expires_at = '2027-01-01' where user_id = $1", [
    member.userId,
  ]);
  const phone = await launchInHistory(member);

  await deleteLogRow(/Run/);

  await waitUntilSynced(phone, member);
  expect(await listServerLogs(member)).toEqual([]);
});

describe('workout logs', () => {
  /** Returns a member who can log "Heavy Day", a workout of deadlifts. */
  async function createLifter(profile = {}) {
    const { coachId } = await server.createCoach();
    const member = await server.createMember(profile);
    const { items } = await member.call(listMovementsEndpoint, {});
    const movementIdByName = Object.fromEntries(items.map(({ name, id }) => [name, id]));
    const blocks = [{ movementId: movementIdByName.Deadlift, reps: 5 }];
    const { id: workoutId } = await server.insertPick({ coachId, title: 'Heavy Day', blocks });
    return { member, workoutId, movementIdByName };
  }

  async function openEditor(member) {
    const phone = await launchInHistory(member);
    await pressButton(/Heavy Day/);
    await screen.findByRole('button', { name: 'Open workout' });
    await pressButton('Edit');
    return phone;
  }

  test('adds a forgotten load, typed with a decimal comma', async () => {
    const { member, workoutId } = await createLifter();
    await member.saveLog({ workoutId });
    const phone = await openEditor(member);

    await enterText('Deadlift', '22,5');
    await saveAndSync(phone, member);

    expect(await listServerLogs(member)).toMatchObject([{ loads: [{ loadKg: 22.5 }] }]);
  });

  test('shows 135 lb as 135 when the log is reopened', async () => {
    const { member, workoutId } = await createLifter({ loadUnit: 'lb' });
    await member.saveLog({ workoutId });
    const phone = await openEditor(member);
    await enterText('Deadlift', '135');
    await saveAndSync(phone, member);

    await pressButton('Edit');

    expect(await screen.findByLabelText('Deadlift')).toHaveDisplayValue('135');
  });

  test.each([
    ['135 lb', 61.235],
    ['60 kg, shown as 132.28 lb,', 60],
  ])('sets no new record when %s is saved unchanged', async (_description, loadKg) => {
    const { member, workoutId, movementIdByName } = await createLifter({ loadUnit: 'lb' });
    const loads = [{ movementId: movementIdByName.Deadlift, loadKg }];
    const recordLog = await member.saveLog({ loads, startedAt: '2027-01-06T12:00:00Z' });
    await member.saveLog({ workoutId, loads });
    const phone = await openEditor(member);

    await enterText('Private note', 'Felt light');
    await saveAndSync(phone, member);

    expect(await listRecords(member)).toMatchObject([{ value: loadKg, logId: recordLog.id }]);
  });

  test('shows the blocks that were performed in an adapted workout', async () => {
    const { member, workoutId, movementIdByName } = await createLifter();
    const blocks = [{ movementId: movementIdByName['Air Squat'], reps: 12 }];
    await member.saveLog({ workoutId, adaptation: { blocks, formatParams: { capSec: 600 } } });
    await launchInHistory(member);

    await pressButton(/Heavy Day/);

    expect(await screen.findByRole('button', { name: /Air Squat.*12 reps/ })).toBeOnTheScreen();
    expect(screen.queryByText('Deadlift')).not.toBeOnTheScreen();
  });
});
