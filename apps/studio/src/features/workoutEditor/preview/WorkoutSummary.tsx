import { Card, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { MovementCatalog } from '../../movements/useMovementCatalog.ts';
import type { DraftState } from '../useWorkoutDraft.ts';
import { AdaptationPreviewButton } from './AdaptationPreviewButton.tsx';
import { WorkoutOutline } from './WorkoutOutline.tsx';

type WorkoutSummaryProps = { state: DraftState; catalog: MovementCatalog };

export function WorkoutSummary({ state, catalog }: WorkoutSummaryProps): ReactElement {
  const { workout, fieldErrors, loadUnit, hasChanges } = state;
  return (
    <Card component="section" aria-label="Summary">
      <Card.Section bg="gray.9" c="gray.0" p="lg" mb="md">
        <Text size="sm">Estimated time</Text>
        <Text component="output" aria-label="Estimated time" ff="heading" fw={700} fz={56} lh={1}>
          {workout?.estMinutes ?? '–'} min
        </Text>
      </Card.Section>
      {workout ? (
        <Stack gap="sm">
          <WorkoutOutline workout={workout} catalog={catalog} loadUnit={loadUnit} />
          <AdaptationPreviewButton workout={workout} catalog={catalog} loadUnit={loadUnit} />
        </Stack>
      ) : (
        <Text size="sm" c="dimmed">
          {hasChanges
            ? Object.values(fieldErrors)[0]
            : 'Paste a workout, generate a draft, or choose a format and add movements.'}
        </Text>
      )}
    </Card>
  );
}
