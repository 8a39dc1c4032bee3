import type { PublicMember } from '@coached/domain/publicMember';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { blockMemberWrite } from '../moderation/moderationWrites.ts';
import { removeFriendWrite } from './friendWrites.ts';

const UNFRIEND_OPTION = {
  icon: UserMinus,
  label: 'Unfriend',
  confirmLabel: 'Remove friend',
  message: 'Your challenges with each other disappear. They won’t be notified.',
  writes: [removeFriendWrite],
};

const BLOCK_OPTION = {
  icon: Ban,
  label: 'Block',
  confirmLabel: 'Block member',
  message:
    'You won’t see each other anywhere in the app, and can’t be friends. You can unblock them in Settings.',
  // The first write takes the member out of the cached list, which the block only refetches.
  writes: [removeFriendWrite, blockMemberWrite],
};

type MemberOption = typeof UNFRIEND_OPTION;

type MemberOptionsSheetProps = { member: PublicMember; isFriend: boolean; onClose: () => void };

/** The options and their confirmation share one sheet, because iOS shows one at a time. */
export function MemberOptionsSheet({
  member,
  isFriend,
  onClose,
}: MemberOptionsSheetProps): ReactElement {
  const account = useAccount();
  const [selectedOption, setSelectedOption] = useState<MemberOption | null>(null);
  const options = isFriend ? [UNFRIEND_OPTION, BLOCK_OPTION] : [BLOCK_OPTION];

  const applyOption = ({ writes }: MemberOption): void => {
    onClose();
    for (const write of writes) {
      enqueueWrite(account, write, member);
    }
  };

  return (
    <Sheet
      title={selectedOption ? `${selectedOption.label} ${member.displayName}?` : member.displayName}
      onClose={onClose}
    >
      {selectedOption ? (
        <>
          <AppText color="muted">{selectedOption.message}</AppText>
          <Button
            variant="danger"
            label={selectedOption.confirmLabel}
            onPress={() => applyOption(selectedOption)}
          />
        </>
      ) : (
        options.map((option) => (
          <Button
            key={option.label}
            icon={option.icon}
            label={option.label}
            onPress={() => setSelectedOption(option)}
          />
        ))
      )}
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
