import {
  getMonthStart,
  getNextMonthStart,
  getPreviousMonthStart,
  listMonthWeeks,
} from '@coached/domain/calendarMonth';
import {
  formatLocalDate,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@coached/domain/localDate';
import type { ScheduleStatus } from '@coached/domain/schedule';
import { atom, useAtomValue } from 'jotai';
import union from 'lodash/union';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import { DayCell } from './DayCell.tsx';
import { scheduleAtom } from './scheduleAtom.ts';

/** The distinct statuses of each date. Any log marks its date as done. */
const statusesByDateAtom = atom((get) => {
  const statusesByDate = new Map<LocalDate, ScheduleStatus[]>(
    get(logsAtom).map(({ localDate }) => [localDate, ['done']]),
  );
  for (const { start, status } of get(scheduleAtom)) {
    statusesByDate.set(start.date, union(statusesByDate.get(start.date), [status]));
  }
  return statusesByDate;
});

type MonthGridProps = { selectedDate: LocalDate; onSelectDate: (date: LocalDate) => void };

/** Shows the month of `selectedDate`. */
export function MonthGrid({ selectedDate, onSelectDate }: MonthGridProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const statusesByDate = useAtomValue(statusesByDateAtom);
  const selectMonth = (monthStart: LocalDate): void =>
    onSelectDate(monthStart === getMonthStart(today) ? today : monthStart);

  return (
    // The grid extends into the gutter, so that a day is 44 points wide on a 320-point screen.
    <Column gap="tiny" style={{ marginHorizontal: -SPACING.medium }}>
      <Row gap="none" style={{ paddingLeft: SPACING.medium }}>
        <AppText variant="cardTitle" role="heading" aria-live="polite" style={{ flex: 1 }}>
          {formatLocalDate(selectedDate, 'MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => selectMonth(getPreviousMonthStart(selectedDate))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => selectMonth(getNextMonthStart(selectedDate))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {listDates(getWeekStart(today), 7).map((date) => (
          <AppText key={date} variant="caption" isCentered style={{ flex: 1 }}>
            {formatLocalDate(date, 'dd')}
          </AppText>
        ))}
      </Row>
      {listMonthWeeks(selectedDate).map((dates) => (
        <Row key={dates[0]} gap="none">
          {dates.map((date) => (
            <Column key={date} isFlexible>
              {getMonthStart(date) === getMonthStart(selectedDate) && (
                <DayCell
                  date={date}
                  statuses={statusesByDate.get(date) ?? []}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
