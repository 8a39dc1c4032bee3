import type { FriendChallenge } from '@coached/api/endpoints/friendChallenges';
import type { FriendChallengeAnswer } from '@coached/domain/friendChallenge';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { useStartSession } from '../session/useStartSession.ts';
import { useRequireEntitlement } from '../subscription/useRequireEntitlement.ts';
import { answerFriendChallengeWrite } from './friendChallengeWrites.ts';

type FriendChallengeActionsProps = { challenge: FriendChallenge; isMainAction: boolean };

/** The recipient's buttons on an open challenge. */
export function FriendChallengeActions({
  challenge: { id, friend, workout, status },
  isMainAction,
}: FriendChallengeActionsProps): ReactElement {
  const account = useAccount();
  const requireEntitlement = useRequireEntitlement();
  const { startTimer } = useStartSession();
  const sendAnswer = (answer: FriendChallengeAnswer): void =>
    enqueueWrite(account, answerFriendChallengeWrite, { id, friend, answer });
  const acceptChallenge = (): void =>
    requireEntitlement(() => sendAnswer('accepted'), 'accept this challenge');
  const nextAction =
    status === 'sent'
      ? { label: 'Accept', onPress: acceptChallenge }
      : { label: 'Start', onPress: () => startTimer(workout) };
  const challengeName = `${friend.displayName}’s challenge, ${workout.title}`;

  return (
    <ButtonRow>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${challengeName}`}
        onPress={() => sendAnswer('declined')}
      />
      <Button
        {...nextAction}
        variant={isMainAction ? 'filled' : 'tonal'}
        accessibilityLabel={`${nextAction.label} ${challengeName}`}
      />
    </ButtonRow>
  );
}
