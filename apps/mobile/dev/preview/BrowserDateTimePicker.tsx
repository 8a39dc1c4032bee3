import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker.ts';
import { Button } from '../../src/ui/Button.tsx';
import { Sheet } from '../../src/ui/Sheet.tsx';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={title}
        defaultValue={value[mode]}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => onChange({ ...value, [mode]: target.value || value[mode] })}
        style={{ fontSize: 20, padding: 12 }}
      />
      <Button variant="filled" label="Done" onPress={onClose} />
    </Sheet>
  );
}
