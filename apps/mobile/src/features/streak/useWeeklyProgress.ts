import { getStreakEndpoint } from '@coached/api/endpoints/streaks';
import { calculateStreak, type WeeklyProgress } from '@coached/domain/progress/calculateStreak';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useAccount } from '../../account/account.ts';
import { todayAtom } from '../../account/timeAtoms.ts';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { writeQueueAtom } from '../../sync/writeQueue.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import { useProfile } from '../profile/profileState.ts';

/** Returns the server's figures when they are current, and otherwise those of the local logs. */
export function useWeeklyProgress(): WeeklyProgress {
  const { userId, apiClient } = useAccount();
  const { weeklyGoalHistory } = useProfile();
  const logs = useAtomValue(logsAtom);
  const today = useAtomValue(todayAtom);
  const isSynced = useAtomValue(writeQueueAtom).length === 0;
  const localProgress = useMemo(
    () =>
      calculateStreak({
        logDates: logs.map(({ localDate }) => localDate),
        weeklyGoalHistory,
        today,
      }),
    [logs, weeklyGoalHistory, today],
  );

  const input = { params: { userId }, query: { today } };
  const { data: serverProgress } = useQuery({
    // With the local figures in the key, a response from before they changed is never shown.
    queryKey: [...getQueryKey(getStreakEndpoint, input), localProgress],
    queryFn: () => apiClient.call(getStreakEndpoint, input),
    enabled: isSynced,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return isSynced && serverProgress ? serverProgress : localProgress;
}
