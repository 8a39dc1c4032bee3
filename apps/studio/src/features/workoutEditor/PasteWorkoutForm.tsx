import { saveCoachWorkoutEndpoint } from '@coached/api/endpoints/studioWorkouts';
import type { Workout } from '@coached/domain/workout';
import { Button, Card, Group, Stack, Text } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../api/useApiMutation.ts';
import type { MovementCatalog } from '../movements/useMovementCatalog.ts';
import { WorkoutOutline } from './preview/WorkoutOutline.tsx';
import { WorkoutTextField } from './text/WorkoutTextField.tsx';
import { useWorkoutDraft } from './useWorkoutDraft.ts';

type PasteWorkoutFormProps = { catalog: MovementCatalog; onSaved: (workout: Workout) => void };

/** Saves a workout from its text alone, and is then empty for the next one. */
export function PasteWorkoutForm({ catalog, onSaved }: PasteWorkoutFormProps): ReactElement {
  const [workoutId, setWorkoutId] = useState(() => createUuid());
  const state = useWorkoutDraft({ draftName: 'pasted', workoutId, initialContent: null }, catalog);
  const saveWorkout = useApiMutation(saveCoachWorkoutEndpoint);
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const { draft, workout, textErrors, fieldErrors, loadUnit } = state;
  const hasReadableText = draft.text.trim() !== '' && textErrors.length === 0;

  function handleSaved(savedWorkout: Workout): void {
    state.discardChanges();
    setWorkoutId(createUuid());
    onSaved(savedWorkout);
  }

  function handleSave(): void {
    textareaRef.current?.focus();
    if (workout && hasReadableText) {
      saveWorkout.mutate(
        { params: { workoutId: workout.id }, body: workout },
        { onSuccess: handleSaved },
      );
    }
  }

  return (
    <Stack>
      <WorkoutTextField
        state={state}
        textareaRef={textareaRef}
        isReadOnly={saveWorkout.isPending}
      />
      {hasReadableText && !workout && (
        <Text role="alert" size="sm" c="danger">
          {Object.values(fieldErrors)[0]}
        </Text>
      )}
      <Group gap="xs">
        <Button loading={saveWorkout.isPending} onClick={handleSave}>
          Save and add
        </Button>
        {workout && (
          <Text size="sm" c="dimmed" ml="auto">
            About {workout.estMinutes} min
          </Text>
        )}
      </Group>
      {workout && (
        <Card>
          <WorkoutOutline workout={workout} catalog={catalog} loadUnit={loadUnit} />
        </Card>
      )}
    </Stack>
  );
}
