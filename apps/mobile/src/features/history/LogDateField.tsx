import type { LocalDate } from '@coached/domain/localDate';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { DateTimeField } from '../../forms/DateTimeField.tsx';
import { DEFAULT_LOG_TIME } from './logDateForm.ts';

type LogDateFieldProps = {
  value: LocalDate;
  error: string | undefined;
  onChange: (date: LocalDate) => void;
};

export function LogDateField({ value, error, onChange }: LogDateFieldProps): ReactElement {
  const today = useAtomValue(todayAtom);
  return (
    <DateTimeField
      label="Date"
      mode="date"
      value={{ date: value, time: DEFAULT_LOG_TIME }}
      maxDate={today}
      error={error}
      onChange={({ date }) => onChange(date)}
    />
  );
}
