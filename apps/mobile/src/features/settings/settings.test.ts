import { getCommunityEndpoint } from '@coached/api/endpoints/coaches';
import { getProfileEndpoint } from '@coached/api/endpoints/profile';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  enterText,
  launchAs,
  launchWithPick,
  pressButton,
  pressControl,
  setSwitch,
  signInWithCode,
  waitUntilCached,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';

async function openSettings(profile = {}) {
  const member = await server.createMember(profile);
  const phone = await launchAs(member);
  await pressButton('Settings');
  await screen.findByText(member.email);
  return {
    member,
    phone,
    async fetchSyncedProfile() {
      await waitUntilSynced(phone, member);
      return member.call(getProfileEndpoint, {});
    },
  };
}

describe('the profile', () => {
  test.each([
    ['Goal', 'radio', 'Strength', { goal: 'strength' }],
    ['Days per week', 'radio', '2', { weeklyGoal: 2 }],
    ['Session length', 'radio', '45', { sessionMinutes: 45 }],
    ['Equipment', 'checkbox', 'Gym', { setups: ['bodyweight', 'gym'] }],
    ['Level', 'radio', 'Advanced', { level: 'advanced' }],
    ['Avoid', 'checkbox', 'Jumping', { avoidTags: ['jumping'] }],
  ])('saves a change of %s', async (fieldLabel, role, optionLabel, expectedFields) => {
    const { fetchSyncedProfile } = await openSettings();

    await pressButton(new RegExp(`^${fieldLabel}`));
    await pressControl(role, optionLabel);
    await pressButton('Save');

    expect(await fetchSyncedProfile()).toMatchObject(expectedFields);
  });

  test('shows a new name at once while offline', async () => {
    const { phone } = await openSettings({ displayName: 'Sam Rivera' });
    await phone.setOnline(false);

    await pressButton(/Sam Rivera/);
    await enterText('Your name', ' Sam Okoye ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Sam Okoye/ })).toBeOnTheScreen();
  });

  test('needs at least one setup', async () => {
    await openSettings({ setups: ['gym'] });

    await pressButton(/^Equipment/);
    await pressControl('checkbox', 'Gym');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one setup.');
  });

  test('saves the units', async () => {
    const { fetchSyncedProfile } = await openSettings({ loadUnit: 'kg', distanceUnit: 'km' });

    await pressControl('radio', 'lb');
    await pressControl('radio', 'mi');

    expect(await fetchSyncedProfile()).toMatchObject({ loadUnit: 'lb', distanceUnit: 'mi' });
  });

  test('mutes exactly the notification types that are switched off', async () => {
    const { fetchSyncedProfile } = await openSettings({ mutedNotificationTypes: ['reminder'] });

    await setSwitch('Friend requests', false);
    await setSwitch('Workout reminders', true);

    expect((await fetchSyncedProfile()).mutedNotificationTypes).toEqual(['friend_request']);
  });
});

describe('leaving the community', () => {
  async function leaveCommunity() {
    await pressButton('Settings');
    await pressButton('Leave the community');
    await pressButton('Leave');
    await pressButton('Back');
    await screen.findByLabelText(/^This week/);
  }

  test('hides the picks, also while offline', async () => {
    const { phone } = await launchWithPick({ title: 'Monday Engine' });
    await phone.setOnline(false);

    await leaveCommunity();

    expect(screen.queryAllByText('Monday Engine')).toEqual([]);
  });

  test('ends the membership and keeps the logs', async () => {
    const member = await server.createMember({ coachId: (await server.createCoach()).coachId });
    await member.saveLog();
    const phone = await launchAs(member);

    await leaveCommunity();
    await waitUntilSynced(phone, member);

    expect(await member.call(getCommunityEndpoint, {})).toMatchObject({ coach: null });
    expect(await screen.findByText('1/4')).toBeOnTheScreen();
  });
});

describe('the export', () => {
  async function exportData(phone) {
    await pressButton('Export my data');
    return waitFor(() => JSON.parse(phone.state.sharedFiles[0].json));
  }

  test('shares the member’s data as a JSON file', async () => {
    const { member, phone } = await openSettings();
    await member.saveLog({ note: 'Felt strong 💪' });

    const { data } = await exportData(phone);

    expect(data.privateLogFields).toMatchObject([{ note: 'Felt strong 💪' }]);
  });

  test('says so when the server is unreachable', async () => {
    const { phone } = await openSettings();
    await phone.setOnline(false);

    await pressButton('Export my data');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });
});

describe('signing out', () => {
  async function requestSignOutWithUnsyncedChange() {
    const settings = await openSettings({ loadUnit: 'kg' });
    await settings.phone.setOnline(false);
    await pressControl('radio', 'lb');
    await pressButton('Sign out');
    return settings;
  }

  test('warns of unsynced changes', async () => {
    await requestSignOutWithUnsyncedChange();

    expect(screen.getByText(/You have 1 unsynced change\./)).toBeOnTheScreen();
  });

  test('keeps unsynced changes for the next sign-in', async () => {
    const { member, phone, fetchSyncedProfile } = await requestSignOutWithUnsyncedChange();

    await pressButton('Sign out anyway');
    await phone.setOnline(true);
    await signInWithCode(member.email);

    expect(await fetchSyncedProfile()).toMatchObject({ loadUnit: 'lb' });
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
  }

  function listStoredKeys(phone, { userId }) {
    const storage = phone.platform.openStorage(`user-${userId}`);
    return ['profile', 'entitlement', 'queryCache'].filter((key) => storage.getItem(key) !== null);
  }

  test('says that billing must be cancelled in the store', async () => {
    await openSettings();

    await pressButton('Delete account');

    expect(await screen.findByText(/cancel it in the store/)).toBeOnTheScreen();
  });

  test('removes the account from the server', async () => {
    const { member } = await openSettings();

    await confirmDeletion();
    await screen.findByLabelText('Email');

    await expect(member.call(getProfileEndpoint, {})).rejects.toMatchObject({ status: 401 });
  });

  test('removes the member’s data from the phone', async () => {
    const { member, phone } = await openSettings();
    await waitUntilCached(phone, member, member.email);

    await confirmDeletion();

    await waitFor(() => expect(listStoredKeys(phone, member)).toEqual([]));
  });

  test('removes the data from the phone when the response is lost', async () => {
    const { member, phone } = await openSettings();
    phone.state.fetch = async (url, init) => {
      const response = await fetch(url, init);
      const isLost = init.method === 'DELETE' && response.ok;
      return isLost ? Promise.reject(new TypeError('Network request failed')) : response;
    };

    await confirmDeletion();

    await waitFor(() => expect(listStoredKeys(phone, member)).toEqual([]));
  });

  test('keeps the data on the phone when the server is unreachable', async () => {
    const { member, phone } = await openSettings();
    await phone.setOnline(false);

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(listStoredKeys(phone, member)).toContain('profile');
  });
});

test.each([
  ['Support', 'test:support'],
  ['Terms of use', 'test:terms'],
  ['Privacy policy', 'test:privacy'],
])('%s opens its configured address', async (title, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openSettings();

  await pressButton(title);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
