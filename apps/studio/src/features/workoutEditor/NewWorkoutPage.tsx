import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { WorkoutEditor } from './WorkoutEditor.tsx';

/** Starts empty, or as a copy of the workout whose id is the `from` search parameter. */
export function NewWorkoutPage(): ReactElement {
  const [workoutId] = useState(() => createUuid());
  const [searchParams] = useSearchParams();
  const originalId = searchParams.get('from') ?? '';
  const originalQuery = useApiQuery(
    getWorkoutEndpoint,
    { params: { workoutId: originalId } },
    { enabled: originalId !== '' },
  );

  if (originalId === '') {
    return (
      <WorkoutEditor
        title="New workout"
        source={{ draftName: 'new', workoutId, initialContent: null }}
      />
    );
  }
  return (
    <QueryContent query={originalQuery}>
      {(original) => (
        <WorkoutEditor
          title="Duplicate workout"
          source={{
            draftName: `copy/${original.id}`,
            workoutId,
            initialContent: { ...original, title: `${original.title} (copy)` },
          }}
        />
      )}
    </QueryContent>
  );
}
