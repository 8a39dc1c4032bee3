import { addWeeks, formatLocalDate, localDateSchema } from '@coached/domain/localDate';
import type { Workout } from '@coached/domain/workout';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { getBrowserTime } from '../../../ui/browserTime.ts';
import classes from './WeekRow.module.css';
import { WorkoutCard } from './WorkoutCard.tsx';

/** Returns null while `startDate` is incomplete. */
function formatUnlockDate(startDate: string, weekIndex: number): string | null {
  if (!localDateSchema.safeParse(startDate).success) {
    return null;
  }
  const unlockDate = addWeeks(startDate, weekIndex);
  const verb = unlockDate > getBrowserTime().today ? 'Unlocks' : 'Unlocked';
  return `${verb} ${formatLocalDate(unlockDate, 'ddd, MMM D')}`;
}

type WeekRowProps = {
  startDate: string;
  weekIndex: number;
  workouts: Workout[];
  previousWorkouts: Workout[];
  error: string | undefined;
  isEditable: boolean;
  onAdd: () => void;
  onChange: (workouts: Workout[]) => void;
};

export function WeekRow({
  startDate,
  weekIndex,
  workouts,
  previousWorkouts,
  error,
  isEditable,
  onAdd,
  onChange,
}: WeekRowProps): ReactElement {
  const weekNumber = weekIndex + 1;
  return (
    <Stack role="group" aria-label={`Week ${weekNumber}`} gap="xs" className={classes.week}>
      <Group gap="xs">
        <Title order={3}>Week {weekNumber}</Title>
        <Text size="sm" c="dimmed" mr="auto">
          {formatUnlockDate(startDate, weekIndex)}
        </Text>
        {isEditable && workouts.length === 0 && previousWorkouts.length > 0 && (
          <Button variant="subtle" size="xs" onClick={() => onChange(previousWorkouts)}>
            Repeat week {weekNumber - 1}
          </Button>
        )}
        {isEditable && (
          <Button
            variant="default"
            size="xs"
            leftSection={<Plus size={14} />}
            aria-label={`Add workouts to week ${weekNumber}`}
            data-invalid={error && true}
            onClick={onAdd}
          >
            Add workouts
          </Button>
        )}
      </Group>
      {error && (
        <Text role="alert" size="sm" c="danger">
          {error}
        </Text>
      )}
      {workouts.length > 0 && (
        <ul className={classes.cards}>
          {workouts.map((workout) => (
            <WorkoutCard
              key={workout.id}
              workout={workout}
              weekWorkouts={workouts}
              isEditable={isEditable}
              onChange={onChange}
            />
          ))}
        </ul>
      )}
    </Stack>
  );
}
