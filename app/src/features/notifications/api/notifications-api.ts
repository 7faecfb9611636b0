import { type Inbox, type Me, POLL_SECONDS } from '@reforco/contract';
import { api, pagedQuery } from '@/shared/api';

export const notificationsQuery = pagedQuery('notifications');

/** The place in the inbox that news is counted from. */
export async function fetchLatest(signal: AbortSignal): Promise<string> {
  return (await api('notifications', { query: { limit: 1 } }, { signal })).latest;
}

export function waitForNews(after: string, signal: AbortSignal): Promise<Inbox> {
  return api('notifications', { query: { after, wait: POLL_SECONDS } }, { signal });
}

export function markRead(id: string): Promise<void> {
  return api('markNotificationRead', { params: { id } });
}

export function markAllRead(): Promise<void> {
  return api('markAllNotificationsRead');
}

export function savePushToken(pushToken: string | null): Promise<Me> {
  return api('savePreferences', { body: { pushToken } });
}
