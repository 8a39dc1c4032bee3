import { isScoredByTime } from '@coached/domain/score';
import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { ReactElement } from 'react';
import { DurationField } from '../../forms/DurationField.tsx';
import { bindTextField } from '../../forms/useForm.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { TextField } from '../../ui/TextField.tsx';
import type { ResultForm } from './resultForm.ts';

export function ScoreFields({
  form,
  format,
}: {
  form: ResultForm;
  format: WorkoutFormat;
}): ReactElement {
  if (isScoredByTime(format)) {
    return (
      <DurationField
        label="Finish time"
        value={form.values.timeSec}
        error={form.getError('timeSec')}
        onChange={(time) => form.setValue('timeSec', time)}
      />
    );
  }
  return (
    <Row gap="small" style={{ alignItems: 'flex-start' }}>
      <Column isFlexible>
        <TextField
          {...bindTextField(form, 'rounds')}
          label={format === 'emom' ? 'Intervals done' : 'Rounds'}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </Column>
      {format === 'amrap' && (
        <Column isFlexible>
          <TextField
            {...bindTextField(form, 'extraReps')}
            label="Extra reps"
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </Column>
      )}
    </Row>
  );
}
