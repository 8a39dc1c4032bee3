import { createApiClient, type ApiClient } from '@coached/api/client';
import {
  credentialsSchema,
  refreshTokensEndpoint,
  signOutEndpoint,
  type Credentials,
} from '@coached/api/endpoints/auth';
import { hasErrorCode } from '@coached/api/errors';
import { sendRequest } from '@coached/api/sendRequest';
import { z } from 'zod';
import type { Platform } from '../platform/platform.ts';

const SECRET_KEY = 'auth';

const storedAuthSchema = z.object({
  formatVersion: z.literal(1),
  credentials: credentialsSchema.nullable(),
  /** Tokens of sessions that were signed out before the server could be told. */
  unrevokedRefreshTokens: z.array(z.string()),
});
type StoredAuth = z.infer<typeof storedAuthSchema>;

export type AuthSession = { userId: string; apiClient: ApiClient; signOut: () => void };

export type Authenticator = {
  /** Reports the stored session, or null, without any request. */
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials): Promise<void>;
  revokeEndedSessions(): Promise<void>;
};

/** Owns the tokens. `onSessionChange` receives null after a sign-out, requested or forced. */
export function createAuthenticator(
  {
    connection,
    secretStorage,
    crashReporter,
  }: Pick<Platform, 'connection' | 'secretStorage' | 'crashReporter'>,
  onSessionChange: (session: AuthSession | null) => void,
): Authenticator {
  let auth: StoredAuth = { formatVersion: 1, credentials: null, unrevokedRefreshTokens: [] };

  async function updateAuth(changes: Partial<StoredAuth>): Promise<void> {
    auth = { ...auth, ...changes };
    await secretStorage.setSecret(SECRET_KEY, JSON.stringify(auth));
  }

  async function revokeEndedSessions(): Promise<void> {
    await Promise.allSettled(
      auth.unrevokedRefreshTokens.map(async (refreshToken) => {
        await sendRequest(connection, signOutEndpoint, { body: { refreshToken } });
        await updateAuth({
          unrevokedRefreshTokens: auth.unrevokedRefreshTokens.filter(
            (token) => token !== refreshToken,
          ),
        });
      }),
    );
  }

  function createSession(initialCredentials: Credentials): AuthSession {
    let { refreshToken } = initialCredentials;
    let isActive = true;

    function signOut(): void {
      if (isActive) {
        isActive = false;
        onSessionChange(null);
        const unrevokedRefreshTokens = [...auth.unrevokedRefreshTokens, refreshToken];
        void updateAuth({ credentials: null, unrevokedRefreshTokens }).then(revokeEndedSessions);
      }
    }

    async function refreshAccessToken(): Promise<string> {
      try {
        const credentials = await sendRequest(connection, refreshTokensEndpoint, {
          body: { refreshToken },
        });
        if (isActive) {
          await updateAuth({ credentials });
          refreshToken = credentials.refreshToken;
        }
        return credentials.accessToken;
      } catch (error) {
        // Only the server's rejection ends the session. A lost response does not.
        if (hasErrorCode(error, 'unauthorized')) {
          signOut();
        }
        throw error;
      }
    }

    const apiClient = createApiClient({
      connection,
      initialAccessToken: initialCredentials.accessToken,
      refreshAccessToken,
    });
    return { userId: initialCredentials.userId, apiClient, signOut };
  }

  return {
    revokeEndedSessions,

    async restoreSession() {
      try {
        const text = await secretStorage.getSecret(SECRET_KEY);
        auth = text === null ? auth : storedAuthSchema.parse(JSON.parse(text));
      } catch (error) {
        // A keychain entry that cannot be decrypted leaves the member signed out, with their data.
        crashReporter.recordError(error);
      }
      onSessionChange(auth.credentials && createSession(auth.credentials));
    },

    async startSession(credentials) {
      await updateAuth({ credentials });
      onSessionChange(createSession(credentials));
    },
  };
}
