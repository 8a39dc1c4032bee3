import type { FriendChallenge } from '@coached/api/endpoints/friendChallenges';
import { isOpenStatus } from '@coached/domain/friendChallenge';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList, type Group } from '../friends/GroupedList.tsx';
import { EntitlementGate } from '../subscription/EntitlementGate.tsx';
import { FriendChallengeCard } from './FriendChallengeCard.tsx';
import { useFriendChallenges } from './useFriendChallenges.ts';

/** The challenge with `selectedId` comes first in its group, and that group comes first. */
function groupChallenges(
  challenges: FriendChallenge[],
  userId: string,
  selectedId: string | undefined,
): Group<FriendChallenge>[] {
  const isUnselected = ({ id }: FriendChallenge): boolean => id !== selectedId;
  const [open, finished] = partition(sortBy(challenges, isUnselected), ({ status }) =>
    isOpenStatus(status),
  );
  const [incoming, outgoing] = partition(open, ({ toId }) => toId === userId);
  const groups = [
    { title: 'For you', items: incoming },
    { title: 'Sent by you', items: outgoing },
    { title: 'Finished', items: finished },
  ];
  return sortBy(groups, ({ items }) => items.every(isUnselected));
}

export function FriendChallengesScreen({
  friendChallengeId,
}: {
  friendChallengeId?: string;
}): ReactElement {
  const { userId } = useAccount();
  const { openTab } = useNavigation();
  const { challenges, query } = useFriendChallenges();
  const groups = groupChallenges(challenges, userId, friendChallengeId);
  const firstChallenge = groups[0]?.items[0];

  const emptyState = (
    <EntitlementGate
      purpose="challenge a friend"
      description="Pick a workout, give a friend 7 days, and compare your results."
    >
      <EmptyState
        icon={Swords}
        title="No challenges yet"
        message="Open any workout and tap “Challenge a friend”. They have 7 days to do it."
        action={{ label: 'Browse workouts', onPress: () => openTab('library') }}
      />
    </EntitlementGate>
  );

  return (
    <StackScreen title="Friend challenges">
      <GroupedList
        groups={groups}
        getKey={({ id }) => id}
        renderItem={(challenge) => (
          <FriendChallengeCard challenge={challenge} hasMainAction={challenge === firstChallenge} />
        )}
        header={
          <OfflineBanner
            message="You’re offline. Answers and results sync when you reconnect."
            error={query.error}
          />
        }
        emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      />
    </StackScreen>
  );
}
