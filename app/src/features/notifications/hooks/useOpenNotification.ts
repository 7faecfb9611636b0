import type { Notification } from '@reforco/contract';
import { useApiMutation } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { markRead } from '../api/notifications-api';
import { kinds } from '../kinds';

/** Marks a notification as read, and goes to what it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useAppNavigation();
  const { mutate } = useApiMutation(markRead, { quiet: true, refresh: ['notifications'] });

  return ({ id, kind, read, userId, callUpId }) => {
    if (!read) mutate(id);
    const { opens } = kinds[kind];
    if (opens === 'wallet') navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true });
    else if (opens === 'profile') navigation.navigate('PublicProfile', { userId });
    else if (opens === 'settings' || !callUpId) navigation.navigate('Settings');
    else if (opens === 'chat') navigation.navigate('Chat', { callUpId });
    else navigation.navigate('CallUp', { id: callUpId });
  };
}
