import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { haptics } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const tabs = [
  { route: 'Home', label: 'home', icon: 'home' },
  { route: 'History', label: 'history', icon: 'time' },
  { route: 'Wallet', label: 'wallet', icon: 'wallet' },
  { route: 'Profile', label: 'profile', icon: 'person' },
] as const;

interface TabBarProps extends BottomTabBarProps {
  onCreate: () => void;
}

/** The plus starts an action and is no tab, so it lies over a gap in the list rather than in it. */
export function TabBar({ state, navigation, insets, onCreate }: TabBarProps): ReactElement {
  const t = useCommonStrings();
  const current = state.routes[state.index]?.name;
  return (
    <View className="border-t border-raised bg-black" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {tabs.map(({ route, label, icon }, place) => {
          const selected = route === current;
          const tone = selected ? 'lime' : 'grey';
          return (
            <Selectable
              key={route}
              role="tab"
              selected={selected}
              onPress={() => navigation.navigate(route)}
              className={clsx(
                'min-h-[70px] w-1/5 items-center justify-center gap-1',
                place === tabs.length / 2 && 'ml-auto',
              )}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={23} tone={tone} />
              <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${label}`)}
              </Text>
            </Selectable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('tabs.create')}
        className="absolute top-1.5 size-[58px] items-center justify-center self-center rounded-full bg-lime"
        onPress={() => {
          haptics.tap();
          onCreate();
        }}
      >
        <Icon name="add" size={30} tone="ink" />
      </Touchable>
    </View>
  );
}
