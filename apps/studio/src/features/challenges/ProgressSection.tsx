import type { StudioChallenge } from '@coached/api/endpoints/studioChallenges';
import { formatChallengeDates, formatGoalAmount } from '@coached/domain/formatChallenge';
import { joinDetails } from '@coached/domain/formatWorkout';
import { formatCount } from '@coached/domain/text';
import type { ReactElement } from 'react';
import { ProgressMetric } from '../../ui/ProgressMetric.tsx';
import { Section } from '../../ui/Section.tsx';
import { ProgressChart } from './ProgressChart.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { useLiveProgress } from './useLiveProgress.ts';

export function ProgressSection({ challenge }: { challenge: StudioChallenge }): ReactElement {
  const getProgress = useLiveProgress();
  const { progressTotal, goalTarget, participantCount } = getProgress(challenge);
  return (
    <Section
      title="Progress"
      description={joinDetails([
        formatChallengeDates(challenge),
        formatCount(participantCount, 'participant'),
      ])}
      actions={<StatusBadge challenge={challenge} />}
    >
      <ProgressMetric
        label="Shared goal"
        value={progressTotal}
        maxValue={goalTarget}
        caption={`of ${formatGoalAmount(goalTarget, challenge.goalUnit)}`}
      />
      {progressTotal > 0 && (
        <ProgressChart challenge={{ ...challenge, progressTotal, goalTarget }} />
      )}
    </Section>
  );
}
