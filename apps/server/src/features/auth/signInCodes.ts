import { createHmac, randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@coached/domain/duration';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@coached/domain/signIn';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../database/database.ts';
import { lockKey } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Email } from '../../mail/mailer.ts';
import type { Services } from '../../services.ts';
import {
  countUnusedCodes,
  deleteCode,
  findLatestCode,
  insertCode,
  updateCode,
} from './codeQueries.ts';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_FAILED_ATTEMPT_COUNT = 5;

/** Together these allow 100 guesses per address and day, out of a million codes. */
const REQUEST_LIMITS = [
  { windowMs: 10 * MINUTE_MS, maxCodeCount: 5 },
  { windowMs: DAY_MS, maxCodeCount: 20 },
];

/** A code's row is needed for as long as it counts toward a request limit. */
export const CODE_RETENTION_MS = Math.max(...REQUEST_LIMITS.map(({ windowMs }) => windowMs));

type CodeServices = Pick<Services, 'database' | 'mailer' | 'tokenSecret'>;

function hashCode(tokenSecret: string, email: string, code: string): string {
  return createHmac('sha256', tokenSecret).update(`sign_in_code:${email}:${code}`).digest('hex');
}

function buildCodeEmail(email: string, code: string): Email {
  return {
    to: email,
    subject: `${code} is your sign-in code`,
    text: [
      `Your Coached Workout Community sign-in code is ${code}.`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

async function assertBelowRequestLimits(
  transaction: Database,
  email: string,
  nowMs: number,
): Promise<void> {
  for (const { windowMs, maxCodeCount } of REQUEST_LIMITS) {
    const codeCount = await countUnusedCodes(transaction, email, toTimestamp(nowMs - windowMs));
    if (codeCount >= maxCodeCount) {
      throw new ApiError(
        'rate_limited',
        `email has ${codeCount} unused codes from the last ${windowMs / MINUTE_MS} minutes`,
      );
    }
  }
}

/** Emails a new code, which invalidates every earlier code of `email`. */
export async function sendSignInCode(
  { database, mailer, tokenSecret }: CodeServices,
  email: string,
  nowMs: number,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = await database.transaction().execute(async (transaction) => {
    await lockKey(transaction, email);
    await assertBelowRequestLimits(transaction, email, nowMs);
    const codeHash = hashCode(tokenSecret, email, code);
    return insertCode(transaction, { email, codeHash, createdAt: toTimestamp(nowMs) });
  });
  try {
    await mailer.sendEmail(buildCodeEmail(email, code));
  } catch (error) {
    // An outage must not use up the request limits of the address.
    await deleteCode(database, codeId);
    throw new ApiError('unavailable', 'the mail server did not accept the code email', {
      cause: error,
    });
  }
}

/** Marks `code` as used. Throws an `invalid_code` error unless it is the valid code of `email`. */
export async function consumeSignInCode(
  { database, tokenSecret }: CodeServices,
  { email, code }: { email: string; code: string },
  nowMs: number,
): Promise<void> {
  // The transaction returns instead of throwing, so that a failed attempt is committed.
  const isAccepted = await database.transaction().execute(async (transaction) => {
    await lockKey(transaction, email);
    const latest = await findLatestCode(transaction, email, toTimestamp(nowMs - CODE_LIFETIME_MS));
    if (!latest || latest.isUsed || latest.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
      return false;
    }
    const isMatch = latest.codeHash === hashCode(tokenSecret, email, code);
    await updateCode(
      transaction,
      latest.id,
      isMatch ? { isUsed: true } : { failedAttemptCount: latest.failedAttemptCount + 1 },
    );
    return isMatch;
  });
  if (!isAccepted) {
    throw new ApiError('invalid_code', 'code is wrong, used, replaced or expired');
  }
}
