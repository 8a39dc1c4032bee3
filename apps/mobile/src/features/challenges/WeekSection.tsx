import type { ChallengeWeek } from '@coached/api/endpoints/challenges';
import { isWeekWorkoutCompleted } from '@coached/domain/challenge';
import { joinDetails } from '@coached/domain/formatWorkout';
import { formatLocalDate } from '@coached/domain/localDate';
import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { logsAtom } from '../logs/logsAtom.ts';
import { WorkoutCard } from '../workouts/WorkoutCard.tsx';

type WeekHeaderProps = { week: ChallengeWeek; details: string; icon: LucideIcon };

function WeekHeader({ week, details, icon }: WeekHeaderProps): ReactElement {
  return (
    <Row accessible={week.isLocked}>
      <Column gap="none" isFlexible>
        <AppText variant="heading" color={week.isLocked ? 'muted' : 'text'}>
          Week {week.weekIndex + 1}
        </AppText>
        <AppText variant="secondary">{details}</AppText>
      </Column>
      <Icon icon={icon} color="muted" size={20} />
    </Row>
  );
}

/** The current week is expanded until the member collapses it. */
export function WeekSection({
  week,
  isCurrent,
}: {
  week: ChallengeWeek;
  isCurrent: boolean;
}): ReactElement {
  const { unlockDate, workouts } = week;
  const logs = useAtomValue(logsAtom);
  const [isExpanded = isCurrent, setIsExpanded] = useState<boolean>();
  const dateText = formatLocalDate(unlockDate, 'ddd, MMM D');
  if (week.isLocked) {
    // A response from before the unlock date has no workouts for the current week.
    const lockText = isCurrent ? 'Connect to load this week’s workouts' : `Unlocks ${dateText}`;
    return <WeekHeader week={week} details={lockText} icon={Lock} />;
  }

  const completedWorkouts = workouts.filter(({ id }) =>
    isWeekWorkoutCompleted({ workoutId: id, unlockDate }, logs),
  );
  const progressText =
    workouts.length === 0
      ? 'No set workouts'
      : `${completedWorkouts.length} of ${workouts.length} done`;
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <WeekHeader
          week={week}
          details={joinDetails([dateText, progressText])}
          icon={isExpanded ? ChevronUp : ChevronDown}
        />
      </Touchable>
      {isExpanded && workouts.length === 0 && (
        <AppText variant="secondary">Train as you like this week.</AppText>
      )}
      {isExpanded &&
        workouts.map((workout) => (
          <WorkoutCard
            key={workout.id}
            workout={workout}
            badge={
              completedWorkouts.includes(workout) ? (
                <Badge icon={Check} color="success" label="Done" />
              ) : undefined
            }
          />
        ))}
    </Column>
  );
}
