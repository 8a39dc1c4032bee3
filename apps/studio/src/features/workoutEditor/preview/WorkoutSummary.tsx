import { formatDuration } from '@coached/domain/duration';
import { sumDrillSeconds } from '@coached/domain/estimateWorkoutSeconds';
import { formatTiming, joinDetails } from '@coached/domain/formatWorkout';
import { FOCUS_LABELS, LEVEL_LABELS, SETUP_LABELS } from '@coached/domain/trainingOptions';
import { Box, Card, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import type { MovementCatalog } from '../../movements/useMovementCatalog.ts';
import { findLoadUnit } from '../draft/blockDraft.ts';
import type { DraftState } from '../useWorkoutDraft.ts';
import type { PreviewProps } from './AdaptationCard.tsx';
import { AdaptationPreviewButton } from './AdaptationPreviewButton.tsx';
import { BlockLine } from './BlockLine.tsx';

function WorkoutOutline({ workout, catalog, loadUnit }: PreviewProps): ReactElement {
  const drillSec = sumDrillSeconds([...workout.warmUpBlocks, ...workout.coolDownBlocks]);
  return (
    <Stack gap="sm">
      <Box>
        <Title order={2}>{workout.title}</Title>
        <Text size="sm" c="dimmed">
          {joinDetails([
            FOCUS_LABELS[workout.focus],
            LEVEL_LABELS[workout.level],
            SETUP_LABELS[workout.setup],
          ])}
        </Text>
      </Box>
      <Text size="sm" fw={600} c="accent">
        {formatTiming(workout)}
      </Text>
      {workout.blocks.map((block, index) => (
        <BlockLine
          key={index}
          block={block}
          movementById={catalog.movementById}
          loadUnit={findLoadUnit(block) ?? loadUnit}
        />
      ))}
      {drillSec > 0 && (
        <Text size="sm" c="dimmed">
          Warm-up and cool-down: {formatDuration(drillSec)}
        </Text>
      )}
      <AdaptationPreviewButton workout={workout} catalog={catalog} loadUnit={loadUnit} />
    </Stack>
  );
}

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
        <WorkoutOutline workout={workout} catalog={catalog} loadUnit={loadUnit} />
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
