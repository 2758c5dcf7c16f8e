import { QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import { authApi } from '@talaan/core/accounts/api';
import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { t } from 'i18next';

import type { Session } from '../stores/session';
import { showToast } from '../stores/toast';
import type { Answer, Failure } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}

export const queryKeyOf = (endpoint: Endpoint, sent: object = {}) => [endpoint.path, sent];

export function readOptions<E extends Endpoint>({ send }: Pick<Session, 'send'>, endpoint: E, sent: Sent<E>) {
  return queryOptions({
    queryKey: queryKeyOf(endpoint, sent),
    queryFn: ({ client, queryKey }) =>
      send(endpoint, sent, client.getQueryData<Answer<ReplyOf<E>>>(queryKey)),
  });
}

export function createQueryClient(keepForMs: number): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // A read is always tried, since its failure is what raises the offline bar.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: keepForMs },
    },
    queryCache: new QueryCache({
      onError({ status, reply }, query) {
        if (!query.isActive()) return;
        // The account's roles may have changed, or its password may be due.
        if (status === 403 && query.queryKey[0] !== authApi.me.path) {
          void client.invalidateQueries({ queryKey: queryKeyOf(authApi.me) });
        }
        if (status >= 500) {
          const retry = () => void client.refetchQueries({ type: 'active' });
          showToast(reply.message, 'danger', { label: t('common.retry'), onPress: retry });
        }
      },
    }),
  });
  return client;
}
