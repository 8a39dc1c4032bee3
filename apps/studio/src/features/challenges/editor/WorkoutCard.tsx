import { formatWorkoutSummary } from '@coached/domain/formatWorkout';
import type { Workout } from '@coached/domain/workout';
import { Box, Card, Group, Text } from '@mantine/core';
import { ArrowLeft, ArrowRight, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton.tsx';
import { WorkoutPoster } from '../../workouts/WorkoutPoster.tsx';

type WorkoutCardProps = {
  workout: Workout;
  weekWorkouts: Workout[];
  isEditable: boolean;
  onChange: (weekWorkouts: Workout[]) => void;
};

export function WorkoutCard({
  workout,
  weekWorkouts,
  isEditable,
  onChange,
}: WorkoutCardProps): ReactElement {
  const index = weekWorkouts.indexOf(workout);
  const otherWorkouts = weekWorkouts.toSpliced(index, 1);

  return (
    <Card component="li" padding="xs" radius="md">
      <Group gap="xs" wrap="nowrap" align="flex-start" flex={1}>
        <WorkoutPoster workout={workout} size={56} />
        <Box>
          <Text size="sm" fw={600}>
            {workout.title}
          </Text>
          <Text size="xs" c="dimmed">
            {formatWorkoutSummary(workout)}
          </Text>
        </Box>
      </Group>
      {isEditable && (
        <Group gap={0} justify="flex-end" mb={-6} mr={-6}>
          <IconButton
            icon={ArrowLeft}
            label={`Move ${workout.title} earlier`}
            isDisabled={index === 0}
            onClick={() => onChange(otherWorkouts.toSpliced(index - 1, 0, workout))}
          />
          <IconButton
            icon={ArrowRight}
            label={`Move ${workout.title} later`}
            isDisabled={index === otherWorkouts.length}
            onClick={() => onChange(otherWorkouts.toSpliced(index + 1, 0, workout))}
          />
          <IconButton
            icon={X}
            label={`Remove ${workout.title}`}
            onClick={() => onChange(otherWorkouts)}
          />
        </Group>
      )}
    </Card>
  );
}
