import { randomUUID } from 'node:crypto';
import { createApiClient } from '@coached/api/client';
import { refreshTokensEndpoint, type Credentials } from '@coached/api/endpoints/auth';
import { joinCoachEndpoint } from '@coached/api/endpoints/coaches';
import { saveLogEndpoint } from '@coached/api/endpoints/logs';
import { saveProfileEndpoint } from '@coached/api/endpoints/profile';
import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { sendRequest, type Connection } from '@coached/api/sendRequest';
import type { ProfileInput } from '@coached/domain/profile';
import { TEST_START_TIME } from './testClock.ts';

// The phone's Jest tests load this module too, so it imports no server code.

export const TEST_PROFILE: ProfileInput = {
  displayName: 'Sam Rivera',
  goal: 'fitness',
  daysPerWeek: 4,
  sessionMinutes: 20,
  setups: ['bodyweight'],
  level: 'intermediate',
  timezone: 'UTC',
};

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a workout log when `overrides` has a `workoutId`, and otherwise a 30-minute run. */
export function buildLogInput(overrides = {}) {
  return {
    clientId: randomUUID(),
    ...('workoutId' in overrides ? { kind: 'workout' } : { kind: 'activity', activityType: 'run' }),
    startedAt: TEST_START_TIME,
    timezone: 'UTC',
    durationSec: 1800,
    ...overrides,
  };
}

/** The two steps that no endpoint offers to a test. */
type PrivilegedSteps = {
  createSession(email: string): Promise<Credentials>;
  createCoachAccount(coach: {
    email: string;
    name: string;
    bio: string;
  }): Promise<{ coachId: string; inviteCode: string }>;
};

type MemberOptions = Partial<ProfileInput> & { coachId?: string };

export function createUserFactory(connection: Connection, steps: PrivilegedSteps) {
  /** Returns a signed-in user without a profile. */
  async function createUser(email = createTestEmail()) {
    const credentials = await steps.createSession(email);
    const { refreshToken, accessToken } = credentials;
    const client = createApiClient({
      connection,
      initialAccessToken: accessToken,
      refreshAccessToken: async () =>
        (await sendRequest(connection, refreshTokensEndpoint, { body: { refreshToken } }))
          .accessToken,
    });
    const saveLog = (overrides = {}) =>
      client.call(saveLogEndpoint, { body: buildLogInput(overrides) });
    return { ...credentials, ...client, email, saveLog };
  }

  /** Returns an onboarded user without a subscription. */
  async function createVisitor({ coachId, ...profile }: MemberOptions = {}) {
    const user = await createUser();
    await user.call(saveProfileEndpoint, { body: { ...TEST_PROFILE, ...profile } });
    if (coachId) {
      await user.call(joinCoachEndpoint, { params: { coachId } });
    }
    return user;
  }

  /** Returns an onboarded user who is entitled for 365 days. */
  async function createMember(options: MemberOptions = {}) {
    const user = await createVisitor(options);
    // The first purchase is only a 7-day trial.
    for (const plan of ['monthly', 'annual']) {
      await user.call(submitPurchaseEndpoint, {
        body: { store: 'app_store', purchaseToken: `test:${plan}:${randomUUID()}` },
      });
    }
    return user;
  }

  async function createCoach({ name = 'Maya Okafor', bio = 'Short, hard sessions.' } = {}) {
    const email = createTestEmail();
    const coach = await steps.createCoachAccount({ email, name, bio });
    const user = await createUser(email);
    await user.call(saveProfileEndpoint, { body: { ...TEST_PROFILE, displayName: name } });
    return { ...user, ...coach, name };
  }

  return { createUser, createVisitor, createMember, createCoach };
}
