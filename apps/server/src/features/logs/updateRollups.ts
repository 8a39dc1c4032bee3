import { updateChallengeContributions } from '../challenges/updateChallengeContributions.ts';
import { updateFriendChallenges } from '../friendChallenges/updateFriendChallenges.ts';
import { publishPostEvent } from '../live/publishPostEvent.ts';
import { updateRecords } from '../records/updateRecords.ts';
import { updateStreak } from '../streaks/updateStreak.ts';
import type { LogChange, LogContext } from './logChange.ts';

/** Updates everything that is derived from the member's logs. The caller must hold `lockMember`. */
export async function updateRollups(context: LogContext, change: LogChange): Promise<void> {
  const { transaction, userId, nowMs } = context;
  const { previousLog, log } = change;
  if (previousLog?.startedAt !== log?.startedAt || previousLog?.localDate !== log?.localDate) {
    await updateStreak(transaction, userId, nowMs);
  }
  await updateRecords(context, change);
  await updateChallengeContributions(context, change);
  await updateFriendChallenges(context, change);
  publishPostEvent(context, change);
}
