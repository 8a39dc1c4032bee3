import { formatWorkoutSummary } from '@coached/domain/formatWorkout';
import type { Workout } from '@coached/domain/workout';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useOpenWorkout } from './useWorkout.ts';
import { WorkoutPoster } from './WorkoutPoster.tsx';

/** A carousel item that opens Workout Detail. */
export function WorkoutTile({
  workout,
  isCompleted,
}: {
  workout: Workout;
  isCompleted: boolean;
}): ReactElement {
  const openWorkout = useOpenWorkout();
  return (
    <Card onPress={() => openWorkout(workout)} style={styles.tile}>
      <WorkoutPoster workout={workout} style={styles.poster} />
      <Column gap="tiny" style={styles.caption}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {workout.title}
        </AppText>
        <AppText variant="caption">{formatWorkoutSummary(workout)}</AppText>
      </Column>
      {isCompleted && (
        <View style={styles.badge}>
          <Badge icon={Check} color="success" label="Done" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: 236, padding: SPACING.small, gap: 0 },
  poster: { height: 132 },
  caption: { padding: SPACING.small },
  badge: { position: 'absolute', top: SPACING.gutter, left: SPACING.gutter },
});
