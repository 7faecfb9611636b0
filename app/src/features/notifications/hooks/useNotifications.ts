import type { Inbox } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ApiMutation, useApiMutation } from '@/shared/api';
import { markAllRead, notificationsQuery } from '../api/notifications-api';

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<Inbox>> {
  return useInfiniteQuery(notificationsQuery);
}

export function useMarkAllRead(): ApiMutation<void> {
  return useApiMutation(markAllRead, { refresh: ['notifications'] });
}
