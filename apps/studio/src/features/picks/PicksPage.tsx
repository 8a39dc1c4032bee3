import { listStudioPicksEndpoint } from '@coached/api/endpoints/studioPicks';
import type { Workout } from '@coached/domain/workout';
import type { Timestamp } from '@coached/domain/zonedTime';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, Star } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { Page } from '../../ui/Page.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { WorkoutPicker } from '../workouts/WorkoutPicker.tsx';
import { PickList } from './PickList.tsx';
import { PublishDialog } from './PublishDialog.tsx';
import { usePublishPick } from './usePublishPick.ts';

export function PicksPage(): ReactElement {
  const picksQuery = useApiQuery(listStudioPicksEndpoint, {});
  const [isPickerOpen, picker] = useDisclosure();
  const [selectedWorkout, setSelectedWorkout] = useState<Workout | null>(null);
  const publishPick = usePublishPick(() => setSelectedWorkout(null));
  const picks = picksQuery.data?.items ?? [];
  const scheduledPick = picks.find(
    ({ workout, isScheduled }) => isScheduled && workout.id === selectedWorkout?.id,
  );

  function handleSelect(workout: Workout): void {
    picker.close();
    setSelectedWorkout(workout);
  }

  function handlePublish(publishAt: Timestamp | null): void {
    if (selectedWorkout) {
      publishPick.mutate({ params: { workoutId: selectedWorkout.id }, body: { publishAt } });
    }
  }

  return (
    <Page
      title="Picks"
      description="Members see these on Today, in this order."
      actions={
        <>
          <Button component={Link} to="/workouts/new" variant="default">
            New workout
          </Button>
          <Button leftSection={<Plus size={18} />} onClick={picker.open}>
            Add a pick
          </Button>
        </>
      }
    >
      <QueryContent query={picksQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder
              icon={Star}
              title="No picks yet"
              description="Add one of your workouts or one from the library, and it becomes your members’ next step."
            />
          ) : (
            <PickList picks={items} onReschedule={setSelectedWorkout} />
          )
        }
      </QueryContent>
      <WorkoutPicker
        isOpen={isPickerOpen}
        title="Add a pick"
        selectedIds={picks.map(({ workout }) => workout.id)}
        onSelect={handleSelect}
        onClose={picker.close}
      />
      <PublishDialog
        workout={selectedWorkout}
        scheduledAt={scheduledPick?.publishedAt}
        isPending={publishPick.isPending}
        onPublish={handlePublish}
        onClose={() => setSelectedWorkout(null)}
      />
    </Page>
  );
}
