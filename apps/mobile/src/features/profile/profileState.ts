import { getProfileEndpoint, saveProfileEndpoint } from '@coached/api/endpoints/profile';
import { hasErrorCode } from '@coached/api/errors';
import {
  applyProfileChange,
  profileInputSchema,
  type Profile,
  type ProfileInput,
} from '@coached/domain/profile';
import { getLocalDate, timestampSchema, toTimestamp } from '@coached/domain/zonedTime';
import { atom, useAtomValue } from 'jotai';
import { accountAtom, useAccount, type Account } from '../../account/account.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';
import { refreshStoredAtom } from '../../sync/useSyncQuery.ts';
import { defineWrite } from '../../sync/write.ts';
import { enqueueWrite, isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';

const syncedProfileAtom = createStoredAtom<Profile | null>('profile', null);

export const saveProfileWrite = defineWrite({
  kind: 'save_profile',
  inputSchema: profileInputSchema.extend({ changedAt: timestampSchema }),
  describe: () => 'Update your profile',
  async send({ apiClient, store }, body) {
    store.set(syncedProfileAtom, await apiClient.call(saveProfileEndpoint, { body }));
  },
});

/** The server's profile with the queued changes applied. Null before onboarding. */
export const profileAtom = atom((get) => {
  const { userId } = get(accountAtom);
  let profile = get(syncedProfileAtom);
  for (const { input } of get(writeQueueAtom).filter((entry) =>
    isEntryOf(saveProfileWrite, entry),
  )) {
    const changeDate = getLocalDate(Date.parse(input.changedAt), input.timezone);
    profile = applyProfileChange(profile, { userId, input, changeDate });
  }
  return profile;
});

/** Only for the screens after onboarding. */
export function useProfile(): Profile {
  const profile = useAtomValue(profileAtom);
  if (!profile) {
    throw new Error('useProfile was called before onboarding');
  }
  return profile;
}

export function saveProfile(account: Account, input: ProfileInput): void {
  enqueueWrite(account, saveProfileWrite, {
    ...input,
    changedAt: toTimestamp(account.platform.clock.getNowMs()),
  });
}

async function fetchProfile({ apiClient }: Account): Promise<Profile | null> {
  try {
    return await apiClient.call(getProfileEndpoint, {});
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** Fetches first, so that following the device's time zone never undoes another device's edit. */
export async function syncProfile(account: Account): Promise<void> {
  await refreshStoredAtom(account, syncedProfileAtom, () => fetchProfile(account));
  const profile = account.store.get(profileAtom);
  const timezone = account.platform.device.getTimezone();
  if (profile && profile.timezone !== timezone) {
    saveProfile(account, { ...profile, timezone });
  }
}

/** Returns a function that queues `changes` and keeps the other fields. */
export function useUpdateProfile(): (changes: Partial<ProfileInput>) => void {
  const account = useAccount();
  const profile = useProfile();
  return (changes) => saveProfile(account, { ...profile, ...changes });
}
