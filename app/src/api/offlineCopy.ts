import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import appConfig from '../../app.json';
import type { KeyValueStore } from '../services';

export const CACHE_KEY = 'talaan.cache';

/** Loads a student's stored replies and keeps storing new ones. Gives the function that stops it. */
export async function keepOfflineCopy(queryClient: QueryClient, cache: KeyValueStore, userId: string) {
  let stopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    buster: `${appConfig.expo.version} ${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      throttleTime: 250,
      storage: {
        getItem: (key) => cache.getItem(key),
        removeItem: (key) => cache.removeItem(key),
        // A throttled write may come due after sign-out.
        setItem: (key, value) => (stopped ? undefined : cache.setItem(key, value)),
      },
    }),
  });
  // A copy that can't be read is dropped, and fetched again.
  await restored.catch(() => {});

  return () => {
    stopped = true;
    unsubscribe();
  };
}
