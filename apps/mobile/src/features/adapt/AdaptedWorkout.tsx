import { adaptWorkout } from '@coached/domain/adaptWorkout';
import { formatWorkoutSummary } from '@coached/domain/formatWorkout';
import type { Movement, MovementById } from '@coached/domain/movement';
import { selectSetupForWorkout } from '@coached/domain/selectSetup';
import { SETUP_LABELS } from '@coached/domain/trainingOptions';
import { listAllBlocks, type Workout } from '@coached/domain/workout';
import uniq from 'lodash/uniq';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { Column } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/option.ts';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { useMovementById } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';
import { useStartSession } from '../session/useStartSession.ts';
import { WorkoutSections } from '../workouts/WorkoutSections.tsx';
import { ChangeList } from './ChangeList.tsx';
import { getWarningText } from './getWarningText.ts';
import { listChanges } from './listChanges.ts';

/** A coach's own movement can be replaced, but only built-in movements serve as substitutes. */
function listUsableMovements(workout: Workout, movementById: MovementById): Movement[] {
  const usedMovementIds = new Set(listAllBlocks(workout).map(({ movementId }) => movementId));
  return [...movementById.values()].filter(
    ({ id, isBuiltIn }) => isBuiltIn || usedMovementIds.has(id),
  );
}

export function AdaptedWorkout({ original }: { original: Workout }): ReactElement {
  const { setups, level, avoidTags, loadUnit } = useProfile();
  const movementById = useMovementById();
  const [setup, setSetup] = useState(() => selectSetupForWorkout(setups, original, movementById));
  const adaptation = useMemo(() => {
    const movements = listUsableMovements(original, movementById);
    return adaptWorkout({ movements, workout: original, setup, level, avoidTags });
  }, [movementById, original, setup, level, avoidTags]);

  const { workout, warnings } = adaptation;
  const changes = listChanges(original, adaptation, { movementById, loadUnit });
  const warningTexts = uniq(warnings.map((warning) => getWarningText(warning, movementById)));
  const { startTimer, logWithoutTimer } = useStartSession({ isAdapted: changes.length > 0 });
  return (
    <StackScreen
      title="Adapt for me"
      footer={
        <Button variant="filled" icon={Play} label="Start" onPress={() => startTimer(workout)} />
      }
    >
      <ScrollContent>
        <Column gap="tiny">
          <AppText variant="cardTitle">{workout.title}</AppText>
          <AppText color="muted">{formatWorkoutSummary(workout)}</AppText>
        </Column>
        <ChipGroup
          label="What do you have today?"
          options={toOptions(SETUP_LABELS)}
          value={setup}
          onChange={setSetup}
        />
        <Column>
          <ChangeList changes={changes} />
          {warningTexts.map((text) => (
            <Banner key={text} icon={TriangleAlert} color="record" message={text} />
          ))}
          {changes.length > 0 && (
            <AppText variant="secondary">
              This version counts for your picks, calendar and challenges. It can set load records,
              but no time or round records.
            </AppText>
          )}
        </Column>
        <WorkoutSections workout={workout} />
        <Button
          icon={ClipboardCheck}
          label="Log without timer"
          onPress={() => logWithoutTimer(workout)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
