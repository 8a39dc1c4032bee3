import { formatLocalDate } from '@coached/domain/localDate';
import { TREND_WEEK_COUNT, type TrainingWeek } from '@coached/domain/progress/listTrainingWeeks';
import { formatCount } from '@coached/domain/text';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { ChartCanvas } from './ChartCanvas.tsx';
import { calculateBarHeight, layOutTrendBars } from './chartGeometry.ts';
import { trainingWeeksAtom } from './trainingWeeksAtom.ts';

const CHART_HEIGHT = 112;

function describeWeek({ weekStart, minuteCount }: TrainingWeek): string {
  return `Week of ${formatLocalDate(weekStart, 'MMMM D')}: ${formatCount(minuteCount, 'minute')}`;
}

type ColumnLabelProps = { text: string; color?: ColorName; offsetY?: number };

function ColumnLabel({ text, color, offsetY }: ColumnLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={color}
      isCentered
      maxFontSizeMultiplier={1.15}
      style={{ flex: 1, top: offsetY }}
    >
      {text}
    </AppText>
  );
}

function TrendChart({ weeks }: { weeks: TrainingWeek[] }): ReactElement {
  const minuteCounts = weeks.map(({ minuteCount }) => minuteCount);
  return (
    <Column gap="tiny" accessible role="img" aria-label={weeks.map(describeWeek).join('. ')}>
      <Row gap="none">
        {weeks.map(({ weekStart, minuteCount }) => (
          <ColumnLabel
            key={weekStart}
            text={String(minuteCount)}
            color="text"
            offsetY={CHART_HEIGHT - calculateBarHeight(minuteCount, minuteCounts, CHART_HEIGHT)}
          />
        ))}
      </Row>
      <ChartCanvas
        layOutShapes={(size) => layOutTrendBars(minuteCounts, size)}
        style={{ height: CHART_HEIGHT }}
      />
      <Row gap="none">
        {weeks.map(({ weekStart }) => (
          <ColumnLabel key={weekStart} text={formatLocalDate(weekStart, 'MMM[\n]D')} />
        ))}
      </Row>
    </Column>
  );
}

export function WeeklyTrend(): ReactElement {
  const weeks = useAtomValue(trainingWeeksAtom).slice(-TREND_WEEK_COUNT);
  return (
    <Section title="Weekly minutes">
      <Card>
        {weeks.some(({ minuteCount }) => minuteCount > 0) ? (
          <TrendChart weeks={weeks} />
        ) : (
          <AppText color="muted">
            Log a workout or an activity to start your {TREND_WEEK_COUNT}-week trend.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
