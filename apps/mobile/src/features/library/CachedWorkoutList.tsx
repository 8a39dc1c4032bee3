import { listWorkoutsEndpoint, type LibraryFilters } from '@coached/api/endpoints/workouts';
import type { Page } from '@coached/api/page';
import type { Workout } from '@coached/domain/workout';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListContent, ScrollContent } from '../../ui/scrolling.tsx';
import { useMovementById } from '../movements/useMovements.ts';
import { WorkoutCard } from '../workouts/WorkoutCard.tsx';
import { filterWorkouts } from './filterWorkouts.ts';

function listCachedWorkouts(queryClient: QueryClient): Workout[] {
  const pages = queryClient
    .getQueriesData<InfiniteData<Page<Workout>>>({ queryKey: getQueryKey(listWorkoutsEndpoint) })
    .flatMap(([, data]) => data?.pages ?? []);
  return uniqBy(
    pages.flatMap(({ items }) => items),
    'id',
  );
}

type CachedWorkoutListProps = {
  filters: LibraryFilters;
  /** Shown when no cached workout matches `filters`. */
  emptyState: ReactElement;
  /** Shown when the cache has no workouts. */
  errorState: ReactElement;
};

/** Lists the workouts that match `filters` among the cached pages of all library queries. */
export function CachedWorkoutList({
  filters,
  emptyState,
  errorState,
}: CachedWorkoutListProps): ReactElement {
  const queryClient = useQueryClient();
  const movementById = useMovementById();
  const refresh = usePullToRefresh();
  const workouts = listCachedWorkouts(queryClient);
  if (workouts.length === 0) {
    return <ScrollContent refresh={refresh}>{errorState}</ScrollContent>;
  }
  return (
    <ListContent
      data={filterWorkouts(workouts, filters, movementById)}
      refresh={refresh}
      renderItem={({ item }) => <WorkoutCard workout={item} />}
      ListHeaderComponent={
        <Banner
          icon={CloudOff}
          message="You’re offline. Results are limited to workouts stored on this phone."
        />
      }
      ListEmptyComponent={emptyState}
    />
  );
}
