import type { FriendChallenge, SharedResult } from '@coached/api/endpoints/friendChallenges';
import { formatDuration } from '@coached/domain/duration';
import { formatScore } from '@coached/domain/score';
import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Column, Row } from '../../ui/layout.tsx';

type MemberResultProps = {
  name: string;
  result: SharedResult | null;
  workoutFormat: WorkoutFormat;
};

function MemberResult({ name, result, workoutFormat }: MemberResultProps): ReactElement {
  return (
    <Row accessible>
      <Column gap="tiny" isFlexible>
        <AppText numberOfLines={1}>{name}</AppText>
        {result?.isAsPrescribed === false && <Badge label="Scaled" />}
      </Column>
      <Column style={{ maxWidth: '60%' }}>
        {result ? (
          <AppText variant="cardTitle">
            {formatScore({ ...result, workoutFormat }) ?? formatDuration(result.durationSec)}
          </AppText>
        ) : (
          <AppText color="muted">No shared result</AppText>
        )}
      </Column>
    </Row>
  );
}

/** The two members' results, the viewer's first. */
export function FriendChallengeResults({
  challenge: { friend, fromId, workout, results },
}: {
  challenge: FriendChallenge;
}): ReactElement | null {
  if (!results) {
    return null;
  }
  const [ownResult, friendResult] =
    friend.userId === fromId ? [results.to, results.from] : [results.from, results.to];
  return (
    <Column gap="small">
      <MemberResult name="You" result={ownResult} workoutFormat={workout.format} />
      <MemberResult
        name={friend.displayName}
        result={friendResult}
        workoutFormat={workout.format}
      />
    </Column>
  );
}
