import type { Endpoint, EndpointInput, EndpointResponse } from '@coached/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient } from './apiClient.ts';

/** The query key is `[endpoint.path, input]`. */
export function useApiQuery<T extends Endpoint>(
  endpoint: T,
  input: EndpointInput<T>,
  options: { enabled?: boolean; staleTime?: number; gcTime?: number } = {},
): UseQueryResult<EndpointResponse<T>> {
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: () => apiClient.call(endpoint, input),
  });
}
