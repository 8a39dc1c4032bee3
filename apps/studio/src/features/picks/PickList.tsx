import {
  removePickEndpoint,
  reorderPicksEndpoint,
  type StudioPick,
} from '@coached/api/endpoints/studioPicks';
import { formatShortDate } from '@coached/domain/localDate';
import type { Workout } from '@coached/domain/workout';
import { formatLocalTime, getLocalDateTime } from '@coached/domain/zonedTime';
import { Badge, Button, Group } from '@mantine/core';
import { CalendarClock } from 'lucide-react';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { getBrowserTime } from '../../ui/browserTime.ts';
import { ListItemControls } from '../../ui/ListItemControls.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { WorkoutLabel } from '../workouts/WorkoutLabel.tsx';

function formatPickStatus({ publishedAt, isScheduled }: StudioPick): string {
  const { timezone, today } = getBrowserTime();
  const { date, time } = getLocalDateTime(Date.parse(publishedAt), timezone);
  const dateText = formatShortDate(date, today);
  return isScheduled
    ? `Scheduled for ${dateText} at ${formatLocalTime(time, false)}`
    : `Published ${dateText}`;
}

type PickListProps = { picks: StudioPick[]; onReschedule: (workout: Workout) => void };

export function PickList({ picks, onReschedule }: PickListProps): ReactElement {
  const reorderPicks = useApiMutation(reorderPicksEndpoint);
  const removePick = useApiMutation(removePickEndpoint, { successText: 'Pick removed.' });
  const orderedPicks = reorderPicks.isPending
    ? reorderPicks.variables.body.workoutIds.flatMap((id) =>
        picks.filter(({ workout }) => workout.id === id),
      )
    : picks;

  return (
    <RowList label="Picks" items={orderedPicks} getKey={({ workout }) => workout.id}>
      {(pick) => (
        <>
          <WorkoutLabel workout={pick.workout} isLinked />
          <Group gap="xs" ml="auto" justify="flex-end" miw={{ xs: 320 }}>
            {pick.isScheduled ? (
              <Button
                variant="light"
                color="info"
                size="xs"
                leftSection={<CalendarClock size={14} />}
                onClick={() => onReschedule(pick.workout)}
              >
                {formatPickStatus(pick)}
              </Button>
            ) : (
              <Badge color="success">{formatPickStatus(pick)}</Badge>
            )}
            <ListItemControls
              name={pick.workout.title}
              items={orderedPicks}
              item={pick}
              onReorder={(items) =>
                reorderPicks.mutate({
                  body: { workoutIds: items.map(({ workout }) => workout.id) },
                })
              }
              onRemove={() => removePick.mutate({ params: { workoutId: pick.workout.id } })}
            />
          </Group>
        </>
      )}
    </RowList>
  );
}
