import { useQuery } from '@tanstack/react-query';
import { latestNotificationQuery } from '../api/home-api';

export function useUnreadCount(): number {
  return useQuery({ ...latestNotificationQuery, select: (inbox) => inbox.unreadCount }).data ?? 0;
}
