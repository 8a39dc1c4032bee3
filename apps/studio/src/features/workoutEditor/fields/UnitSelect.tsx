import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { listOptions } from '../../../forms/listOptions.ts';
import type { OptionSelectProps } from '../../../forms/OptionSelect.tsx';

/** A borderless select for the right section of a number field. */
export function UnitSelect<Unit extends string>({
  label,
  labelByValue,
  value,
  onChange,
}: OptionSelectProps<Unit>): ReactElement {
  const options = listOptions(labelByValue);
  return (
    <Box
      component="select"
      aria-label={label}
      bd="none"
      bg="none"
      c="dimmed"
      fz="sm"
      h="100%"
      value={value}
      onChange={(event) => onChange(options[event.currentTarget.selectedIndex]?.value ?? value)}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </Box>
  );
}
