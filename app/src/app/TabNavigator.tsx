import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { NearbyAthletes } from '@/features/discovery/components/NearbyAthletes';
import { HistoryScreen } from '@/features/history/components/HistoryScreen';
import { HomeScreen } from '@/features/home/components/HomeScreen';
import { PasskeyOffer } from '@/features/passkeys/components/PasskeyOffer';
import { ProfileScreen } from '@/features/profile/components/ProfileScreen';
import { WalletScreen } from '@/features/wallet/components/WalletScreen';
import { TabBar } from '@/shared/components/layout';
import type { ScreenProps, TabRoutes } from '@/shared/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

function Home(): ReactElement {
  return <HomeScreen nearbyAthletes={NearbyAthletes} />;
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <PasskeyOffer />
          <TabBar {...props} onCreate={() => navigation.navigate('NewCallUp')} />
        </>
      )}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
