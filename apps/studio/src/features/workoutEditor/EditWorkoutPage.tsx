import { getCoachWorkoutEndpoint } from '@coached/api/endpoints/studioWorkouts';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { WorkoutEditor } from './WorkoutEditor.tsx';

export function EditWorkoutPage(): ReactElement {
  const { workoutId = '' } = useParams();
  const workoutQuery = useApiQuery(getCoachWorkoutEndpoint, { params: { workoutId } });
  return (
    <QueryContent query={workoutQuery}>
      {(workout) => (
        <WorkoutEditor
          title="Edit workout"
          source={{ draftName: workoutId, workoutId, initialContent: workout }}
          hasLogs={workout.hasLogs}
        />
      )}
    </QueryContent>
  );
}
