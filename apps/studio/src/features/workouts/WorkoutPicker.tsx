import type { Workout } from '@coached/domain/workout';
import { Button, Group, Modal, SegmentedControl, Stack } from '@mantine/core';
import { Check, Plus } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { listOptions } from '../../forms/listOptions.ts';
import { SearchInput } from '../../ui/SearchInput.tsx';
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

/** A dialog that searches the coach's own workouts and the library. */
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
      onExitTransitionEnd={() => setSearch('')}
    >
      <Stack>
        {children}
        <Group gap="xs">
          <SearchInput label="Search workouts" onSearch={setSearch} />
          <SegmentedControl
            aria-label="Source"
            data={listOptions(SOURCE_LABELS)}
            value={source}
            onChange={setSource}
          />
        </Group>
        <WorkoutList key={source} source={source} search={search}>
          {renderRow}
        </WorkoutList>
      </Stack>
    </Modal>
  );
}
