import { hasErrorCode, isTransientError } from '@coached/api/errors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

export const SESSION_QUERY_KEY = ['session'];

/** Brings back the sign-in form when the session has ended. */
function handleRequestError(error: Error): void {
  if (hasErrorCode(error, 'unauthorized')) {
    void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleRequestError }),
  mutationCache: new MutationCache({ onError: handleRequestError }),
  // With `networkMode: 'always'`, an offline request fails visibly instead of waiting.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});
