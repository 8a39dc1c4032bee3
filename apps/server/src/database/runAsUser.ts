import type { EntitlementTerm } from '@coached/domain/entitlement';
import { toTimestamp, type Timestamp } from '@coached/domain/zonedTime';
import { sql } from 'kysely';
import type { AccessTokenClaims } from '../features/auth/accessTokens.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Database } from './database.ts';

export type Caller = {
  userId: string;
  /** The session that issued the access token. It may have been revoked since. */
  sessionId: string;
  /** The caller's own coach id. Null for a member. */
  coachId: string | null;
  /** The time zone of the profile, or UTC before onboarding. */
  timezone: string;
  entitlementTerm: EntitlementTerm | null;
};

type CallerRow = Omit<Caller, 'sessionId' | 'entitlementTerm'> & {
  isSuspended: boolean;
  hasEntitlement: boolean;
  entitlementExpiresAt: Timestamp | null;
};

type RequestOptions = AccessTokenClaims & { nowMs: number; allowsSuspendedUser?: boolean };

/** Runs `callback` in a transaction that is under row-level security as the user `authSubject`. */
export function runAsUser<Result>(
  database: Database,
  { authSubject, sessionId, nowMs, allowsSuspendedUser = false }: RequestOptions,
  callback: (transaction: Database, caller: Caller) => Result | Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { rows } =
      await sql<CallerRow>`select * from begin_request(${authSubject}, ${toTimestamp(nowMs)})`.execute(
        transaction,
      );
    const [row] = rows;
    if (!row) {
      throw new ApiError('unauthorized', 'the user of the access token does not exist');
    }
    if (row.isSuspended && !allowsSuspendedUser) {
      throw new ApiError('account_suspended', `user ${row.userId} is suspended`);
    }
    const { userId, coachId, timezone } = row;
    const entitlementTerm = row.hasEntitlement ? { expiresAt: row.entitlementExpiresAt } : null;
    return callback(transaction, { userId, sessionId, coachId, timezone, entitlementTerm });
  });
}
