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

/** Takes the account that a write answered with as the current one. */
export function rememberMe(me: Me): void {
  queryClient.setQueryData(meQuery.queryKey, me);
}
