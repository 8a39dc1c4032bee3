import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { FriendList } from './FriendList.tsx';

export function FriendsScreen(): ReactElement {
  return (
    <StackScreen title="Friends">
      <FriendList />
    </StackScreen>
  );
}
