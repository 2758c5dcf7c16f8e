import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { t } from 'i18next';
import { useCallback } from 'react';

import { ApiError, isOffline } from '../api/api';
import { useSession } from './useSession';

/** Sends a change, then has every screen load afresh. Rejects with an ApiError. */
export function useWrite() {
  const { send, queryClient } = useSession();
  return useCallback(
    async <E extends Endpoint>(endpoint: E, sent: Sent<E>): Promise<ReplyOf<E>> => {
      const { reply } = await send(endpoint, sent).catch((error: ApiError) => {
        if (error.status === 409) void queryClient.invalidateQueries();
        throw isOffline(error)
          ? new ApiError(0, { ...error.reply, message: t('common.offlineEdit') })
          : error;
      });
      // A read that was already under way could bring the state from before this change.
      await queryClient.cancelQueries();
      const reloaded = queryClient.invalidateQueries();
      // Waiting keeps the old values from showing again. A deleted record has none to wait for.
      if (endpoint.method !== 'DELETE') await reloaded;
      return reply;
    },
    [send, queryClient],
  );
}
