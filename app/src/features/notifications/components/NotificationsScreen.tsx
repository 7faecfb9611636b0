import { MOST_UNREAD_COUNTED } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { IconButton, Text, TextLink } from '@/shared/components/ui';
import type { ScreenProps } from '@/shared/navigation';
import { PushWarning } from '@/shared/push';
import { useLiveTimeFormat } from '@/shared/time';
import { useMarkAllRead, useNotifications } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useNotificationStrings } from '../strings';
import { NotificationRow } from './NotificationRow';

function UnreadLine({ count }: { count: number }): ReactElement {
  const t = useNotificationStrings();
  const markAll = useMarkAllRead();
  return (
    <View className="min-h-5 flex-row items-center justify-between gap-3 px-1">
      <Text variant="label" tone="grey">
        {count < MOST_UNREAD_COUNTED
          ? t('unread', { count })
          : t('manyUnread', { over: count - 1 })}
      </Text>
      {count > 0 && <TextLink label={t('markAll')} onPress={markAll.mutate} />}
    </View>
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const t = useNotificationStrings();
  const time = useLiveTimeFormat();
  const inbox = useNotifications();
  const open = useOpenNotification();
  const newest = inbox.data?.pages[0];

  return (
    <BackScreen
      title={t('title')}
      scroll={false}
      trailing={
        <IconButton
          icon="options-outline"
          label={t('choose')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PagedList
        query={inbox}
        header={
          <>
            <PushWarning />
            {newest && newest.items.length > 0 && <UnreadLine count={newest.unreadCount} />}
          </>
        }
        renderItem={(item) => (
          <NotificationRow notification={item} when={time.ago(item.createdAt)} onOpen={open} />
        )}
        empty={
          <EmptyState icon="notifications-outline" title={t('emptyTitle')} text={t('emptyText')} />
        }
      />
    </BackScreen>
  );
}
