import { saveCoachWorkoutEndpoint } from '@coached/api/endpoints/studioWorkouts';
import { joinDetails } from '@coached/domain/formatWorkout';
import type { Workout } from '@coached/domain/workout';
import type { Timestamp } from '@coached/domain/zonedTime';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { ActionBar } from '../../ui/ActionBar.tsx';
import { PublishDialog } from '../picks/PublishDialog.tsx';
import { usePublishPick } from '../picks/usePublishPick.ts';
import type { DraftState } from './useWorkoutDraft.ts';

type EditorActionsProps = {
  state: DraftState;
  /** Called instead of saving when the text or a field has an error. */
  onInvalid: () => void;
};

export function EditorActions({ state, onInvalid }: EditorActionsProps): ReactElement {
  const navigate = useNavigate();
  const [isPublishing, publishDialog] = useDisclosure();
  const saveMutation = useApiMutation(saveCoachWorkoutEndpoint, {
    successText: isPublishing ? undefined : 'Workout saved.',
  });
  const publishPick = usePublishPick(() => closeEditor('/picks'));
  const validWorkout = state.textErrors.length === 0 ? state.workout : null;

  async function closeEditor(path: string): Promise<void> {
    await navigate(path);
    state.discardChanges();
  }

  function saveWorkout(onSuccess: (savedWorkout: Workout) => void): void {
    if (validWorkout) {
      saveMutation.mutate(
        { params: { workoutId: validWorkout.id }, body: validWorkout },
        { onSuccess },
      );
    } else {
      onInvalid();
    }
  }

  function publishWorkout(publishAt: Timestamp | null): void {
    saveWorkout(({ id }) => publishPick.mutate({ params: { workoutId: id }, body: { publishAt } }));
  }

  return (
    <ActionBar
      statusText={joinDetails([
        state.workout && `${state.workout.estMinutes} min`,
        state.hasChanges ? 'Unsaved' : null,
      ])}
      hasChanges={state.hasChanges}
      onDiscard={state.discardChanges}
    >
      <Button onClick={validWorkout ? publishDialog.open : onInvalid}>Publish as a pick</Button>
      <Button
        variant="default"
        loading={saveMutation.isPending}
        onClick={() => saveWorkout(() => void closeEditor('/workouts'))}
      >
        Save
      </Button>
      <PublishDialog
        workout={isPublishing ? validWorkout : null}
        isPending={saveMutation.isPending || publishPick.isPending}
        onPublish={publishWorkout}
        onClose={publishDialog.close}
      />
    </ActionBar>
  );
}
