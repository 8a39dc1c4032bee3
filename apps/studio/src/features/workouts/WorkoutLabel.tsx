import { formatWorkoutSummary, joinDetails } from '@coached/domain/formatWorkout';
import { LEVEL_LABELS } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import { Anchor, Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useMovementCatalog } from '../movements/useMovementCatalog.ts';
import { WorkoutPoster } from './WorkoutPoster.tsx';

type WorkoutLabelProps = {
  workout: Workout;
  /** Links the title of the coach's own workout to its editor. */
  isLinked?: boolean;
};

/** The poster, title, summary and movements of a workout in a list. */
export function WorkoutLabel({ workout, isLinked = false }: WorkoutLabelProps): ReactElement {
  const catalog = useMovementCatalog().data;
  const movements = workout.blocks.flatMap(
    ({ movementId }) => catalog?.movementById.get(movementId) ?? [],
  );

  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <WorkoutPoster workout={workout} size={64} />
      <Box miw={0}>
        {isLinked && workout.coachId !== null ? (
          <Anchor component={Link} to={`/workouts/${workout.id}`} c="inherit" fw={600}>
            {workout.title}
          </Anchor>
        ) : (
          <Text fw={600}>{workout.title}</Text>
        )}
        <Text size="sm">
          {joinDetails([formatWorkoutSummary(workout), LEVEL_LABELS[workout.level]])}
        </Text>
        <Text size="sm" c="dimmed" lineClamp={1}>
          {movements.map(({ name }) => name).join(', ')}
        </Text>
      </Box>
    </Group>
  );
}
