import { formatWorkoutSummary } from '@coached/domain/formatWorkout';
import { findReminderTimeMs, REMINDER_MINUTES_OPTIONS } from '@coached/domain/schedule';
import { getInstantMs, toTimestamp, type LocalDateTime } from '@coached/domain/zonedTime';
import { useAtomValue } from 'jotai';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { DateTimeField } from '../../forms/DateTimeField.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ReminderBanner } from './ReminderBanner.tsx';
import type { EntryForm } from './useEntryForm.ts';

const REMINDER_OPTIONS = REMINDER_MINUTES_OPTIONS.map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'At the start' : `${minutes} min before`,
}));

type EntryFieldsProps = { form: EntryForm; onChooseWorkout: () => void };

export function EntryFields({ form, onChooseWorkout }: EntryFieldsProps): ReactElement {
  const { workout, start, reminderMin } = form.values;
  const { nowMs, timezone } = useAtomValue(deviceTimeAtom);
  const startsAt = toTimestamp(getInstantMs(start, timezone));
  const setStart = (value: LocalDateTime): void => form.setValue('start', value);
  return (
    <>
      <Column gap="small">
        <AppText variant="label">Workout</AppText>
        {workout ? (
          <Card>
            <ListRow
              title={workout.title}
              subtitle={formatWorkoutSummary(workout)}
              trailing={
                <Button
                  variant="text"
                  label="Change"
                  accessibilityLabel="Change workout"
                  onPress={onChooseWorkout}
                />
              }
            />
          </Card>
        ) : (
          <Button
            icon={Dumbbell}
            label="Choose a workout"
            onPress={onChooseWorkout}
            style={{ justifyContent: 'flex-start' }}
          />
        )}
        <ErrorText message={form.getError('workout')} />
      </Column>
      <DateTimeField
        label="Date"
        mode="date"
        value={start}
        onChange={setStart}
        error={form.getError('start.date')}
      />
      <DateTimeField label="Time" mode="time" value={start} onChange={setStart} />
      <ChipGroup
        label="Reminder"
        columnCount={2}
        options={REMINDER_OPTIONS}
        value={reminderMin}
        onChange={(minutes) => form.setValue('reminderMin', minutes)}
      />
      {findReminderTimeMs({ startsAt, reminderMin }, nowMs) === null ? (
        <Banner message="That reminder time has passed, so this saves without a reminder." />
      ) : (
        <ReminderBanner />
      )}
    </>
  );
}
