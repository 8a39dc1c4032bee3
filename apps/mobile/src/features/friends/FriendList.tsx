import {
  searchMembersEndpoint,
  type MemberMatch,
  type RelatedMember,
} from '@coached/api/endpoints/friends';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSearchText } from '../../forms/useSearchText.ts';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { EntitlementGate } from '../subscription/EntitlementGate.tsx';
import { entitlementStatusAtom } from '../subscription/entitlementState.ts';
import { FriendLinks } from './FriendLinks.tsx';
import { GroupedList, type Group } from './GroupedList.tsx';
import { MemberRow, type ListedMember } from './MemberRow.tsx';
import { useRelatedMembers } from './useRelatedMembers.ts';

const TITLE_BY_RELATION = {
  incoming: 'Requests',
  friend: 'Your friends',
  outgoing: 'Sent requests',
};

const NO_FRIENDS = {
  icon: Users,
  title: 'No friends yet',
  message: 'Search for someone by name to see when they train, and to challenge them.',
};

const NO_MATCHES = {
  icon: SearchX,
  title: 'Nobody found',
  message: 'Check the spelling, or try only their first name.',
};

function groupByRelation(members: RelatedMember[]): Group<ListedMember>[] {
  return Object.entries(TITLE_BY_RELATION).map(([relation, title]) => ({
    title,
    items: members.filter((member) => member.relation === relation),
  }));
}

function groupMatches(matches: MemberMatch[], members: RelatedMember[]): Group<ListedMember>[] {
  const items = matches.map((match) => ({
    ...members.find(({ userId }) => userId === match.userId),
    ...match,
  }));
  return [{ title: 'Results', items }];
}

export function FriendList(): ReactElement {
  const isSubscriber = useAtomValue(entitlementStatusAtom) === 'active';
  const { members, query: listQuery } = useRelatedMembers();
  const { field, search } = useSearchText();
  const isSearching = isSubscriber && search !== '';
  const searchInput = isSearching ? { query: { search } } : null;
  const searchQuery = useApiQuery(searchMembersEndpoint, searchInput, { isTransient: true });
  const matches = searchQuery.data?.items ?? [];

  const { query, groups, emptyProps } = isSearching
    ? { query: searchQuery, groups: groupMatches(matches, members), emptyProps: NO_MATCHES }
    : { query: listQuery, groups: groupByRelation(members), emptyProps: NO_FRIENDS };
  const emptyState = query.data ? (
    <EmptyState {...emptyProps} />
  ) : (
    <QueryPlaceholder query={query} />
  );

  // The rows stay outside the gate, because declining and unfriending are free.
  return (
    <GroupedList
      groups={groups}
      getKey={({ userId }) => userId}
      renderItem={(member) => <MemberRow member={member} />}
      emptyState={isSubscriber ? emptyState : undefined}
      header={
        <>
          <OfflineBanner
            message="You’re offline. Your changes are sent when you reconnect."
            error={listQuery.error}
          />
          <EntitlementGate
            purpose="add friends"
            description="See when your friends train, compare streaks and challenge them to a workout."
          >
            <SearchField label="Find friends by name" {...field} />
          </EntitlementGate>
          {!isSearching && <FriendLinks />}
        </>
      }
    />
  );
}
