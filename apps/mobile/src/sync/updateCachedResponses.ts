import type { Endpoint, EndpointResponse } from '@coached/api/endpoint';
import type { Page } from '@coached/api/page';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Account } from '../account/account.ts';
import { getQueryKey } from './apiQueries.ts';

export type CachedPages<Item> = InfiniteData<Page<Item>>;

async function updateCachedData<Data>(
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

/** Applies the result of a write to every cached response of an `endpoint` without pages. */
export function updateCachedResponses<T extends Endpoint>(
  account: Account,
  endpoint: T,
  updateResponse: (response: EndpointResponse<T>) => EndpointResponse<T>,
): Promise<void> {
  return updateCachedData(account, getQueryKey(endpoint), updateResponse);
}

/** Applies the result of a write to every cached page that matches `queryKey`. */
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
