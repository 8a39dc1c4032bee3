import { isTransientError } from '@coached/api/errors';
import { DAY_MS, SECOND_MS } from '@coached/domain/duration';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import throttle from 'lodash/throttle';
import type { KeyValueStorage } from '../platform/keyValueStorage.ts';

/** Change this when the app starts to rely on a response field that older caches lack. */
const CACHE_FORMAT_VERSION = '1';

/** Bounds the cache: a response that no screen has shown for this long is dropped. */
const UNUSED_QUERY_RETENTION_MS = 14 * DAY_MS;

const CACHE_WRITE_INTERVAL_MS = SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 30 * SECOND_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && isTransientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function shouldPersistQuery(query: Query): boolean {
  const isRecent =
    query.getObserversCount() > 0 ||
    Date.now() - query.state.dataUpdatedAt < UNUSED_QUERY_RETENTION_MS;
  // The default would also drop a query whose last refetch failed.
  return query.state.data !== undefined && query.meta?.isTransient !== true && isRecent;
}

/** An unreadable cache is treated as one of another format version, which the persister discards. */
function parseCache(text: string): PersistedClient {
  try {
    // The persister wrote `text`, and checks its format version next.
    return JSON.parse(text) as PersistedClient;
  } catch {
    return { timestamp: 0, buster: 'unreadable', clientState: { mutations: [], queries: [] } };
  }
}

type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'> & {
  /** Drops the pending write, which could overwrite the cache of the user's next session. */
  cancelPendingWrite: () => void;
};

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  // The persister's own throttle cannot be cancelled.
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    deserialize: parseCache,
    throttleTime: 0,
  });
  const persistClient = throttle(persister.persistClient, CACHE_WRITE_INTERVAL_MS);
  return {
    persister: { ...persister, persistClient },
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    cancelPendingWrite: () => persistClient.cancel(),
  };
}
