import type { Block } from '@coached/domain/workout';
import { Group, Text, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import type { BlockDraft } from '../draft/blockDraft.ts';
import { UnitSelect } from './UnitSelect.tsx';

const QUANTITY_UNIT_LABELS = {
  reps: 'reps',
  seconds: 'seconds',
  distanceMeters: 'meters',
  calorieCount: 'calories',
};
const LOAD_UNIT_LABELS = { kg: 'kg', lb: 'lb' };

type BlockFieldsProps = {
  block: BlockDraft;
  /** True in a warm-up or cool-down, whose blocks are always in seconds. */
  isTimed: boolean;
  findError: (name: keyof Block) => string | undefined;
  onChange: (changes: Partial<BlockDraft>) => void;
};

export function BlockFields({
  block,
  isTimed,
  findError,
  onChange,
}: BlockFieldsProps): ReactElement {
  function getInputProps(
    field: 'quantity' | 'load' | 'scaledLoad' | 'note',
    errorName: keyof Block,
  ): TextInputProps {
    return {
      value: block[field],
      error: findError(errorName),
      labelProps: { fz: 'xs', c: 'dimmed' },
      onChange: (event) => onChange({ [field]: event.currentTarget.value }),
    };
  }

  return (
    <Group gap="xs" align="flex-start">
      <TextInput
        label="Amount"
        inputMode="numeric"
        w={148}
        rightSectionWidth={88}
        rightSection={
          isTimed ? (
            <Text size="sm">seconds</Text>
          ) : (
            <UnitSelect
              label="Measure"
              labelByValue={QUANTITY_UNIT_LABELS}
              value={block.quantityUnit}
              onChange={(quantityUnit) => onChange({ quantityUnit })}
            />
          )
        }
        {...getInputProps('quantity', block.quantityUnit)}
      />
      <TextInput
        label="Load"
        inputMode="decimal"
        w={108}
        rightSectionWidth={52}
        rightSection={
          <UnitSelect
            label="Load unit"
            labelByValue={LOAD_UNIT_LABELS}
            value={block.loadUnit}
            onChange={(loadUnit) => onChange({ loadUnit })}
          />
        }
        {...getInputProps('load', 'loadKg')}
      />
      <TextInput
        label="Lighter load"
        inputMode="decimal"
        w={88}
        {...getInputProps('scaledLoad', 'scaledLoadKg')}
      />
      <TextInput label="Note" flex="1 1 6rem" {...getInputProps('note', 'note')} />
    </Group>
  );
}
