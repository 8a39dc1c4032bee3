import { formatDuration } from '@coached/domain/duration';
import { sumDrillSeconds } from '@coached/domain/estimateWorkoutSeconds';
import { formatTiming, joinDetails } from '@coached/domain/formatWorkout';
import { FOCUS_LABELS, LEVEL_LABELS, SETUP_LABELS } from '@coached/domain/trainingOptions';
import { Box, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { findLoadUnit } from '../draft/blockDraft.ts';
import type { PreviewProps } from './AdaptationCard.tsx';
import { BlockLine } from './BlockLine.tsx';

export function WorkoutOutline({ workout, catalog, loadUnit }: PreviewProps): ReactElement {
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
    </Stack>
  );
}
