import type { PublicMember } from '@coached/domain/publicMember';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { blockMemberWrite } from './moderationWrites.ts';

type BlockConfirmationProps = { member: PublicMember; onBlock: () => void };

/** The content of a sheet that asks whether to block `member`. */
export function BlockConfirmation({ member, onBlock }: BlockConfirmationProps): ReactElement {
  const account = useAccount();
  const showNotice = useSetAtom(noticeAtom);
  const blockMember = (): void => {
    enqueueWrite(account, blockMemberWrite, member);
    showNotice({ message: `${member.displayName} is blocked.`, route: { name: 'blockedMembers' } });
    onBlock();
  };
  return (
    <>
      <AppText color="muted">
        You won’t see each other anywhere in the app. If you’re friends, that ends, along with your
        open challenges. You can unblock them in Settings.
      </AppText>
      <Button variant="danger" label="Block member" onPress={blockMember} />
    </>
  );
}
