import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Credentials } from '@coached/api/endpoints/auth';
import { DAY_MS } from '@coached/domain/duration';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Services } from '../../services.ts';
import { getOrCreateUser } from '../account/getOrCreateUser.ts';
import type { AccessTokens } from './accessTokens.ts';
import {
  deleteSessionOfToken,
  deleteSupersededTokens,
  findSessionForUpdate,
  insertRefreshToken,
  upsertSession,
  type Session,
} from './sessionQueries.ts';

/** Each refresh extends the session by this much. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

type SessionServices = Pick<Services, 'database' | 'accessTokens'>;

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

async function issueCredentials(
  transaction: Database,
  accessTokens: AccessTokens,
  {
    session,
    parentTokenHash,
    nowMs,
  }: { session: Session; parentTokenHash: string | null; nowMs: number },
): Promise<Credentials> {
  const { sessionId, userId } = session;
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = toTimestamp(nowMs + SESSION_IDLE_TIMEOUT_MS);
  await upsertSession(transaction, { id: sessionId, userId, expiresAt });
  await insertRefreshToken(transaction, {
    sessionId,
    tokenHash: hashToken(refreshToken),
    parentTokenHash,
  });
  return { userId, refreshToken, accessToken: accessTokens.signToken(session, nowMs) };
}

/**
 * The caller must have verified that the client controls `email`. A suspended user gets a session
 * too, with which they can export or delete their account.
 */
export function createSession(
  { database, accessTokens }: SessionServices,
  email: string,
  nowMs: number,
): Promise<Credentials> {
  return database.transaction().execute(async (transaction) => {
    const user = await getOrCreateUser(transaction, email);
    const session = { sessionId: randomUUID(), userId: user.id, authSubject: user.authSubject };
    return issueCredentials(transaction, accessTokens, { session, parentTokenHash: null, nowMs });
  });
}

/**
 * Rotates `refreshToken`. It stays valid until a token issued for it is used, so a client that
 * never received the response can repeat the request.
 */
export function refreshSession(
  { database, accessTokens }: SessionServices,
  refreshToken: string,
  nowMs: number,
): Promise<Credentials> {
  const tokenHash = hashToken(refreshToken);
  return database.transaction().execute(async (transaction) => {
    const session = await findSessionForUpdate(transaction, tokenHash, toTimestamp(nowMs));
    if (!session) {
      throw new ApiError('unauthorized', 'refreshToken is unknown, superseded or expired');
    }
    await deleteSupersededTokens(transaction, session.sessionId, tokenHash);
    return issueCredentials(transaction, accessTokens, {
      session,
      parentTokenHash: tokenHash,
      nowMs,
    });
  });
}

export async function revokeSession(database: Database, refreshToken: string): Promise<void> {
  await deleteSessionOfToken(database, hashToken(refreshToken));
}
