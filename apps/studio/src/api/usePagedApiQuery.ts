import type { Endpoint, EndpointInput } from '@coached/api/endpoint';
import type { Page } from '@coached/api/page';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { apiClient } from './apiClient.ts';

/** The data is the items of all loaded pages. They stay visible while another `input` loads. */
export function usePagedApiQuery<T extends Endpoint, Item>(
  endpoint: T & { response: z.ZodType<Page<Item>> },
  input: EndpointInput<T> & { query: object },
): UseInfiniteQueryResult<Item[]> {
  async function fetchPage(cursor: string | undefined): Promise<Page<Item>> {
    const response = await apiClient.call<T>(endpoint, {
      ...input,
      query: { ...input.query, cursor },
    });
    // The type of `endpoint.response` guarantees a page.
    return response as Page<Item>;
  }

  return useInfiniteQuery({
    queryKey: [endpoint.path, input],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
