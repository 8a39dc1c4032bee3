import { calculateStreak } from '@coached/domain/progress/calculateStreak';
import { getInstantMs, getLocalDate, toTimestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../database/database.ts';
import { findStreakSource, upsertStreak } from './queries.ts';

/** Recalculates the member's row in `member_streaks`. The caller must hold `lockMember`. */
export async function updateStreak(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  const source = await findStreakSource(transaction, userId);
  if (!source) {
    return;
  }
  const { timezone, logDates, lastTrainedAt } = source;
  // A log from a time zone ahead of the profile's must count now, because no later write adds it.
  const today = logDates.reduce(
    (latest, date) => (date > latest ? date : latest),
    getLocalDate(nowMs, timezone),
  );
  const { streakWeekCount, expiryDate } = calculateStreak({ ...source, today });
  const expiresAt =
    expiryDate === null
      ? null
      : toTimestamp(getInstantMs({ date: expiryDate, time: '00:00' }, timezone));
  await upsertStreak(transaction, userId, { streakWeekCount, expiresAt, lastTrainedAt });
}
