import type { Challenge } from '@coached/api/endpoints/challenges';
import { formatGoalProgress } from '@coached/domain/formatChallenge';
import { formatCount } from '@coached/domain/text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useOwnTotal } from './challengeState.ts';
import { useLatestProgress } from './latestProgress.ts';

/** A longer total would wrap inside a number on a narrow phone. */
const MAX_STATISTIC_LENGTH = 11;

type GoalProgressProps = { challenge: Challenge; isProminent?: boolean };

/** The shared goal bar, which follows live messages. */
export function GoalProgress({ challenge, isProminent }: GoalProgressProps): ReactElement {
  const { progressTotal, goalTarget, participantCount } = useLatestProgress(challenge);
  const ownTotal = useOwnTotal(challenge);
  // The server's figures lack the queued writes, and must not read lower than the member's own.
  const total = Math.max(progressTotal, ownTotal ?? 0);
  const shownParticipantCount = Math.max(participantCount, ownTotal === null ? 0 : 1);
  const totalText = formatGoalProgress(total, goalTarget);
  const isLarge = isProminent && totalText.length <= MAX_STATISTIC_LENGTH;
  const isGoalReached = total >= goalTarget;
  return (
    <Column gap="small">
      <Row gap="none" isWrapping style={styles.total}>
        <AppText variant={isLarge ? 'statistic' : 'cardTitle'} maxFontSizeMultiplier={1.3}>
          {totalText}
        </AppText>
        <AppText variant="secondary">{challenge.goalUnit} together</AppText>
      </Row>
      <ProgressBar
        label={`Shared goal: ${total} of ${goalTarget} ${challenge.goalUnit}`}
        progress={total / goalTarget}
        color={isGoalReached ? 'success' : 'accent'}
        height={isProminent ? 12 : 8}
      />
      <Row gap="tiny" isWrapping style={styles.details}>
        <AppText variant="secondary">{formatCount(shownParticipantCount, 'participant')}</AppText>
        {ownTotal !== null && (
          <AppText variant="label">
            {ownTotal === 0 ? 'You’re in' : `You added ${ownTotal.toLocaleString('en-US')}`}
          </AppText>
        )}
      </Row>
      {isGoalReached && <Badge icon={Trophy} color="success" label="Goal reached" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline', columnGap: SPACING.small },
  details: { justifyContent: 'space-between', columnGap: SPACING.medium },
});
