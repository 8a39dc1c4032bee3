import { convertPrescribedLoad, formatBlockLoad } from '@coached/domain/formatWorkout';
import { numberTextSchema } from '@coached/domain/numberText';
import type { LoadUnit } from '@coached/domain/units';
import type { Block } from '@coached/domain/workout';
import round from 'lodash/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { getMovementName, useMovementById } from '../movements/useMovements.ts';
import type { LoadValues } from './resultForm.ts';

const STEP_BY_UNIT: Record<LoadUnit, number> = { kg: 2.5, lb: 5 };

type LoadFieldProps = {
  load: LoadValues;
  prescribedBlock: Block | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

export function LoadField({
  load,
  prescribedBlock,
  error,
  onChangeText,
}: LoadFieldProps): ReactElement {
  const name = getMovementName(useMovementById([load]), load.movementId);
  const prescribedText = prescribedBlock && formatBlockLoad(prescribedBlock, load.unit);
  const addSteps = (stepCount: number): void => {
    if (load.text === '' && prescribedBlock?.loadKg !== undefined) {
      onChangeText(String(convertPrescribedLoad(prescribedBlock.loadKg, load.unit)));
      return;
    }
    const currentLoad = numberTextSchema.safeParse(load.text).data ?? 0;
    onChangeText(String(Math.max(0, round(currentLoad + stepCount * STEP_BY_UNIT[load.unit], 2))));
  };
  return (
    <TextField
      label={name}
      value={load.text}
      onChangeText={onChangeText}
      error={error}
      hint={prescribedText ? `As written: ${prescribedText}` : undefined}
      placeholder="Load"
      suffix={load.unit}
      keyboardType="decimal-pad"
      selectTextOnFocus
      trailing={
        <>
          <IconButton icon={Minus} label={`Decrease ${name} load`} onPress={() => addSteps(-1)} />
          <IconButton icon={Plus} label={`Increase ${name} load`} onPress={() => addSteps(1)} />
        </>
      }
    />
  );
}
