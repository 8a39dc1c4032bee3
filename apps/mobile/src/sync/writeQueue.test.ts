import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  launchWithPick,
  pressButton,
  signInWithCode,
  waitUntilCached,
  waitUntilSynced,
} from '../../test/actions.ts';
import { listServerLogs, server } from '../../test/server.ts';
import { startUnresponsiveServer } from '../../test/startUnresponsiveServer.ts';

async function openSummary() {
  await pressButton(/^Test workout/);
  await pressButton('Log without timer');
}

async function logWorkout() {
  await openSummary();
  await pressButton('Save');
  await pressButton('Done');
}

test('stores one log when Save is tapped three times and the first response is lost', async () => {
  const { phone, member } = await launchWithPick();
  let saveRequestCount = 0;
  phone.state.fetch = async (url, init) => {
    const response = await fetch(url, init);
    const isFirstSave = url.endsWith('/v1/logs') && ++saveRequestCount === 1;
    return isFirstSave ? Promise.reject(new TypeError('Network request failed')) : response;
  };
  await openSummary();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await waitUntilSynced(phone, member);

  expect(saveRequestCount).toBe(2);
  expect(await listServerLogs(member)).toHaveLength(1);
});

test('sends a queued log after the process dies', async () => {
  const { phone, member } = await launchWithPick();
  await phone.setOnline(false);
  await logWorkout();
  await phone.killApp();

  await phone.setOnline(true);
  await phone.launchApp();
  await waitUntilSynced(phone, member);

  expect(await listServerLogs(member)).toHaveLength(1);
});

describe('when two logs are queued and the refresh token is rejected', () => {
  async function queueLogsAndRevokeSession() {
    const { phone, member } = await launchWithPick();
    await phone.setOnline(false);
    await logWorkout();
    await logWorkout();
    await server.runSql('update users set auth_subject = default where id = $1', [member.userId]);
    await server.runSql('delete from auth_sessions where user_id = $1', [member.userId]);
    await phone.setOnline(true);
    return { phone, member };
  }

  function listLogRows(...users) {
    return server.runSql('select id from workout_logs where user_id = any ($1)', [
      users.map(({ userId }) => userId),
    ]);
  }

  test('uploads both when the same member signs in', async () => {
    const { phone, member } = await queueLogsAndRevokeSession();

    await signInWithCode(member.email);
    await waitUntilSynced(phone, member);

    expect(await listLogRows(member)).toHaveLength(2);
  });

  test('uploads none when another member signs in', async () => {
    const { phone, member } = await queueLogsAndRevokeSession();
    const otherMember = await server.createMember();

    await signInWithCode(otherMember.email);
    await waitUntilCached(phone, otherMember, '/v1/community');

    expect(await listLogRows(member, otherMember)).toEqual([]);
  });
});

describe('when the server accepts connections and never responds', () => {
  let unresponsiveServer;
  afterEach(() => unresponsiveServer.stop());

  async function relaunchAgainstUnresponsiveServer() {
    unresponsiveServer = await startUnresponsiveServer();
    const { phone, member } = await launchWithPick();
    await waitUntilCached(phone, member, 'Test workout', '/v1/movements');
    await phone.killApp();
    phone.state.fetch = (url, init) => fetch(url.replace(server.url, unresponsiveServer.url), init);
    await phone.launchApp();
  }

  test('shows cached data without any response', async () => {
    await relaunchAgainstUnresponsiveServer();

    expect(await screen.findByText('Coach’s pick')).toBeOnTheScreen();
    expect(unresponsiveServer.abortedPaths).toEqual([]);
  });

  test('keeps a write queued after the 10-second timeout', async () => {
    await relaunchAgainstUnresponsiveServer();

    await logWorkout();
    await waitFor(() => expect(unresponsiveServer.abortedPaths).toContain('/v1/logs'));

    expect(screen.getByText('1 change waiting to sync.')).toBeOnTheScreen();
  });
});

describe('when the server refuses a write', () => {
  function refuseNextSave(phone) {
    phone.state.fetch = async (url, init) => {
      if (!url.endsWith('/v1/logs')) {
        return fetch(url, init);
      }
      phone.state.fetch = fetch;
      return Response.json({ code: 'forbidden', message: 'refused' }, { status: 403 });
    };
  }

  async function logRefusedWorkout() {
    const { phone, member } = await launchWithPick();
    refuseNextSave(phone);
    await logWorkout();
    await screen.findByText('1 change couldn’t be synced.');
    return { phone, member };
  }

  test('shows "Not allowed" for a 403', async () => {
    await logRefusedWorkout();

    await pressButton('Review');

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  test('continues with the next write', async () => {
    const { member } = await logRefusedWorkout();

    await logWorkout();

    await waitFor(async () => expect(await listServerLogs(member)).toHaveLength(1));
  });

  test('sends it again on Retry', async () => {
    const { phone, member } = await logRefusedWorkout();

    await pressButton('Review');
    await pressButton('Retry');
    await waitUntilSynced(phone, member);

    expect(await listServerLogs(member)).toHaveLength(1);
  });

  test('stops counting it after Discard', async () => {
    await logRefusedWorkout();

    await pressButton('Review');
    await pressButton('Discard');
    await pressButton('Discard change');
    await pressButton('Back');

    expect(await screen.findByText('0/4')).toBeOnTheScreen();
  });
});

test('discards an unreadable cache without touching the write queue', async () => {
  const { phone, member } = await launchWithPick();
  await phone.setOnline(false);
  await logWorkout();
  await phone.killApp();
  phone.platform.openStorage(`user-${member.userId}`).setItem('queryCache', '{"truncated');

  await phone.launchApp();

  expect(await screen.findByText('1 change waiting to sync.')).toBeOnTheScreen();
  expect(screen.queryByText('Coach’s pick')).toBeNull();
});
