import type { Notification } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc, Text, Touchable } from '@/shared/components/ui';
import { kinds } from '../kinds';
import { useNotificationStrings } from '../strings';

interface NotificationRowProps {
  notification: Notification;
  when: string;
  onOpen: (notification: Notification) => void;
}

export function NotificationRow({
  notification,
  when,
  onOpen,
}: NotificationRowProps): ReactElement {
  const t = useNotificationStrings();
  const { kind, title, body, read } = notification;
  const { icon, hue } = kinds[kind];
  return (
    <Touchable
      aria-label={`${read ? title : t('unreadItem', { title })}. ${body} ${when}`}
      onPress={() => onOpen(notification)}
      className={clsx(
        'flex-row gap-3 rounded-2xl border p-4',
        read ? 'border-raised bg-card' : 'border-lime/25 bg-raised',
      )}
    >
      <IconDisc icon={icon} hue={hue} />
      <View className="flex-1 gap-1">
        <Text variant="supporting" weight={read ? 'regular' : 'bold'}>
          {title}
        </Text>
        <Text variant="label" weight="regular" tone="grey">
          {body}
        </Text>
        <Text variant="caption" tone="quiet">
          {when}
        </Text>
      </View>
      <View className={clsx('mt-1.5 size-2 rounded-full', read ? 'bg-transparent' : 'bg-lime')} />
    </Touchable>
  );
}
