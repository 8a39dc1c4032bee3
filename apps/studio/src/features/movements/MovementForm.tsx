import { saveCoachMovementEndpoint } from '@coached/api/endpoints/studioMovements';
import { MAX_COACH_MOVEMENT_COUNT } from '@coached/domain/coachMovement';
import type { Movement } from '@coached/domain/movement';
import { Button, Stack, Textarea, TextInput } from '@mantine/core';
import { useLayoutEffect, type ReactElement } from 'react';
import { describeLimitError } from '../../api/describeLimitError.ts';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';
import { DialogActions } from '../../ui/DialogActions.tsx';
import { createMovementFormSchema, toMovementFormValues } from './movementFormValues.ts';
import { MovementSelect } from './MovementSelect.tsx';
import type { MovementCatalog } from './useMovementCatalog.ts';

type MovementFormProps = {
  catalog: MovementCatalog;
  /** An id that is not in `catalog` creates a movement. */
  movementId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  onCancel: () => void;
};

export function MovementForm({
  catalog,
  movementId,
  onDirtyChange,
  onSaved,
  onCancel,
}: MovementFormProps): ReactElement {
  const { movements, movementById } = catalog;
  const builtInMovements = movements.filter(({ isBuiltIn }) => isBuiltIn);
  const saveMovement = useApiMutation(saveCoachMovementEndpoint, {
    successText: 'Movement saved.',
    describeError: (error) =>
      describeLimitError(
        error,
        `You can have ${MAX_COACH_MOVEMENT_COUNT} movements. Edit one that you don’t use.`,
      ),
    onSuccess: onSaved,
  });
  const { form, handleSubmit } = useSchemaForm({
    schema: createMovementFormSchema(
      movements.filter(({ id, isBuiltIn }) => !isBuiltIn && id !== movementId),
    ),
    initialValues: toMovementFormValues(movementById.get(movementId), builtInMovements),
    onSubmit: (body) => saveMovement.mutate({ params: { movementId }, body }),
  });
  const isDirty = form.isDirty();

  // A layout effect reports `isDirty` before the next key event is handled.
  useLayoutEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  /** Copies the name and cues of `source`, except over text that the coach typed. */
  function selectSource(source: Movement): void {
    const { sourceMovementId, name, cues } = form.values;
    const previous = toMovementFormValues(movementById.get(sourceMovementId), builtInMovements);
    const next = toMovementFormValues(source, builtInMovements);
    form.setValues({
      sourceMovementId: source.id,
      name: name === previous.name ? next.name : name,
      cues: cues === previous.cues ? next.cues : cues,
    });
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <MovementSelect
          label="Start from"
          description="Sets the equipment, level and pace, so that workouts can be timed and adapted."
          placeholder="Search built-in movements"
          data-autofocus
          {...form.getInputProps('sourceMovementId')}
          movements={builtInMovements}
          value={form.values.sourceMovementId || null}
          onSelect={selectSource}
        />
        <TextInput label="Name" {...form.getInputProps('name')} />
        <Textarea
          label="Cues"
          description="2 to 5, one per line."
          autosize
          minRows={4}
          {...form.getInputProps('cues')}
        />
        <TextInput
          type="url"
          label="Your own clip (optional)"
          description="The https address of an MP4 file. Without one, members see the built-in demo."
          placeholder="https://"
          {...form.getInputProps('clipUrl')}
        />
      </Stack>
      <DialogActions onCancel={onCancel}>
        <Button type="submit" loading={saveMovement.isPending}>
          Save
        </Button>
      </DialogActions>
    </form>
  );
}
