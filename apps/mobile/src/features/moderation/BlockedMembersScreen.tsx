import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { PagedList } from '../../sync/PagedList.tsx';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { unblockMemberWrite } from './moderationWrites.ts';
import { useBlockedMembers } from './useBlockedMembers.ts';

export function BlockedMembersScreen(): ReactElement {
  const account = useAccount();
  const { members, query } = useBlockedMembers();
  return (
    <StackScreen title="Blocked members">
      <PagedList
        query={query}
        data={members}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          <OfflineBanner
            message="You’re offline. Your changes will send later."
            error={query.error}
          />
        }
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            leading={<Avatar name={member.displayName} avatarUrl={member.avatarUrl} />}
            trailing={
              <Button
                variant="text"
                label="Unblock"
                accessibilityLabel={`Unblock ${member.displayName}`}
                onPress={() => enqueueWrite(account, unblockMemberWrite, member)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="To block someone, open the menu on their post or comment."
          />
        }
      />
    </StackScreen>
  );
}
