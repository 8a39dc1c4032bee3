import { loadUnitSchema } from '@coached/domain/units';
import type { Block } from '@coached/domain/workout';
import { Group, NativeSelect, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { listOptions } from '../../../forms/listOptions.ts';
import { blockDraftSchema, type BlockDraft } from '../draft/blockDraft.ts';

const QUANTITY_UNIT_OPTIONS = listOptions<BlockDraft['quantityUnit']>({
  reps: 'reps',
  seconds: 'seconds',
  distanceMeters: 'meters',
  calorieCount: 'calories',
});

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
      size: 'xs',
      value: block[field],
      error: findError(errorName),
      onChange: (event) => onChange({ [field]: event.currentTarget.value }),
    };
  }

  return (
    <Group gap="xs" align="flex-start">
      <TextInput
        label="Amount"
        inputMode="numeric"
        w={140}
        rightSectionWidth={84}
        rightSection={
          <NativeSelect
            aria-label="Measure"
            variant="unstyled"
            size="xs"
            data={isTimed ? ['seconds'] : QUANTITY_UNIT_OPTIONS}
            value={block.quantityUnit}
            onChange={(event) =>
              onChange({
                quantityUnit: blockDraftSchema.shape.quantityUnit.parse(event.currentTarget.value),
              })
            }
          />
        }
        {...getInputProps('quantity', block.quantityUnit)}
      />
      <TextInput
        label="Load"
        inputMode="decimal"
        w={104}
        rightSectionWidth={48}
        rightSection={
          <NativeSelect
            aria-label="Load unit"
            variant="unstyled"
            size="xs"
            data={loadUnitSchema.options}
            value={block.loadUnit}
            onChange={(event) =>
              onChange({ loadUnit: loadUnitSchema.parse(event.currentTarget.value) })
            }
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
