import { adaptWorkout, type AdaptationWarning } from '@coached/domain/adaptWorkout';
import { formatTiming } from '@coached/domain/formatWorkout';
import type { MovementById } from '@coached/domain/movement';
import { LEVEL_LABELS, type Level, type Setup } from '@coached/domain/trainingOptions';
import type { LoadUnit } from '@coached/domain/units';
import type { Workout } from '@coached/domain/workout';
import { Badge, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../../../ui/Section.tsx';
import type { MovementCatalog } from '../../movements/useMovementCatalog.ts';
import { BlockLine } from './BlockLine.tsx';

export type PreviewProps = { workout: Workout; catalog: MovementCatalog; loadUnit: LoadUnit };

function describeWarning(warning: AdaptationWarning, movementById: MovementById): string {
  if (warning.code === 'duration_changed') {
    return `Takes over 10% ${warning.adaptedSec > warning.originalSec ? 'more' : 'less'} time than yours.`;
  }
  const name = movementById.get(warning.movementId)?.name ?? 'A movement';
  return warning.code === 'pattern_changed'
    ? `${name} becomes a different kind of movement.`
    : `${name} is left out, since nothing can replace it.`;
}

export function AdaptationCard({
  workout,
  catalog,
  loadUnit,
  setup,
  level,
}: PreviewProps & { setup: Setup; level: Level }): ReactElement {
  const { movements, movementById } = catalog;
  const {
    workout: adapted,
    substitutions,
    warnings,
  } = adaptWorkout({ movements, workout, setup, level, avoidTags: [] });
  const isAsWritten = adapted === workout;

  return (
    <Section title={LEVEL_LABELS[level]} description={formatTiming(adapted)}>
      <Badge color={isAsWritten ? 'success' : 'info'}>
        {isAsWritten ? 'As written' : 'Adapted'} · {adapted.estMinutes} min
      </Badge>
      <Stack gap="xs">
        {adapted.blocks.map((block, index) => (
          <BlockLine
            key={index}
            block={block}
            originalBlock={
              substitutions.find((substitution) => substitution.block === block)?.originalBlock
            }
            movementById={movementById}
            loadUnit={loadUnit}
          />
        ))}
        {warnings.map((warning, index) => (
          <Text key={index} size="sm" c="record">
            {describeWarning(warning, movementById)}
          </Text>
        ))}
      </Stack>
    </Section>
  );
}
