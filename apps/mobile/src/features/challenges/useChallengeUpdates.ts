import { useEffect } from 'react';
import { useAccount } from '../../account/account.ts';
import { todayAtom } from '../../account/timeAtoms.ts';
import { useLiveMessages } from '../live/useLiveMessages.ts';
import { syncedLogsAtom } from '../logs/syncedLogs.ts';
import { invalidateChallenges } from './challengeWrites.ts';
import { storeProgress } from './latestProgress.ts';

/** Keeps challenges current without a refresh. */
export function useChallengeUpdates(): void {
  const account = useAccount();

  useLiveMessages((message) => {
    if (message.type === 'challenge_progress') {
      storeProgress(account, message.challengeId, message);
    } else if (message.type === 'resync') {
      invalidateChallenges(account);
    }
  });
  // A new day can unlock a week.
  useEffect(() => account.store.sub(todayAtom, () => invalidateChallenges(account)), [account]);
  // The member's own logs move the total on a network that blocks WebSockets too.
  useEffect(
    () => account.store.sub(syncedLogsAtom, () => invalidateChallenges(account)),
    [account],
  );
}
