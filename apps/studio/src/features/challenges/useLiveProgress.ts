import type { Challenge, ChallengeProgress } from '@coached/api/endpoints/challenges';
import {
  getStudioChallengeEndpoint,
  listStudioChallengesEndpoint,
} from '@coached/api/endpoints/studioChallenges';
import type { LiveMessage } from '@coached/api/live/messages';
import { selectNewerProgress } from '@coached/api/live/selectNewerProgress';
import { startLiveClient } from '@coached/api/live/startLiveClient';
import { useEffect, useState } from 'react';
import { apiClient } from '../../api/apiClient.ts';
import { queryClient } from '../../api/queryClient.ts';

/** Keeps a live connection while mounted. The returned function gives a challenge's newest totals. */
export function useLiveProgress(): (challenge: Challenge) => ChallengeProgress {
  const [progressById, setProgressById] = useState<Record<string, ChallengeProgress>>({});

  useEffect(() => {
    function handleMessage(message: LiveMessage): void {
      if (message.type === 'challenge_progress') {
        setProgressById((current) => ({ ...current, [message.challengeId]: message }));
      } else if (message.type === 'resync') {
        for (const { path } of [listStudioChallengesEndpoint, getStudioChallengeEndpoint]) {
          void queryClient.invalidateQueries({ queryKey: [path] });
        }
      }
    }
    return startLiveClient({ baseUrl: location.origin, apiClient, onMessage: handleMessage });
  }, []);

  return (challenge) => selectNewerProgress(challenge, progressById[challenge.id]);
}
