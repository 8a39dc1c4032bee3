import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { Block } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import { DurationField } from '../../forms/DurationField.tsx';
import { bindTextField } from '../../forms/useForm.ts';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { Column } from '../../ui/layout.tsx';
import { toNumberOptions } from '../../ui/option.ts';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { LoadField } from './LoadField.tsx';
import type { ResultForm } from './resultForm.ts';
import { ScoreFields } from './ScoreFields.tsx';

const RPE_OPTIONS = toNumberOptions([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

type ResultFieldsProps = {
  form: ResultForm;
  format: WorkoutFormat;
  isAdapted: boolean;
  /** The load of each block is shown below the field of its movement. */
  prescribedBlocks?: readonly Block[];
};

export function ResultFields({
  form,
  format,
  isAdapted,
  prescribedBlocks = [],
}: ResultFieldsProps): ReactElement {
  const { values, setValue, getError } = form;
  const setLoadText = (movementId: string, text: string): void =>
    setValue(
      'loads',
      values.loads.map((load) => (load.movementId === movementId ? { ...load, text } : load)),
    );

  return (
    <>
      <Column gap="gutter">
        <ScoreFields form={form} format={format} />
        <DurationField
          label="Total duration"
          value={values.durationSec}
          error={getError('durationSec')}
          onChange={(duration) => setValue('durationSec', duration)}
        />
        {!isAdapted && (
          <SwitchRow
            label="Completed as written"
            description="Turn off if you scaled or skipped anything."
            value={values.isAsPrescribed}
            onChange={(isOn) => setValue('isAsPrescribed', isOn)}
          />
        )}
      </Column>
      {values.loads.length > 0 && (
        <Section title="Loads">
          {values.loads.map((load, loadIndex) => (
            <LoadField
              key={load.movementId}
              load={load}
              prescribedBlock={prescribedBlocks.find(
                ({ movementId }) => movementId === load.movementId,
              )}
              error={getError(`loads.${loadIndex}.text`) ?? getError(`loads.${loadIndex}.loadKg`)}
              onChangeText={(text) => setLoadText(load.movementId, text)}
            />
          ))}
        </Section>
      )}
      <ChipGroup
        label="Effort (RPE), from 1 easy to 10 all out"
        columnCount={5}
        options={RPE_OPTIONS}
        value={values.rpe}
        onChange={(rpe) => setValue('rpe', rpe === values.rpe ? null : rpe)}
      />
      <TextField {...bindTextField(form, 'note')} label="Private note" multiline />
      <SwitchRow
        label="Share to feed"
        description="Your loads, effort and note always stay private."
        value={values.isShared}
        onChange={(isOn) => setValue('isShared', isOn)}
      />
    </>
  );
}
