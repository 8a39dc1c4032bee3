import { isCompletingLog } from '@coached/domain/friendChallenge';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { FriendChallengeResults } from './FriendChallengeResults.tsx';
import { useFriendChallenges } from './useFriendChallenges.ts';

/** One card for each received challenge that `log` completes. */
export function CompletedFriendChallenges({ log }: { log: WorkoutLog }): ReactElement[] {
  const { userId } = useAccount();
  const { challenges } = useFriendChallenges();
  return challenges
    .filter(({ toId, status }) => toId === userId && status === 'completed')
    .filter((challenge) => isCompletingLog(challenge, log))
    .map((challenge) => (
      <Card key={challenge.id}>
        <AppText variant="heading" role="heading">
          You completed {challenge.friend.displayName}’s challenge
        </AppText>
        <FriendChallengeResults challenge={challenge} />
      </Card>
    ));
}
