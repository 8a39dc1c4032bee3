import type { Workout } from '@coached/domain/workout';
import { SegmentedControl, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { Section } from '../../../ui/Section.tsx';
import { WorkoutPicker } from '../../workouts/WorkoutPicker.tsx';
import {
  listWeeks,
  setWeekWorkouts,
  type ChallengeDraft,
  type FieldErrors,
} from './challengeDraft.ts';
import { WeekRow } from './WeekRow.tsx';

type WeeksSectionProps = {
  draft: ChallengeDraft;
  errors: FieldErrors;
  isEditable: boolean;
  onChange: (draft: ChallengeDraft) => void;
};

export function WeeksSection({
  draft,
  errors,
  isEditable,
  onChange,
}: WeeksSectionProps): ReactElement {
  const [isPickerOpen, picker] = useDisclosure();
  const [pickerWeekIndex, setPickerWeekIndex] = useState(0);
  const weeks = listWeeks(draft);
  const pickerWorkouts = weeks[pickerWeekIndex] ?? [];

  function openPicker(weekIndex: number): void {
    setPickerWeekIndex(weekIndex);
    picker.open();
  }

  function addWorkout(workout: Workout): void {
    onChange(setWeekWorkouts(draft, pickerWeekIndex, [...pickerWorkouts, workout]));
  }

  return (
    <Section title="Weeks" description="Members see a week’s workouts from the day it unlocks.">
      {weeks.map((workouts, weekIndex) => (
        <WeekRow
          key={weekIndex}
          startDate={draft.startDate}
          weekIndex={weekIndex}
          workouts={workouts}
          previousWorkouts={weeks[weekIndex - 1] ?? []}
          error={errors[`workoutIdsByWeek.${weekIndex}`]}
          isEditable={isEditable}
          onAdd={() => openPicker(weekIndex)}
          onChange={(newWorkouts) => onChange(setWeekWorkouts(draft, weekIndex, newWorkouts))}
        />
      ))}
      <WorkoutPicker
        isOpen={isPickerOpen}
        title={`Add to week ${pickerWeekIndex + 1}`}
        selectedIds={pickerWorkouts.map(({ id }) => id)}
        onSelect={addWorkout}
        onClose={picker.close}
      >
        <SegmentedControl
          aria-label="Week"
          color="accent"
          data={weeks.map((_, weekIndex) => ({ value: weekIndex, label: weekIndex + 1 }))}
          value={pickerWeekIndex}
          onChange={setPickerWeekIndex}
        />
        <Text role="status" size="sm" c="dimmed" truncate>
          Week {pickerWeekIndex + 1}:{' '}
          {pickerWorkouts.map(({ title }) => title).join(', ') || 'no workouts yet'}
        </Text>
      </WorkoutPicker>
    </Section>
  );
}
