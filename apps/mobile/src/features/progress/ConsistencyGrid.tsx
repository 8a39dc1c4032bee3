import { formatLocalDate } from '@coached/domain/localDate';
import {
  GRID_WEEK_COUNT,
  type TrainingDay,
  type TrainingWeek,
} from '@coached/domain/progress/listTrainingWeeks';
import { formatCount } from '@coached/domain/text';
import { useAtomValue } from 'jotai';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { ChartCanvas } from './ChartCanvas.tsx';
import { GRID_LEVELS, layOutGridCells } from './chartGeometry.ts';
import { trainingWeeksAtom } from './trainingWeeksAtom.ts';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const WEEKDAY_COLUMN_WIDTH = 20;

function describeDay({ date, minuteCount }: TrainingDay): string {
  return `${formatLocalDate(date, 'dddd, MMMM D')}: ${formatCount(minuteCount, 'minute')}`;
}

/** Each label spans the weeks that start in its month. A single column is too narrow for one. */
function MonthLabels({ weeks }: { weeks: TrainingWeek[] }): ReactElement {
  const weeksByMonth = groupBy(weeks, ({ weekStart }) => formatLocalDate(weekStart, 'MMM'));
  return (
    <Row gap="none" style={styles.months}>
      {Object.entries(weeksByMonth).map(([month, monthWeeks]) => (
        <AppText
          key={month}
          variant="caption"
          allowFontScaling={false}
          style={{ flex: monthWeeks.length }}
        >
          {monthWeeks.length > 1 ? month : ''}
        </AppText>
      ))}
    </Row>
  );
}

function Legend(): ReactElement {
  const colors = useColors();
  return (
    <Row gap="none" isWrapping style={styles.legend}>
      {GRID_LEVELS.map(({ label, color }) => (
        <Row key={label} gap="tiny">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

export function ConsistencyGrid(): ReactElement {
  const weeks = useAtomValue(trainingWeeksAtom);
  const trainingDays = weeks
    .flatMap(({ days }) => days)
    .filter(({ minuteCount }) => minuteCount > 0);
  const summary = `${formatCount(trainingDays.length, 'training day')} in ${GRID_WEEK_COUNT} weeks`;
  return (
    <Section title="Consistency">
      <Card>
        <Column
          gap="tiny"
          accessible
          role="img"
          aria-label={[summary, ...trainingDays.map(describeDay).reverse()].join('. ')}
        >
          <AppText variant="secondary">{summary}</AppText>
          <MonthLabels weeks={weeks} />
          <Row gap="none">
            <View style={styles.weekdays}>
              {WEEKDAY_INITIALS.map((initial, dayIndex) => (
                <AppText key={dayIndex} variant="caption" allowFontScaling={false}>
                  {initial}
                </AppText>
              ))}
            </View>
            <Column isFlexible>
              <ChartCanvas
                layOutShapes={(size) => layOutGridCells(weeks, size)}
                style={styles.canvas}
              />
            </Column>
          </Row>
          <Legend />
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  months: { paddingLeft: WEEKDAY_COLUMN_WIDTH, paddingTop: SPACING.small },
  weekdays: { width: WEEKDAY_COLUMN_WIDTH, alignSelf: 'stretch', justifyContent: 'space-around' },
  canvas: { aspectRatio: GRID_WEEK_COUNT / WEEKDAY_INITIALS.length },
  legend: { justifyContent: 'flex-end', columnGap: SPACING.small, paddingTop: SPACING.small },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
