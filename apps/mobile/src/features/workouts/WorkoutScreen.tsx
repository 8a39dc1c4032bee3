import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { useWorkout } from './useWorkout.ts';
import { WorkoutDetail } from './WorkoutDetail.tsx';

export function WorkoutScreen({ workoutId }: { workoutId: string }): ReactElement {
  const query = useWorkout(workoutId);
  if (!query.data) {
    return (
      <StackScreen>
        <QueryPlaceholder query={query} />
      </StackScreen>
    );
  }
  return <WorkoutDetail workout={query.data} />;
}
