import type { Me } from '@reforco/contract';
import { useSuspenseQuery } from '@tanstack/react-query';
import { routeQuery } from './queries';
import { queryClient } from './query-client';

export const meQuery = routeQuery('me');

/** The signed-in account. The root loads it before it shows any screen, and keeps it fresh. */
export function useMe(): Me {
  return useSuspenseQuery({ ...meQuery, refetchOnMount: false, notifyOnChangeProps: ['data'] })
    .data;
}

/** Caches the account that a write returned. */
export function rememberMe(me: Me): void {
  const { queryKey } = meQuery;
  queryClient.setQueryData(queryKey, me);
  // A fetch that started before the write would overwrite `me` with stale data, so it is restarted.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}
