import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';

import { release } from '../platform/release';
import type { KeyValueStore } from '../services';
import { diskKeys } from '../stores/diskKeys';

/** Loads a student's stored replies and keeps storing new ones. Gives the function that stops it. */
export async function keepOfflineCopy(queryClient: QueryClient, disk: KeyValueStore, userId: string) {
  const [stop, restored] = persistQueryClient({
    queryClient,
    buster: `${release} ${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: diskKeys.replies,
      storage: disk,
      throttleTime: 250,
      retry: removeOldestQuery,
    }),
  });
  // A copy that can't be read is dropped, and fetched again.
  await restored.catch(() => {});
  return stop;
}
