import { calculateContribution, convertToGoalUnit } from '@coached/domain/challenge';
import { formatGoalAmount } from '@coached/domain/formatChallenge';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { useJoinedChallengesOn } from './challengeState.ts';
import { GoalProgress } from './GoalProgress.tsx';

/** Shows what `log` added to each shared goal. */
export function ContributionCard({ log }: { log: WorkoutLog }): ReactElement[] {
  return useJoinedChallengesOn(log.localDate).map((challenge) => {
    const amount = convertToGoalUnit(calculateContribution(challenge, [log]), challenge.goalUnit);
    return (
      <Card key={challenge.id}>
        <Column gap="tiny">
          <AppText variant="label" color="accent">
            +{formatGoalAmount(amount, challenge.goalUnit)} for the shared goal
          </AppText>
          <AppText variant="strong">{challenge.title}</AppText>
        </Column>
        <GoalProgress challenge={challenge} />
      </Card>
    );
  });
}
