import { useEffect } from 'react';
import { useAccount } from '../../account/account.ts';
import { todayAtom } from '../../account/timeAtoms.ts';
import { invalidateEndpoints } from '../../sync/apiQueries.ts';
import { useLiveMessages } from '../live/useLiveMessages.ts';
import { useRefetchAfterLogSync } from '../logs/useRefetchAfterLogSync.ts';
import { CHALLENGE_ENDPOINTS } from './challengeWrites.ts';
import { storeProgress } from './latestProgress.ts';

/** Keeps challenges current without a refresh. */
export function useChallengeUpdates(): void {
  const account = useAccount();

  useLiveMessages((message) => {
    if (message.type === 'challenge_progress') {
      storeProgress(account, message.challengeId, message);
    } else if (message.type === 'resync') {
      void invalidateEndpoints(account, CHALLENGE_ENDPOINTS);
    }
  });
  // A new day can unlock a week.
  useEffect(
    () =>
      account.store.sub(todayAtom, () => void invalidateEndpoints(account, CHALLENGE_ENDPOINTS)),
    [account],
  );
  // The member's own logs move the total on a network that blocks WebSockets too.
  useRefetchAfterLogSync(CHALLENGE_ENDPOINTS);
}
