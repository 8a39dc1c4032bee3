import {
  getCoachEndpoint,
  getCommunityEndpoint,
  leaveCoachEndpoint,
  type Community,
} from '@coached/api/endpoints/coaches';
import { listPicksEndpoint, type CoachPick } from '@coached/api/endpoints/picks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import type { Account } from '../../account/account.ts';
import { setCachedResponse, useApiQuery } from '../../sync/apiQueries.ts';
import { defineWrite } from '../../sync/write.ts';
import { isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';

/** A change of community affects the feed, challenges, leaderboard and more, so everything refetches. */
export function storeCommunity(account: Account, community: Community): void {
  setCachedResponse(account, getCommunityEndpoint, {}, community);
  if (community.coach) {
    setCachedResponse(
      account,
      getCoachEndpoint,
      { params: { coachId: community.coach.id } },
      community.coach,
    );
  }
  void account.queryClient.invalidateQueries();
}

export const leaveCoachWrite = defineWrite({
  kind: 'leave_coach',
  inputSchema: z.object({ coachId: z.uuid(), coachName: z.string() }),
  describe: ({ coachName }) => `Leave ${coachName}’s community`,
  async send(account, { coachId }) {
    storeCommunity(
      account,
      await account.apiClient.call(leaveCoachEndpoint, { params: { coachId } }),
    );
  },
});

/** `community` is undefined until the first response, and already reflects a queued departure. */
export function useCommunity(): { community: Community | undefined; query: UseQueryResult } {
  const query = useApiQuery(getCommunityEndpoint, {});
  const isLeaving = useAtomValue(writeQueueAtom).some(
    (entry) => isEntryOf(leaveCoachWrite, entry) && entry.input.coachId === query.data?.coach?.id,
  );
  return { community: isLeaving ? { coach: null, isOwnCommunity: false } : query.data, query };
}

export function usePicks(coachId: string | undefined): UseQueryResult<{ items: CoachPick[] }> {
  return useApiQuery(listPicksEndpoint, coachId === undefined ? null : { params: { coachId } });
}
