import {
  getLeaderboardEndpoint,
  TOP_TEAMMATE_COUNT,
  type LeaderboardScope,
} from '@coached/api/endpoints/leaderboard';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../account/account.ts';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { AppText } from '../../ui/AppText.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListContent } from '../../ui/scrolling.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { LeaderboardRow } from './LeaderboardRow.tsx';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

const EMPTY_MESSAGE_BY_SCOPE = {
  friends: 'Add friends to compare your streaks.',
  teammates: 'Teammates are the other members of your coach’s community.',
};

/** The member's own row is pinned under the list whenever the list does not show it. */
export function Ranking({ scope }: { scope: LeaderboardScope }): ReactElement {
  const { userId } = useAccount();
  const refresh = usePullToRefresh();
  const query = useApiQuery(getLeaderboardEndpoint, { query: { scope } }, { staleTime: 0 });
  const [isOwnRowViewable, setIsOwnRowViewable] = useState(true);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setIsOwnRowViewable(viewableItems.some(({ key }) => key === userId)),
    [userId],
  );
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  const entries = query.data.items;
  const listedEntries = scope === 'teammates' ? entries.slice(0, TOP_TEAMMATE_COUNT) : entries;
  const ownEntry = entries.find((entry) => entry.userId === userId);
  const isOwnRowPinned =
    ownEntry !== undefined && !(listedEntries.includes(ownEntry) && isOwnRowViewable);

  return (
    <>
      <ListContent
        data={listedEntries}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        refresh={refresh}
        keyExtractor={(entry) => entry.userId}
        renderItem={({ item }) => <LeaderboardRow entry={item} />}
        ListHeaderComponent={
          <Column>
            <OfflineBanner
              message="You’re offline. These ranks may be out of date."
              error={query.error}
            />
            <AppText variant="secondary">Weeks in a row at the weekly goal</AppText>
          </Column>
        }
        ListFooterComponent={
          entries.length === 1 ? (
            <EmptyState
              icon={Trophy}
              title="Only you so far"
              message={EMPTY_MESSAGE_BY_SCOPE[scope]}
            />
          ) : undefined
        }
      />
      {isOwnRowPinned && (
        <View style={{ paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small }}>
          <LeaderboardRow entry={ownEntry} />
        </View>
      )}
    </>
  );
}
