import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { useMovementsQuery } from '../movements/useMovements.ts';
import { useWorkout } from '../workouts/useWorkout.ts';
import { AdaptedWorkout } from './AdaptedWorkout.tsx';

export function AdaptWorkoutScreen({ workoutId }: { workoutId: string }): ReactElement {
  const workoutQuery = useWorkout(workoutId);
  const movementsQuery = useMovementsQuery();
  if (workoutQuery.data && movementsQuery.data) {
    return <AdaptedWorkout original={workoutQuery.data} />;
  }
  return (
    <StackScreen title="Adapt for me">
      <QueryPlaceholder query={workoutQuery.data ? movementsQuery : workoutQuery} />
    </StackScreen>
  );
}
