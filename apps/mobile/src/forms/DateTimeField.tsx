import { formatLocalDate } from '@coached/domain/localDate';
import { formatLocalTime } from '@coached/domain/zonedTime';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../platform/dateTimePicker.ts';
import { usePlatform } from '../platform/platform.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { ErrorText } from '../ui/ErrorText.tsx';
import { Column } from '../ui/layout.tsx';

type DateTimeFieldProps = Omit<DateTimePickerProps, 'title' | 'onClose'> & {
  label: string;
  error?: string;
};

/** Shows the date or the time of `value`, and opens the system's picker for it. */
export function DateTimeField({ label, error, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { mode, value } = pickerProps;
  const { DateTimePicker, device } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    mode === 'date'
      ? formatLocalDate(value.date, 'ddd, MMM D, YYYY')
      : formatLocalTime(value.time, device.uses24HourClock());

  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <Button
        icon={mode === 'date' ? Calendar : Clock}
        label={text}
        accessibilityLabel={`${label}: ${text}`}
        onPress={openPicker}
        style={{ justifyContent: 'flex-start' }}
      />
      <ErrorText message={error} />
      {isOpen && <DateTimePicker {...pickerProps} title={label} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
