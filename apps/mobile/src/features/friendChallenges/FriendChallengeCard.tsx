import type { FriendChallenge } from '@coached/api/endpoints/friendChallenges';
import { formatWorkoutSummary } from '@coached/domain/formatWorkout';
import {
  formatTimeLeft,
  isOpenStatus,
  type FriendChallengeStatus,
} from '@coached/domain/friendChallenge';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { useOpenWorkout } from '../workouts/useWorkout.ts';
import { WorkoutPoster } from '../workouts/WorkoutPoster.tsx';
import { FriendChallengeActions } from './FriendChallengeActions.tsx';
import { FriendChallengeResults } from './FriendChallengeResults.tsx';

const BADGE_BY_STATUS: Record<FriendChallengeStatus, { label: string; color?: ColorName }> = {
  sent: { label: 'No answer yet' },
  accepted: { label: 'Accepted', color: 'info' },
  completed: { label: 'Completed', color: 'success' },
  declined: { label: 'Declined' },
  expired: { label: 'Expired' },
};

type FriendChallengeCardProps = { challenge: FriendChallenge; hasMainAction: boolean };

export function FriendChallengeCard({
  challenge,
  hasMainAction,
}: FriendChallengeCardProps): ReactElement {
  const { friend, fromId, workout, status, expiresAt } = challenge;
  const { nowMs } = useAtomValue(deviceTimeAtom);
  const openWorkout = useOpenWorkout();
  const isIncoming = friend.userId === fromId;
  const isOpen = isOpenStatus(status);

  return (
    <Card>
      <Row>
        <Avatar name={friend.displayName} avatarUrl={friend.avatarUrl} />
        <Column gap="tiny" isFlexible accessible>
          <AppText variant="strong">
            {isIncoming
              ? `${friend.displayName} challenged you`
              : `You challenged ${friend.displayName}`}
          </AppText>
          <Row gap="small" isWrapping>
            <Badge {...BADGE_BY_STATUS[status]} />
            {isOpen && <AppText variant="caption">{formatTimeLeft(expiresAt, nowMs)}</AppText>}
          </Row>
        </Column>
      </Row>
      <ListRow
        title={workout.title}
        subtitle={formatWorkoutSummary(workout)}
        leading={<WorkoutPoster workout={workout} style={{ width: 64, height: 64 }} />}
        onPress={() => openWorkout(workout)}
      />
      <FriendChallengeResults challenge={challenge} />
      {isIncoming && isOpen && (
        <FriendChallengeActions challenge={challenge} isMainAction={hasMainAction} />
      )}
    </Card>
  );
}
