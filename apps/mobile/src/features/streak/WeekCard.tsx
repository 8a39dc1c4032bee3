import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Metric } from '../../ui/Metric.tsx';
import { useWeeklyProgress } from './useWeeklyProgress.ts';
import { WeekDays } from './WeekDays.tsx';

/** `isPending` shows dashes until the first log sync, because zeros would read as a lost streak. */
export function WeekCard({ isPending = false }: { isPending?: boolean }): ReactElement {
  const { trainingDayCount, weeklyGoal, streakWeekCount } = useWeeklyProgress();
  return (
    <Card>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column isFlexible>
          <Metric
            label="This week"
            value={`${isPending ? '–' : trainingDayCount}/${weeklyGoal}`}
            color={trainingDayCount >= weeklyGoal ? 'success' : 'text'}
          />
        </Column>
        <Column isFlexible>
          <Metric
            label="Week streak"
            value={isPending ? '–' : String(streakWeekCount)}
            color={streakWeekCount > 0 ? 'accent' : 'text'}
          />
        </Column>
      </Row>
      <WeekDays />
    </Card>
  );
}
