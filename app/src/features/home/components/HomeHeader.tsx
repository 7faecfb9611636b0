import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/shared/api';
import { Icon, IconButton, Logo, SegmentedSwitch, Text, Touchable } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { homeOf, usePlaceName } from '@/shared/places';
import { setMode, useMode } from '@/state/mode';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useHomeStrings } from '../strings';

function NameAndReach(): ReactElement {
  const t = useHomeStrings();
  const navigation = useAppNavigation();
  const me = useMe();
  const town = usePlaceName(homeOf(me));
  const reach = [town, `${me.radiusKm} km`].filter(Boolean).join(' · ');
  return (
    <Touchable
      accessibilityHint={t('changeReach')}
      onPress={() => navigation.navigate('Reach')}
      className="min-h-11 flex-1 justify-center"
    >
      <Text variant="cardTitle" numberOfLines={1}>
        {me.displayName}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="label" tone="lime" numberOfLines={1} className="shrink">
          {reach}
        </Text>
        <Icon name="chevron-down" size={13} tone="lime" />
      </View>
    </Touchable>
  );
}

function Bell(): ReactElement {
  const t = useHomeStrings();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('bellUnread', { count }) : t('bell')}
      count={count}
      className="-mr-2"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function HomeHeader(): ReactElement {
  const t = useHomeStrings();
  const mode = useMode();
  return (
    <View className="gap-2 px-4 pb-1 pt-2">
      <View className="flex-row items-center gap-2.5">
        <Logo size={40} />
        <NameAndReach />
        <Bell />
      </View>
      <SegmentedSwitch
        label={t('mode.label')}
        options={[
          { value: 'athlete', label: t('mode.athlete') },
          { value: 'organizer', label: t('mode.organizer') },
        ]}
        value={mode}
        onChange={setMode}
      />
    </View>
  );
}
