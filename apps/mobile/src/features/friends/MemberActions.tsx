import type { FriendRelation } from '@coached/domain/friendship';
import type { PublicMember } from '@coached/domain/publicMember';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { useRequireEntitlement } from '../subscription/useRequireEntitlement.ts';
import { addFriendWrite, removeFriendWrite } from './friendWrites.ts';

type MemberActionsProps = {
  member: PublicMember;
  relation: FriendRelation | undefined;
  onOpenOptions: () => void;
};

export function MemberActions({
  member,
  relation,
  onOpenOptions,
}: MemberActionsProps): ReactElement {
  const account = useAccount();
  const requireEntitlement = useRequireEntitlement();
  const name = member.displayName;
  const addFriend = (): void =>
    requireEntitlement(() => enqueueWrite(account, addFriendWrite, member), 'add friends');
  const removeRequest = (): void => enqueueWrite(account, removeFriendWrite, member);

  switch (relation) {
    case undefined:
      return (
        <Button variant="text" label="Add" accessibilityLabel={`Add ${name}`} onPress={addFriend} />
      );
    case 'outgoing':
      return (
        <Button
          variant="text"
          label="Cancel"
          accessibilityLabel={`Cancel request to ${name}`}
          onPress={removeRequest}
        />
      );
    case 'incoming':
      return (
        <Row gap="tiny">
          <Button
            variant="text"
            label="Accept"
            accessibilityLabel={`Accept ${name}’s request`}
            onPress={addFriend}
          />
          <IconButton
            icon={X}
            color="muted"
            label={`Decline ${name}’s request`}
            onPress={removeRequest}
          />
        </Row>
      );
    case 'friend':
      return (
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={`Options for ${name}`}
          onPress={onOpenOptions}
        />
      );
  }
}
