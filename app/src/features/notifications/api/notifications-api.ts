import { type Inbox, type Me, POLL_SECONDS, SECOND_MS } from '@reforco/contract';
import { api, pagedQuery, REQUEST_TIMEOUT_MS } from '@/shared/api';

export const notificationsQuery = pagedQuery('notifications');

/** The place in the inbox that news is counted from. */
export async function fetchLatest(signal: AbortSignal): Promise<string> {
  return (await api('notifications', { query: { limit: 1 } }, { signal })).latest;
}

export function pollNotifications(after: string, signal: AbortSignal): Promise<Inbox> {
  const timeoutMs = POLL_SECONDS * SECOND_MS + REQUEST_TIMEOUT_MS;
  return api('notifications', { query: { after, wait: POLL_SECONDS } }, { signal, timeoutMs });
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
