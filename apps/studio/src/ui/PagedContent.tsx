import { getErrorText } from '@coached/api/getErrorText';
import { Button, Stack, Text } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { QueryContent } from './QueryContent.tsx';

type PagedContentProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** Renders the loaded items of `query` above the button that loads the next page. */
export function PagedContent<Item>({
  query,
  emptyState,
  children,
}: PagedContentProps<Item>): ReactElement {
  return (
    <Stack>
      <QueryContent query={query}>
        {(items) => (items.length === 0 ? emptyState : children(items))}
      </QueryContent>
      {query.isFetchNextPageError && (
        <Text role="alert" c="danger" ta="center">
          {getErrorText(query.error)}
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Stack>
  );
}
