import type { Endpoint, EndpointInput, EndpointResponse } from '@coached/api/endpoint';
import type { Page } from '@coached/api/page';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useAccount, type Account } from '../account/account.ts';

type QueryOptions = {
  /** Keeps the response out of the persisted cache, as for a search. */
  isTransient?: boolean;
  staleTime?: number;
  refetchOnReconnect?: boolean;
  refetchOnWindowFocus?: boolean;
};

/** Without `input`, the key matches every query of `endpoint`. */
export function getQueryKey<T extends Endpoint>(
  endpoint: T,
  input?: EndpointInput<T> | null,
): QueryKey {
  return input === undefined ? [endpoint.path] : [endpoint.path, input];
}

/** A null `input` disables the query. */
export function useApiQuery<T extends Endpoint>(
  endpoint: T,
  input: EndpointInput<T> | null,
  { isTransient, ...options }: QueryOptions = {},
): UseQueryResult<EndpointResponse<T>> {
  const { apiClient } = useAccount();
  return useQuery({
    ...options,
    queryKey: getQueryKey(endpoint, input),
    queryFn: input === null ? skipToken : () => apiClient.call(endpoint, input),
    meta: { isTransient },
  });
}

function listPageItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** The data is the items of all loaded pages. A null `input` disables the query. */
export function usePagedApiQuery<T extends Endpoint, Item>(
  endpoint: T & { response: z.ZodType<Page<Item>> },
  input: (EndpointInput<T> & { query: object }) | null,
  { isTransient, ...options }: QueryOptions = {},
): UseInfiniteQueryResult<Item[]> {
  const { apiClient } = useAccount();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    queryKey: getQueryKey<T>(endpoint, input),
    queryFn:
      input === null
        ? skipToken
        : async ({ pageParam }) => {
            const query = { ...input.query, cursor: pageParam ?? undefined };
            // The type of `endpoint.response` guarantees a page.
            return (await apiClient.call<T>(endpoint, { ...input, query })) as Page<Item>;
          },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listPageItems,
    meta: { isTransient },
  });
}

export function setCachedResponse<T extends Endpoint>(
  { queryClient }: Account,
  endpoint: T,
  input: EndpointInput<T>,
  response: EndpointResponse<T>,
): void {
  const queryKey = getQueryKey(endpoint, input);
  // A request in flight was sent before `response` and would overwrite it.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<EndpointResponse<T>>(queryKey, response);
}

/** Marks every response of `endpoints` as stale, and waits for the visible ones to be refetched. */
export async function invalidateEndpoints(
  { queryClient }: Account,
  endpoints: readonly Endpoint[],
): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) })),
  );
}
