import type { PublicMember } from '@coached/domain/publicMember';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { BlockConfirmation } from '../moderation/BlockConfirmation.tsx';
import { removeFriendWrite } from './friendWrites.ts';

type Step = 'options' | 'unfriend' | 'block';

type MemberOptionsSheetProps = { member: PublicMember; isFriend: boolean; onClose: () => void };

/** The options and their confirmations share one sheet, because iOS shows one at a time. */
export function MemberOptionsSheet({
  member,
  isFriend,
  onClose,
}: MemberOptionsSheetProps): ReactElement {
  const account = useAccount();
  const [step, setStep] = useState<Step>('options');
  const titleByStep: Record<Step, string> = {
    options: member.displayName,
    unfriend: `Unfriend ${member.displayName}?`,
    block: `Block ${member.displayName}?`,
  };
  const removeFriend = (): void => {
    enqueueWrite(account, removeFriendWrite, member);
    onClose();
  };
  return (
    <Sheet title={titleByStep[step]} onClose={onClose}>
      {step === 'options' && (
        <>
          {isFriend && (
            <Button icon={UserMinus} label="Unfriend" onPress={() => setStep('unfriend')} />
          )}
          <Button variant="danger" icon={Ban} label="Block" onPress={() => setStep('block')} />
        </>
      )}
      {step === 'unfriend' && (
        <>
          <AppText color="muted">
            Your challenges with each other disappear. They won’t be notified.
          </AppText>
          <Button variant="danger" label="Remove friend" onPress={removeFriend} />
        </>
      )}
      {step === 'block' && <BlockConfirmation member={member} onBlock={onClose} />}
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
