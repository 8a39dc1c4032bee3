import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { LogChanges, WorkoutLog } from '@coached/domain/workoutLog';
import { useAtomValue } from 'jotai';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { useForm } from '../../forms/useForm.ts';
import { AppText } from '../../ui/AppText.tsx';
import { ResultFields } from '../logs/ResultFields.tsx';
import { resultFormSchema, toResultValues } from '../logs/resultForm.ts';
import { useMovementById } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';
import { listLoadedMovementIds } from '../session/useInitialResult.ts';
import { LogDateField } from './LogDateField.tsx';
import { createLogDateSchema } from './logDateForm.ts';
import { LogFormLayout } from './LogFormLayout.tsx';
import { usePerformedWorkout } from './usePerformedWorkout.ts';

type WorkoutLogFormProps = {
  log: WorkoutLog;
  format: WorkoutFormat;
  onSubmit: (fields: LogChanges) => void;
};

export function WorkoutLogForm({ log, format, onSubmit }: WorkoutLogFormProps): ReactElement {
  const { loadUnit } = useProfile();
  const deviceTime = useAtomValue(deviceTimeAtom);
  const blocks = usePerformedWorkout(log)?.blocks ?? [];
  const movementById = useMovementById(blocks);
  // The blocks add a field for each load that the member left blank.
  const movementIds = union(
    log.loads.map(({ movementId }) => movementId),
    listLoadedMovementIds(blocks, movementById),
  );

  const form = useForm({
    initialValues: { ...toResultValues(log, movementIds, loadUnit), date: log.localDate },
    schema: resultFormSchema.extend({ date: createLogDateSchema({ ...deviceTime, log }) }),
    onSubmit: ({ date: logStart, ...result }) => onSubmit({ ...result, ...logStart }),
  });

  return (
    <LogFormLayout title="Edit log" form={form}>
      <AppText variant="cardTitle" color="accent">
        {log.title}
      </AppText>
      <LogDateField
        value={form.values.date}
        error={form.getError('date')}
        onChange={(date) => form.setValue('date', date)}
      />
      <ResultFields form={form} format={format} isAdapted={log.adaptation !== null} />
    </LogFormLayout>
  );
}
