import { NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';
import { listOptions } from './listOptions.ts';

export type OptionSelectProps<Value extends string> = {
  label: string;
  labelByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionSelect<Value extends string>({
  label,
  labelByValue,
  value,
  onChange,
}: OptionSelectProps<Value>): ReactElement {
  return (
    <NativeSelect
      label={label}
      data={listOptions<string>(labelByValue)}
      value={value}
      // Every option's value is a key of `labelByValue`.
      onChange={(event) => onChange(event.currentTarget.value as Value)}
    />
  );
}
