import { formatWorkoutSummary, joinDetails } from '@coached/domain/formatWorkout';
import { FOCUS_LABELS, LEVEL_LABELS } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { ActionTile, ActionTileRow } from '../../ui/ActionTile.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { useStartSession } from '../session/useStartSession.ts';
import { WorkoutSections } from './WorkoutSections.tsx';

export function WorkoutDetail({ workout }: { workout: Workout }): ReactElement {
  const { startTimer, logWithoutTimer } = useStartSession();
  return (
    <StackScreen
      footer={
        <Button variant="filled" icon={Play} label="Start" onPress={() => startTimer(workout)} />
      }
    >
      <ScrollContent>
        <Column gap="tiny">
          <AppText variant="label" color="accent">
            {joinDetails([FOCUS_LABELS[workout.focus], LEVEL_LABELS[workout.level]])}
          </AppText>
          <AppText variant="screenTitle" role="heading">
            {workout.title}
          </AppText>
          <AppText color="muted">{formatWorkoutSummary(workout)}</AppText>
        </Column>
        {workout.description !== '' && <AppText>{workout.description}</AppText>}
        <ActionTileRow>
          <ActionTile
            icon={ClipboardCheck}
            label="Log without timer"
            onPress={() => logWithoutTimer(workout)}
          />
        </ActionTileRow>
        <WorkoutSections workout={workout} />
      </ScrollContent>
    </StackScreen>
  );
}
