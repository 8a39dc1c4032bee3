import { setWorkoutArchivedEndpoint } from '@coached/api/endpoints/studioWorkouts';
import type { Workout } from '@coached/domain/workout';
import { Button, Group, SegmentedControl } from '@mantine/core';
import { Archive, ArchiveRestore, Copy, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { listOptions } from '../../forms/listOptions.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { WorkoutLabel } from './WorkoutLabel.tsx';
import { WorkoutList, type WorkoutSource } from './WorkoutList.tsx';

const SOURCE_OPTIONS = listOptions<WorkoutSource>({
  active: 'My workouts',
  library: 'Library',
  archived: 'Archived',
});

export function WorkoutsPage(): ReactElement {
  const [source, setSource] = useState<WorkoutSource>('active');
  const [search, setSearch] = useState('');
  const [workoutToArchive, setWorkoutToArchive] = useState<Workout | null>(null);
  const archiveMutation = useApiMutation(setWorkoutArchivedEndpoint, {
    onSuccess: () => setWorkoutToArchive(null),
  });

  function setArchived({ id }: Workout, isArchived: boolean): void {
    archiveMutation.mutate({ params: { workoutId: id }, body: { isArchived } });
  }

  return (
    <Page
      title="Workouts"
      description="Private until you add them to your picks or a challenge."
      actions={
        <Button component={Link} to="/workouts/new" leftSection={<Plus size={18} />}>
          New workout
        </Button>
      }
    >
      <Group gap="xs">
        <SearchInput label="Search by title or movement" onSearch={setSearch} />
        <SegmentedControl
          aria-label="Source"
          data={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      </Group>
      <WorkoutList key={source} source={source} search={search}>
        {(workout) => (
          <>
            <WorkoutLabel workout={workout} isLinked={source === 'active'} />
            <Group gap={4}>
              <Button
                component={Link}
                to={`/workouts/new?from=${workout.id}`}
                variant="subtle"
                color="gray"
                px="xs"
                leftSection={<Copy size={16} />}
                aria-label={`Duplicate ${workout.title}`}
              >
                Duplicate
              </Button>
              {source === 'active' && (
                <IconButton
                  icon={Archive}
                  label={`Archive ${workout.title}`}
                  onClick={() => setWorkoutToArchive(workout)}
                />
              )}
              {source === 'archived' && (
                <IconButton
                  icon={ArchiveRestore}
                  label={`Restore ${workout.title}`}
                  onClick={() => setArchived(workout, false)}
                />
              )}
            </Group>
          </>
        )}
      </WorkoutList>
      <ConfirmDialog
        isOpen={workoutToArchive !== null}
        title={`Archive ${workoutToArchive?.title ?? 'this workout'}?`}
        confirmLabel="Archive"
        isPending={archiveMutation.isPending}
        onConfirm={() => workoutToArchive && setArchived(workoutToArchive, true)}
        onClose={() => setWorkoutToArchive(null)}
      >
        It leaves your picks and this list. Challenges and members’ logs keep it, and you can
        restore it later.
      </ConfirmDialog>
    </Page>
  );
}
