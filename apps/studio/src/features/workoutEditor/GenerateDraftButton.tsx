import { generateWorkout, type GenerateWorkoutInput } from '@coached/domain/generateWorkout';
import type { Movement } from '@coached/domain/movement';
import { SESSION_MINUTES_OPTIONS } from '@coached/domain/profile';
import { FORMAT_LABELS, GOAL_LABELS, type WorkoutFormat } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import { Alert, Button, Modal, SimpleGrid, Stack, Text } from '@mantine/core';
import { useDisclosure, useSetState } from '@mantine/hooks';
import { Sparkles } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { OptionSelect } from '../../forms/OptionSelect.tsx';
import { DialogActions } from '../../ui/DialogActions.tsx';
import { AudienceSelects } from './fields/AudienceSelects.tsx';

type Options = Pick<
  GenerateWorkoutInput,
  'focus' | 'level' | 'setup' | 'goal' | 'durationMinutes'
> & { format: WorkoutFormat | 'any' };

const DEFAULT_OPTIONS: Options = {
  focus: 'full_body',
  level: 'intermediate',
  setup: 'bodyweight',
  goal: 'fitness',
  durationMinutes: 20,
  format: 'any',
};

const DURATION_LABELS = Object.fromEntries(
  SESSION_MINUTES_OPTIONS.map((minutes) => [minutes, `${minutes} min`]),
);

type GenerateDraftButtonProps = {
  movements: readonly Movement[];
  onGenerate: (workout: Workout) => void;
};

export function GenerateDraftButton({
  movements,
  onGenerate,
}: GenerateDraftButtonProps): ReactElement {
  const [isOpen, dialog] = useDisclosure();
  const [options, updateOptions] = useSetState(DEFAULT_OPTIONS);
  const [failedOptions, setFailedOptions] = useState<Options | null>(null);

  function generateDraft(): void {
    const format = options.format === 'any' ? undefined : options.format;
    const { workout } = generateWorkout({ ...options, format, movements, seed: Date.now() });
    if (workout) {
      onGenerate(workout);
      dialog.close();
    } else {
      setFailedOptions(options);
    }
  }

  return (
    <>
      <Button variant="default" leftSection={<Sparkles size={16} />} onClick={dialog.open}>
        Generate a draft
      </Button>
      <Modal opened={isOpen} title="Generate a draft" size="lg" onClose={dialog.close} centered>
        <Stack>
          <Text c="dimmed">It replaces what is in the editor, and you can change all of it.</Text>
          <AudienceSelects values={options} onChange={updateOptions} />
          <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
            <OptionSelect
              label="Duration"
              labelByValue={DURATION_LABELS}
              value={String(options.durationMinutes)}
              onChange={(minutes) => updateOptions({ durationMinutes: Number(minutes) })}
            />
            <OptionSelect
              label="Goal"
              labelByValue={GOAL_LABELS}
              value={options.goal}
              onChange={(goal) => updateOptions({ goal })}
            />
            <OptionSelect
              label="Format"
              labelByValue={{ any: 'Any', ...FORMAT_LABELS }}
              value={options.format}
              onChange={(format) => updateOptions({ format })}
            />
          </SimpleGrid>
          {failedOptions === options && (
            <Alert color="danger">
              No workout fits these choices. Try another format or duration.
            </Alert>
          )}
        </Stack>
        <DialogActions onCancel={dialog.close}>
          <Button onClick={generateDraft}>Generate</Button>
        </DialogActions>
      </Modal>
    </>
  );
}
