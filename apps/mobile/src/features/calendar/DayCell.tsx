import { formatLocalDate, type LocalDate } from '@coached/domain/localDate';
import type { ScheduleStatus } from '@coached/domain/schedule';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';
import { CONTROL_RADIUS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { STATUS_STYLES } from './statusStyles.ts';

const STATUS_ICON_SIZE = 13;

type DayCellProps = {
  date: LocalDate;
  statuses: readonly ScheduleStatus[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function DayCell({
  date,
  statuses,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const colors = useColors();
  const statusStyles = statuses.map((status) => STATUS_STYLES[status]);
  const dateText = formatLocalDate(date, isToday ? '[Today], MMMM D' : 'dddd, MMMM D');
  return (
    <Touchable
      aria-label={[dateText, ...statusStyles.map(({ label }) => label)].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.raised },
        isSelected && { borderColor: colors.text },
      ]}
    >
      <AppText
        variant={isToday ? 'strong' : 'body'}
        color={isToday ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {formatLocalDate(date, 'D')}
      </AppText>
      <Row gap="none" style={{ height: STATUS_ICON_SIZE }}>
        {statusStyles.map(({ label, icon, color }) => (
          <Icon key={label} icon={icon} color={color} size={STATUS_ICON_SIZE} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CONTROL_RADIUS,
  },
});
