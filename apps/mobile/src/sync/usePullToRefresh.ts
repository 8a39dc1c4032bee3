import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PullToRefresh } from '../ui/scrolling.tsx';

/** Refetches every query that a mounted screen uses. */
export function usePullToRefresh(): PullToRefresh {
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({
    mutationFn: () => queryClient.refetchQueries({ type: 'active' }),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
