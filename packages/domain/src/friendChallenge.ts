import { z } from 'zod';
import { DAY_MS, HOUR_MS } from './duration.ts';
import { formatCount } from './text.ts';
import { toTimestamp, type Timestamp } from './zonedTime.ts';

export const FRIEND_CHALLENGE_HOUR_COUNT = 168;

export const friendChallengeStatusSchema = z.enum([
  'sent',
  'accepted',
  'completed',
  'declined',
  'expired',
]);
export type FriendChallengeStatus = z.infer<typeof friendChallengeStatusSchema>;

export const friendChallengeAnswerSchema = friendChallengeStatusSchema.extract([
  'accepted',
  'declined',
]);
export type FriendChallengeAnswer = z.infer<typeof friendChallengeAnswerSchema>;

export function calculateFriendChallengeExpiry(sentAtMs: number): Timestamp {
  return toTimestamp(sentAtMs + FRIEND_CHALLENGE_HOUR_COUNT * HOUR_MS);
}

export function isCompletingLog(
  challenge: { workout: { id: string }; expiresAt: Timestamp },
  log: { workoutId: string | null; startedAt: Timestamp },
): boolean {
  if (log.workoutId !== challenge.workout.id) {
    return false;
  }
  const remainingMs = Date.parse(challenge.expiresAt) - Date.parse(log.startedAt);
  return remainingMs > 0 && remainingMs <= FRIEND_CHALLENGE_HOUR_COUNT * HOUR_MS;
}

/** The statuses in which the recipient can still answer. */
export const OPEN_STATUSES: readonly FriendChallengeStatus[] = ['sent', 'accepted'];

export function isOpenStatus(status: FriendChallengeStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** An open challenge reads as `expired` from `expiresAt` on. */
export function getFriendChallengeStatus(
  { status, expiresAt }: { status: FriendChallengeStatus; expiresAt: Timestamp },
  nowMs: number,
): FriendChallengeStatus {
  return isOpenStatus(status) && nowMs >= Date.parse(expiresAt) ? 'expired' : status;
}

/** Returns text such as "7 days left" or "3 hours left". `expiresAt` must be after `nowMs`. */
export function formatTimeLeft(expiresAt: Timestamp, nowMs: number): string {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs < HOUR_MS) {
    return 'Under an hour left';
  }
  return remainingMs < 2 * DAY_MS
    ? `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`
    : `${Math.round(remainingMs / DAY_MS)} days left`;
}
