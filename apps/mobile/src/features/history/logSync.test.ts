import { deleteLog, editLog } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  pickDateTime,
  pressButton,
  returnToForeground,
  waitUntilSynced,
} from '../../../test/actions.ts';
import {
  deleteLogRow,
  launchInHistory,
  saveActivity,
  saveAndSync,
} from '../../../test/progressActions.ts';
import { listServerLogs, server } from '../../../test/server.ts';

describe('unsynced writes', () => {
  /** The server refuses the run, because the phone's clock is a week ahead. */
  async function logRefusedRun() {
    const member = await server.createMember();
    const phone = await launchInHistory(member, { time: '2027-01-20T12:00:00Z' });
    await pressButton('Log activity');
    await saveActivity('30');
    await screen.findByText('Not synced');
    return { phone, member };
  }

  test('shows an offline edit at once, marked as waiting', async () => {
    const member = await server.createMember();
    await member.saveLog();
    const phone = await launchInHistory(member);
    await pressButton(/Run/);
    await phone.setOnline(false);

    await pressButton('Edit');
    await saveActivity('45');
    await screen.findByLabelText('Duration: 45 min');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /45 min.*Waiting to sync/ }),
    ).toBeOnTheScreen();
  });

  test('removes a refused log when its write is discarded', async () => {
    await logRefusedRun();

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });

  test('saves a refused log after an edit corrects it', async () => {
    const { phone, member } = await logRefusedRun();
    await pressButton(/Not synced/);
    await pressButton('Edit');

    await pickDateTime('Date', { date: '2027-01-12' });
    await saveAndSync(phone, member);

    expect(await listServerLogs(member)).toMatchObject([{ localDate: '2027-01-12' }]);
  });

  test('keeps the other changes of a refused edit when its date is corrected', async () => {
    const member = await server.createMember();
    await member.saveLog();
    const phone = await launchInHistory(member, { time: '2027-01-20T12:00:00Z' });
    await pressButton(/Run/);
    await pressButton('Edit');
    await pickDateTime('Date', { date: '2027-01-20' });
    await saveActivity('45');
    await screen.findByText('Not synced');

    await pressButton('Edit');
    await pickDateTime('Date', { date: '2027-01-12' });
    await saveAndSync(phone, member);

    expect(await listServerLogs(member)).toMatchObject([
      { localDate: '2027-01-12', durationSec: 2700 },
    ]);
  });

  test('leaves no failed write after a refused log is deleted', async () => {
    const { phone, member } = await logRefusedRun();

    await deleteLogRow(/Not synced/);

    await waitUntilSynced(phone, member);
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});

describe('a second phone', () => {
  /** Syncs a run, a ride and a walk. Another device then edits the run, deletes the ride and adds a swim. */
  async function changeLogsAfterFirstSync() {
    const member = await server.createMember();
    const run = await member.saveLog({ activityType: 'run' });
    const ride = await member.saveLog({ activityType: 'ride' });
    await member.saveLog({ activityType: 'walk' });
    const phone = await launchInHistory(member);
    await screen.findByText('Ride');

    await editLog(member, run, { durationSec: 2700 });
    await deleteLog(member, ride);
    await member.saveLog({ activityType: 'swim' });
    return phone;
  }

  function recordDownloadedRevisions(phone) {
    const revisions = [];
    phone.state.fetch = async (url, init) => {
      const response = await fetch(url, init);
      if (url.includes('/v1/log')) {
        revisions.push(...(await response.clone().json()).items);
      }
      return response;
    };
    return revisions;
  }

  test('receives additions, edits and deletions', async () => {
    await returnToForeground(await changeLogsAfterFirstSync());

    expect(await screen.findByText('Swim')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Run.*45 min/ })).toBeOnTheScreen();
    expect(screen.queryByText('Ride')).not.toBeOnTheScreen();
  });

  test('does not download an unchanged log again', async () => {
    const phone = await changeLogsAfterFirstSync();
    const revisions = recordDownloadedRevisions(phone);

    await returnToForeground(phone);

    await screen.findByText('Swim');
    expect(revisions).toMatchObject([
      { log: { title: 'Run' } },
      { log: null },
      { log: { title: 'Swim' } },
    ]);
  });

  test('keeps the other phone’s edit of a different field', async () => {
    const member = await server.createMember();
    const run = await member.saveLog();
    const phone = await launchInHistory(member);
    await pressButton(/Run/);
    await pressButton('Edit');
    await editLog(member, run, { note: 'Windy' });

    await enterText('Duration', '45');
    await saveAndSync(phone, member);

    expect(await listServerLogs(member)).toMatchObject([{ note: 'Windy', durationSec: 2700 }]);
  });
});
