import type { Page } from '@coached/api/page';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Account } from '../../account/account.ts';

export type CachedPages<Item> = InfiniteData<Page<Item>>;

/** Applies the result of a write to every cached response that matches `queryKey`. */
export async function updateCachedData<Data>(
  { queryClient }: Account,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): Promise<void> {
  // A request in flight may predate the write and would overwrite its result, so it is restarted.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && updateData(data));
  if (wasFetching) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function updateCachedPages<Item>(
  account: Account,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): Promise<void> {
  return updateCachedData<CachedPages<Item>>(account, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    })),
  }));
}
