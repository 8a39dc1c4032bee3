import { applyProfileChange, type Profile, type ProfileInput } from '@coached/domain/profile';
import { getLocalDate, toTimestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { updateUser } from '../account/queries.ts';
import { updateStreak } from '../streaks/updateStreak.ts';
import { findProfile, upsertProfile } from './queries.ts';

type ProfileUpdate = { userId: string; input: ProfileInput; changedAtMs: number; nowMs: number };

export async function saveProfile(
  transaction: Database,
  { userId, input, changedAtMs, nowMs }: ProfileUpdate,
): Promise<Profile> {
  await lockMember(transaction, userId);
  const storedProfile = await findProfile(transaction, userId);

  // A change cannot lie in the future, or rewrite the goals of weeks before the previous change.
  const previousChangeMs = storedProfile ? Date.parse(storedProfile.changedAt) : 0;
  const effectiveAtMs = Math.min(Math.max(changedAtMs, previousChangeMs), nowMs);
  const changeDate = getLocalDate(effectiveAtMs, input.timezone);
  const profile = applyProfileChange(storedProfile, { userId, input, changeDate });

  const { displayName, ...profileFields } = profile;
  await updateUser(transaction, userId, { displayName });
  await upsertProfile(transaction, { ...profileFields, changedAt: toTimestamp(effectiveAtMs) });
  await updateStreak(transaction, userId, nowMs);
  return profile;
}
