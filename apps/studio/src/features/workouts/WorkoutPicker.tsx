import type { Workout } from '@coached/domain/workout';
import { Button, Group, Modal, SegmentedControl, Stack, Text } from '@mantine/core';
import { Check, ClipboardPaste, List, Plus } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { listOptions } from '../../forms/listOptions.ts';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { useMovementCatalog } from '../movements/useMovementCatalog.ts';
import { PasteWorkoutForm } from '../workoutEditor/PasteWorkoutForm.tsx';
import { WorkoutLabel } from './WorkoutLabel.tsx';
import { WorkoutList } from './WorkoutList.tsx';

const SOURCE_LABELS = { active: 'My workouts', library: 'Library' };

type WorkoutPickerProps = {
  isOpen: boolean;
  title: string;
  /** These workouts show as added and cannot be selected again. */
  selectedIds: readonly string[];
  /** The dialog stays open, so that the coach can add several workouts. */
  onSelect: (workout: Workout) => void;
  onClose: () => void;
  /** Shown above the search field. */
  children?: ReactNode;
};

/** A dialog that searches the coach's own workouts and the library, or saves a pasted workout. */
export function WorkoutPicker({
  isOpen,
  title,
  selectedIds,
  onSelect,
  onClose,
  children,
}: WorkoutPickerProps): ReactElement {
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>('active');
  const [search, setSearch] = useState('');
  const [isPasting, setIsPasting] = useState(false);
  const catalogQuery = useMovementCatalog();

  function resetView(isPasteView: boolean): void {
    setSearch('');
    setIsPasting(isPasteView);
  }

  function renderRow(workout: Workout): ReactElement {
    const isSelected = selectedIds.includes(workout.id);
    const label = isSelected ? 'Added' : 'Add';
    return (
      <>
        <WorkoutLabel workout={workout} />
        <Button
          variant={isSelected ? 'light' : 'default'}
          color="success"
          leftSection={isSelected ? <Check size={16} /> : <Plus size={16} />}
          aria-label={`${label} ${workout.title}`}
          aria-disabled={isSelected}
          onClick={isSelected ? undefined : () => onSelect(workout)}
        >
          {label}
        </Button>
      </>
    );
  }

  return (
    <Modal
      opened={isOpen}
      title={title}
      size={720}
      onClose={onClose}
      onExitTransitionEnd={() => resetView(false)}
    >
      <Stack>
        {children}
        <Group gap="xs">
          {isPasting ? (
            <Text c="dimmed" flex="1 1 12rem">
              Type or paste it as on the whiteboard.
            </Text>
          ) : (
            <>
              <SearchInput label="Search workouts" onSearch={setSearch} />
              <SegmentedControl
                aria-label="Source"
                data={listOptions(SOURCE_LABELS)}
                value={source}
                onChange={setSource}
              />
            </>
          )}
          <Button
            variant="default"
            leftSection={isPasting ? <List size={16} /> : <ClipboardPaste size={16} />}
            onClick={() => resetView(!isPasting)}
          >
            {isPasting ? 'Back to the list' : 'Paste a workout'}
          </Button>
        </Group>
        {isPasting ? (
          <QueryContent query={catalogQuery}>
            {(catalog) => <PasteWorkoutForm catalog={catalog} onSaved={onSelect} />}
          </QueryContent>
        ) : (
          <WorkoutList key={source} source={source} search={search}>
            {renderRow}
          </WorkoutList>
        )}
      </Stack>
    </Modal>
  );
}
