import type { LocalDate } from '@coached/domain/localDate';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { Button } from '../../ui/Button.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { useRequireEntitlement } from '../subscription/useRequireEntitlement.ts';
import { useWorkout } from '../workouts/useWorkout.ts';
import { DeleteEntryButton } from './DeleteEntryButton.tsx';
import { EntryFields } from './EntryFields.tsx';
import { scheduleAtom } from './scheduleAtom.ts';
import { useEntryForm } from './useEntryForm.ts';
import { WorkoutChooser } from './WorkoutChooser.tsx';

type ScheduleEntryScreenProps = {
  /** The entry to edit. Without it, the screen adds one. */
  entryId?: string;
  /** Prefills a new entry with a workout that the phone has already loaded. */
  workoutId?: string;
  date?: LocalDate;
};

export function ScheduleEntryScreen({
  entryId,
  workoutId,
  date,
}: ScheduleEntryScreenProps): ReactElement {
  const entry = useAtomValue(scheduleAtom).find(({ id }) => id === entryId);
  const form = useEntryForm({ entry, workout: useWorkout(workoutId).data, date });
  const requireEntitlement = useRequireEntitlement();
  const [isChoosingWorkout, setIsChoosingWorkout] = useState(false);

  if (isChoosingWorkout) {
    return (
      <WorkoutChooser
        onChoose={(workout) => {
          form.setValue('workout', workout);
          setIsChoosingWorkout(false);
        }}
        onCancel={() => setIsChoosingWorkout(false)}
      />
    );
  }
  return (
    <StackScreen
      title={entryId === undefined ? 'Schedule' : 'Edit entry'}
      actions={entry && <DeleteEntryButton entry={entry} />}
      footer={
        <Button
          variant="filled"
          label="Save"
          onPress={() => requireEntitlement(form.submit, 'schedule workouts')}
        />
      }
    >
      <ScrollContent>
        <EntryFields form={form} onChooseWorkout={() => setIsChoosingWorkout(true)} />
      </ScrollContent>
      <DiscardGuard isDirty={form.isDirty} />
    </StackScreen>
  );
}
