import { calculateContribution } from '@coached/domain/challenge';
import type { LogChange, LogContext } from '../logs/logChange.ts';
import { listActiveEntries, updateEntry } from './entryQueries.ts';

/** Recomputes the member's part of each active challenge. The caller must hold `lockMember`. */
export async function recountContributions({
  transaction,
  userId,
  publishEvent,
}: LogContext): Promise<void> {
  for (const entry of await listActiveEntries(transaction, userId)) {
    const { logCount, durationSec } = calculateContribution(entry, entry.logs);
    if (logCount !== entry.logCount || durationSec !== entry.durationSec) {
      await updateEntry(transaction, entry, { logCount, durationSec });
      publishEvent({ type: 'challenge_changed', challengeId: entry.challengeId });
    }
  }
}

export async function updateChallengeContributions(
  context: LogContext,
  { previousLog, log }: LogChange,
): Promise<void> {
  if (previousLog?.localDate !== log?.localDate || previousLog?.durationSec !== log?.durationSec) {
    await recountContributions(context);
  }
}
