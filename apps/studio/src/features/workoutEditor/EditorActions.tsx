import { saveCoachWorkoutEndpoint } from '@coached/api/endpoints/studioWorkouts';
import { joinDetails } from '@coached/domain/formatWorkout';
import type { Workout } from '@coached/domain/workout';
import type { Timestamp } from '@coached/domain/zonedTime';
import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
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
  const [isDiscarding, discardDialog] = useDisclosure();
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

  function discardChanges(): void {
    state.discardChanges();
    discardDialog.close();
  }

  return (
    <Group gap="xs" wrap="nowrap" maw={1160} mx="auto">
      <Button flex="none" onClick={validWorkout ? publishDialog.open : onInvalid}>
        Publish as a pick
      </Button>
      <Button
        flex="none"
        variant="default"
        loading={saveMutation.isPending}
        onClick={() => saveWorkout(() => void closeEditor('/workouts'))}
      >
        Save
      </Button>
      <Text size="sm" c="dimmed" ml="auto" visibleFrom="xs">
        {joinDetails([
          state.workout && `${state.workout.estMinutes} min`,
          state.hasChanges ? 'Unsaved' : null,
        ])}
      </Text>
      {state.hasChanges && (
        <Button flex="none" variant="subtle" color="gray" onClick={discardDialog.open}>
          Discard
        </Button>
      )}
      <PublishDialog
        workout={isPublishing ? validWorkout : null}
        isPending={saveMutation.isPending || publishPick.isPending}
        onPublish={publishWorkout}
        onClose={publishDialog.close}
      />
      <ConfirmDialog
        isOpen={isDiscarding}
        title="Discard your changes?"
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardChanges}
        onClose={discardDialog.close}
      >
        Until you save or discard them, they stay in this browser, also after you leave the page.
      </ConfirmDialog>
    </Group>
  );
}
