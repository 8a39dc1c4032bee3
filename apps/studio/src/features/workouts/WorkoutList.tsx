import { listCoachWorkoutsEndpoint } from '@coached/api/endpoints/studioWorkouts';
import { listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import type { Workout } from '@coached/domain/workout';
import { Archive, Dumbbell, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { usePagedApiQuery } from '../../api/usePagedApiQuery.ts';
import { PagedContent } from '../../ui/PagedContent.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { RowList } from '../../ui/RowList.tsx';

export type WorkoutSource = 'active' | 'library' | 'archived';

const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No workouts match',
  description: 'Try a title, a movement, a format or a setup.',
};

const EMPTY_STATE_BY_SOURCE = {
  active: {
    icon: Dumbbell,
    title: 'No workouts of your own yet',
    description: 'Paste one the way you write it, or start from the library.',
  },
  library: NO_MATCH_STATE,
  archived: {
    icon: Archive,
    title: 'Nothing archived',
    description: 'Archive a workout to put it away. Members keep their logs of it.',
  },
};

type WorkoutListProps = {
  source: WorkoutSource;
  search: string;
  /** Returns the cells of a row. */
  children: (workout: Workout) => ReactNode;
};

export function WorkoutList({ source, search, children }: WorkoutListProps): ReactElement {
  const isLibrary = source === 'library';
  const query = usePagedApiQuery(isLibrary ? listWorkoutsEndpoint : listCoachWorkoutsEndpoint, {
    query: isLibrary ? { search } : { search, status: source },
  });
  const emptyState = search.trim() === '' ? EMPTY_STATE_BY_SOURCE[source] : NO_MATCH_STATE;

  return (
    <PagedContent query={query} emptyState={<Placeholder {...emptyState} />}>
      {(workouts) => (
        <RowList label="Workouts" items={workouts} getKey={({ id }) => id}>
          {children}
        </RowList>
      )}
    </PagedContent>
  );
}
