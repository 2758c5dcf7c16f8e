import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { may } from '@talaan/core/accounts/permissions';
import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { useCallback } from 'react';

import { ApiError, isRefusal, type Failure } from '../api/api';
import { readOptions } from '../api/queries';
import { useSettings } from '../stores/settings';
import { useMe, useSession } from './useSession';

export interface Read<Data> {
  data: Data | undefined;
  failure: Failure | null;
  loading: boolean;
  updatedAt: number;
}

/**
 * Gives the cached reply at once, and asks again each time its screen comes into view.
 * It asks for nothing that the user lacks the permission for.
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  sent: Sent<E>,
  { enabled = true, keepPrevious = false } = {},
): Read<ReplyOf<E>> {
  const { roles } = useMe();
  const allowed = endpoint.needs === 'nothing' || may(roles, endpoint.needs);
  const wanted = enabled && allowed;
  const navigation = useNavigation();
  const query = useQuery({
    ...readOptions(useSession(), endpoint, sent),
    // With useIsFocused, each move would redraw both the screen that is left and the one that opens.
    enabled: () => wanted && navigation.isFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const { data, error, refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (wanted) void refetch({ cancelRefetch: false });
    }, [wanted, refetch]),
  );
  return {
    data: allowed && !isRefusal(error) ? data?.reply : undefined,
    failure: error,
    // These change with every request, and a query redraws a screen only for what it has read.
    get loading() {
      return query.isFetching;
    },
    get updatedAt() {
      return query.dataUpdatedAt;
    },
  };
}

/** Several reads as one, for a screen that needs them all. */
export function allOf<Data extends object>(reads: { [Name in keyof Data]: Read<Data[Name]> }): Read<Data> {
  const named = Object.entries<Read<unknown>>(reads);
  const loaded = named.every(([, read]) => read.data !== undefined);
  return {
    data: loaded ? (Object.fromEntries(named.map(([name, read]) => [name, read.data])) as Data) : undefined,
    failure: named.find(([, read]) => read.failure)?.[1].failure ?? null,
    loading: named.some(([, read]) => read.loading),
    updatedAt: Math.min(...named.map(([, read]) => read.updatedAt)),
  };
}

export function mapRead<From, To>(read: Read<From>, pick: (data: From) => To): Read<To> {
  return { ...read, data: read.data === undefined ? undefined : pick(read.data) };
}

/** One item of a list. If a fresh list lacks it, it reads as not found. */
export function findIn<Item>(list: Read<Item[]>, wanted: (item: Item) => boolean): Read<Item> {
  const data = list.data?.find(wanted);
  const isGone = list.data && !data && !list.loading;
  return {
    ...list,
    data,
    failure: list.failure ?? (isGone ? ApiError.of(404, 'notFound', useSettings.getState().language) : null),
  };
}
