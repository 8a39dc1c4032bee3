import type { ProfileInput } from '@coached/domain/profile';
import { getOrCreateUser } from '../../src/features/account/getOrCreateUser.ts';
import { joinCoach } from '../../src/features/coaches/joinCoach.ts';
import { saveProfile } from '../../src/features/profile/saveProfile.ts';
import { setRequestTime, type DemoContext } from './demoContext.ts';

type NewUser = {
  email: string;
  createdAtMs: number;
  answers: Pick<ProfileInput, 'displayName'> & Partial<ProfileInput>;
  coachId?: string;
};

/** Signs a user up at `createdAtMs`, without a subscription, and returns their id. */
export async function onboardUser(
  { transaction, timezone }: DemoContext,
  { email, createdAtMs, answers, coachId }: NewUser,
): Promise<string> {
  const input: ProfileInput = {
    goal: 'fitness',
    daysPerWeek: 3,
    sessionMinutes: 25,
    setups: ['bodyweight'],
    level: 'beginner',
    timezone,
    ...answers,
  };
  await setRequestTime(transaction, createdAtMs);
  const { id: userId } = await getOrCreateUser(transaction, email);
  await saveProfile(transaction, { userId, input, changedAtMs: createdAtMs, nowMs: createdAtMs });
  if (coachId !== undefined) {
    await joinCoach(transaction, userId, coachId);
  }
  return userId;
}
