import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button.tsx';
import { LoadingState } from '../ui/LoadingState.tsx';
import { ListContent, type ListContentProps } from '../ui/scrolling.tsx';
import { QueryPlaceholder } from './QueryPlaceholder.tsx';
import { usePullToRefresh } from './usePullToRefresh.ts';

type PagedListProps<Item> = Partial<ListContentProps<Item>> &
  Pick<ListContentProps<Item>, 'renderItem' | 'keyExtractor'> & {
    query: UseInfiniteQueryResult<Item[]>;
    /** Shown when the query succeeded with no items. */
    emptyState: ReactElement;
  };

/** A virtualized list with its loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refresh = usePullToRefresh();
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  };
  const footer = query.isFetching ? (
    <LoadingState />
  ) : (
    <Button variant="text" label="Load more" onPress={loadNextPage} />
  );
  return (
    <ListContent
      data={query.data ?? []}
      refresh={refresh}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={query.hasNextPage ? footer : undefined}
      {...listProps}
    />
  );
}
