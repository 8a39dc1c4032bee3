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

type WorkoutCardProps = {
  workout: Workout;
  /** Shows a status, such as "Done". */
  badge?: ReactElement;
  /** By default, a tap opens Workout Detail. */
  onPress?: () => void;
};

/** A full-width row with the poster, title and summary of a workout. */
export function WorkoutCard({ workout, badge, onPress }: WorkoutCardProps): ReactElement {
  const openWorkout = useOpenWorkout();
  return (
    <Card
      onPress={onPress ?? (() => openWorkout(workout))}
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
