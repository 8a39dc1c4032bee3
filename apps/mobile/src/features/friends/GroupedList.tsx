import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListContent } from '../../ui/scrolling.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { SyncBanner } from '../unsyncedWrites/SyncBanner.tsx';

export type Group<Item> = { title: string; items: Item[] };

type GroupedListProps<Item> = {
  groups: Group<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement | undefined;
};

/** A virtualized list with pull to refresh, and a heading above each group that has items. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderItem,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const refresh = usePullToRefresh();
  // A row reverts when its write is refused, and the banner leads to the reason.
  const hasFailedWrite = !useAtomValue(writeQueueAtom).every(isPendingEntry);
  const rows = groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({ item, heading: index === 0 ? title : null })),
  );
  return (
    <ListContent
      data={rows}
      refresh={refresh}
      keyExtractor={({ item }) => getKey(item)}
      ListHeaderComponent={
        <Column>
          {hasFailedWrite && <SyncBanner />}
          {header}
        </Column>
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) => (
        <Column>
          {row.heading !== null && (
            <AppText variant="heading" role="heading" style={{ marginTop: SPACING.small }}>
              {row.heading}
            </AppText>
          )}
          {renderItem(row.item)}
        </Column>
      )}
    />
  );
}
