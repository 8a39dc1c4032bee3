import { formatLocalDate, getWeekStart, listDates } from '@coached/domain/localDate';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { todayAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';
import { logsAtom } from '../logs/logsAtom.ts';

/** One dot per day of the current week, with a check on each training day. */
export function WeekDays(): ReactElement {
  const colors = useColors();
  const logs = useAtomValue(logsAtom);
  const today = useAtomValue(todayAtom);
  const dates = listDates(getWeekStart(today), 7);
  const trainingDates = dates.filter((date) => logs.some(({ localDate }) => localDate === date));
  const dayNames = trainingDates.map((date) => formatLocalDate(date, 'dddd')).join(', ');

  return (
    <Row
      gap="none"
      accessible
      aria-label={dayNames ? `Trained on ${dayNames}` : 'No training yet this week'}
      style={styles.row}
    >
      {dates.map((date) =>
        trainingDates.includes(date) ? (
          <View
            key={date}
            style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.accent }]}
          >
            <Icon icon={Check} color="onAccent" size={18} />
          </View>
        ) : (
          <View
            key={date}
            style={[
              styles.dot,
              {
                backgroundColor: colors.raised,
                borderColor: date === today ? colors.text : colors.raised,
              },
            ]}
          >
            <AppText
              variant="caption"
              color={date === today ? 'text' : 'muted'}
              allowFontScaling={false}
            >
              {formatLocalDate(date, 'dd').charAt(0)}
            </AppText>
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  dot: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
