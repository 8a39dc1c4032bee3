import { ACTIVITY_LABELS, type LogInput, type WorkoutLog } from '@coached/domain/workoutLog';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { bindTextField, useForm } from '../../forms/useForm.ts';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { toOptions } from '../../ui/option.ts';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useProfile } from '../profile/profileState.ts';
import { createActivitySchema, getInitialActivityValues } from './activityValues.ts';
import { LogDateField } from './LogDateField.tsx';
import { LogFormLayout } from './LogFormLayout.tsx';

const ACTIVITY_OPTIONS = toOptions({ ...ACTIVITY_LABELS, other: 'Other' });

type ActivityFormProps = {
  clientId: string;
  /** The activity to edit. Null for a new one. */
  log: WorkoutLog | null;
  onSubmit: (input: LogInput) => void;
};

export function ActivityForm({ clientId, log, onSubmit }: ActivityFormProps): ReactElement {
  const { distanceUnit } = useProfile();
  const context = { ...useAtomValue(deviceTimeAtom), clientId, log, distanceUnit };
  const form = useForm({
    initialValues: getInitialActivityValues(context),
    schema: createActivitySchema(context),
    onSubmit,
  });
  const { values, setValue, getError } = form;

  return (
    <LogFormLayout title={log ? 'Edit activity' : 'Log activity'} form={form}>
      <ChipGroup
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={values.activityType}
        onChange={(activityType) => setValue('activityType', activityType)}
      />
      <LogDateField
        value={values.date}
        error={getError('date')}
        onChange={(date) => setValue('date', date)}
      />
      <TextField
        {...bindTextField(form, 'durationSec')}
        label="Duration"
        suffix="min"
        keyboardType="decimal-pad"
      />
      <TextField
        {...bindTextField(form, 'distanceKm')}
        label="Distance"
        placeholder="Optional"
        suffix={distanceUnit}
        keyboardType="decimal-pad"
      />
      <TextField
        {...bindTextField(form, 'note')}
        label="Private note"
        placeholder="Optional"
        multiline
      />
      <SwitchRow
        label="Share to feed"
        description="Your note always stays private."
        value={values.isShared}
        onChange={(isOn) => setValue('isShared', isOn)}
      />
    </LogFormLayout>
  );
}
