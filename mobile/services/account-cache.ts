import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { CACHE_LIFE_MS } from '@/constants/timings';
import { trimForStorage } from './cache-trimming';

/** Raise this when a cached reply changes shape. The cache is then fetched afresh. */
const CACHE_VERSION = '1';

/** A query with this as its `meta` survives a restart, for use offline. */
export const KEPT_OFFLINE = { keptOffline: true };

/** The same, for one of many (a menu, a venue, an order), of which only the latest are kept. */
export const KEPT_WHILE_RECENT = { ...KEPT_OFFLINE, onlyRecent: true };

// Even after a failed refetch, when the library would drop the very data that is needed offline.
function isKept({ meta, state }: Query): boolean {
  return meta?.keptOffline === true && state.data !== undefined;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client has already retried once.
      queries: { retry: false, staleTime: 2_000, gcTime: CACHE_LIFE_MS },
      // By default a mutation made offline is sent later. Nothing here may go without a tap.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export interface AccountCache {
  queryClient: QueryClient;
  erase(): Promise<void>;
}

/** Each account has a cache of its own, so none can ever show another's data. */
export async function openAccountCache(profileId: string): Promise<AccountCache> {
  const queryClient = createQueryClient();
  let erased = false;

  const persister = createAsyncStoragePersister({
    key: `cache:${profileId}`,
    throttleTime: 250,
    serialize: (client) =>
      JSON.stringify({
        ...client,
        clientState: {
          mutations: [],
          queries: trimForStorage(client.clientState.queries, Date.now()),
        },
      }),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write may come due after the sign-out.
      setItem: async (key, value) => erased || AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  // The library discards a cache that it cannot read, which is all there is to do about one.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFE_MS }).catch(() => {});
  void queryClient.invalidateQueries();
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !isKept(event.query)) return;
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  });

  return {
    queryClient,
    async erase() {
      erased = true;
      stopSaving();
      await persister.removeClient();
    },
  };
}
