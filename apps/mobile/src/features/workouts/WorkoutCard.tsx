import { formatWorkoutSummary, joinDetails } from '@coached/domain/formatWorkout';
import { FOCUS_LABELS, LEVEL_LABELS } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useOpenWorkout } from './useWorkout.ts';
import { WorkoutPoster } from './WorkoutPoster.tsx';

/** A full-width row that opens Workout Detail. `badge` shows a status, such as "Done". */
export function WorkoutCard({
  workout,
  badge,
}: {
  workout: Workout;
  badge?: ReactElement;
}): ReactElement {
  const openWorkout = useOpenWorkout();
  return (
    <Card
      onPress={() => openWorkout(workout)}
      style={{ flexDirection: 'row', alignItems: 'center', padding: SPACING.small }}
    >
      <WorkoutPoster workout={workout} style={{ width: 88, height: 88 }} />
      <Column gap="tiny" isFlexible>
        <AppText variant="cardTitle" numberOfLines={2}>
          {workout.title}
        </AppText>
        <AppText variant="secondary" color="text">
          {formatWorkoutSummary(workout)}
        </AppText>
        {badge ?? (
          <AppText variant="caption">
            {joinDetails([FOCUS_LABELS[workout.focus], LEVEL_LABELS[workout.level]])}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
