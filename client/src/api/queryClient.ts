import { DAY_MS } from '@jekpas/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { hasErrorCode } from './errors';

const MAX_RETRY_COUNT = 2;
const OFFLINE_CACHE_TTL_MS = 30 * DAY_MS;
/** Change it when a persisted response changes shape; the app then downloads its data again. */
const OFFLINE_CACHE_VERSION = '1';

/** Options of a query whose data stays readable offline, also after a restart. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // After a network error the app is offline, so the retry waits for the connection.
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'network_error', 'server_busy'),
    },
    // An action that was queued offline would run later, when the customer no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

/** Also restarts a first fetch in progress, whose response may predate the change. */
export function refetchQueries(queryKey: QueryKey): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < OFFLINE_CACHE_TTL_MS;
}

export const PERSIST_OPTIONS: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: STORAGE_KEYS.queryCache }),
  buster: OFFLINE_CACHE_VERSION,
  maxAge: OFFLINE_CACHE_TTL_MS,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
};
