import { joinCoachEndpoint, type Coach } from '@coached/api/endpoints/coaches';
import { getErrorText } from '@coached/api/getErrorText';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useAccount, type Account } from '../../account/account.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { isEntryOf, removeWrite, writeQueueAtom } from '../../sync/writeQueue.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { leaveCoachWrite, storeCommunity, useCommunity } from './communityState.ts';

async function joinCoach(account: Account, coachId: string): Promise<void> {
  const community = await account.apiClient.call(joinCoachEndpoint, { params: { coachId } });
  // A departure that is still queued would undo this.
  for (const entry of account.store.get(writeQueueAtom)) {
    if (isEntryOf(leaveCoachWrite, entry)) {
      removeWrite(account, entry.id);
    }
  }
  storeCommunity(account, community);
}

export function JoinButton({
  coach,
  isMainAction,
}: {
  coach: Coach;
  isMainAction: boolean;
}): ReactElement | null {
  const account = useAccount();
  const { openTab } = useNavigation();
  const { community } = useCommunity();
  const [isConfirming, setIsConfirming] = useState(false);
  const join = useMutation({
    mutationFn: () => joinCoach(account, coach.id),
    onSuccess: () => openTab('today'),
  });

  const currentCoach = community?.coach;
  if (currentCoach?.id === coach.id) {
    return <Badge icon={Check} color="success" label="Your community" />;
  }
  if (community?.isOwnCommunity) {
    return null;
  }
  return (
    <>
      <Button
        variant={isMainAction ? 'filled' : 'tonal'}
        label="Join"
        accessibilityLabel={`Join ${coach.name}`}
        isBusy={join.isPending}
        onPress={currentCoach ? () => setIsConfirming(true) : join.mutate}
      />
      <ErrorText message={join.error && getErrorText(join.error)} />
      {isConfirming && currentCoach && (
        <ConfirmSheet
          title={`Switch to ${coach.name}?`}
          message={`You’ll leave ${currentCoach.name}’s community. Your logs and your streak stay with you.`}
          confirmLabel="Switch coach"
          onConfirm={join.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
