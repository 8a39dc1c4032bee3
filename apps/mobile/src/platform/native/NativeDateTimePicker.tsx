import { getInstantMs, getLocalDateTime, type LocalDateTime } from '@coached/domain/zonedTime';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useColors } from '../../ui/theme.ts';
import type { DateTimePickerProps } from '../dateTimePicker.ts';
import { usePlatform } from '../platform.ts';

export function NativeDateTimePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement | null {
  const colors = useColors();
  const { device } = usePlatform();
  // The local getters of `Date` keep the old zone after travel, so every conversion names the zone.
  const timezone = device.getTimezone();
  const toDate = (localDateTime: LocalDateTime): Date =>
    new Date(getInstantMs(localDateTime, timezone));
  const reportDate = (date: Date): void => onChange(getLocalDateTime(date.getTime(), timezone));
  const pickerProps = {
    mode,
    value: toDate(value),
    minimumDate: minDate === undefined ? undefined : toDate({ date: minDate, time: '00:00' }),
    maximumDate: maxDate === undefined ? undefined : toDate({ date: maxDate, time: '23:59' }),
  };

  // The library's Android component reopens its dialog, and resets the selection, on every render.
  const openAndroidDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: device.uses24HourClock(),
      onDismiss: onClose,
      // Otherwise a dialog that fails to open leaves this mounted, and the field stops responding.
      onError: onClose,
      onValueChange: (_event, date) => {
        reportDate(date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    if (Platform.OS === 'android') {
      openAndroidDialog();
    }
  }, []);

  if (Platform.OS === 'android') {
    return null;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SystemPicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => reportDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button variant="filled" label="Done" onPress={onClose} />
    </Sheet>
  );
}
