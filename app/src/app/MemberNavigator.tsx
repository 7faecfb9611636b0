import { NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CallUpScreen } from '@/features/call-up-detail/components/CallUpScreen';
import { ChatScreen } from '@/features/chat/components/ChatScreen';
import { OutboxSender } from '@/features/chat/components/OutboxSender';
import { FavouritesScreen } from '@/features/discovery/components/FavouritesScreen';
import { FindAthletesScreen } from '@/features/discovery/components/FindAthletesScreen';
import { InviteScreen } from '@/features/discovery/components/InviteScreen';
import { BlockScreen } from '@/features/moderation/components/BlockScreen';
import { BlockedPeopleScreen } from '@/features/moderation/components/BlockedPeopleScreen';
import { ReportScreen } from '@/features/moderation/components/ReportScreen';
import { NewCallUpScreen } from '@/features/new-call-up/components/NewCallUpScreen';
import { LiveUpdates } from '@/features/notifications/components/LiveUpdates';
import { NotificationsScreen } from '@/features/notifications/components/NotificationsScreen';
import { PasskeysScreen } from '@/features/passkeys/components/PasskeysScreen';
import { PaymentScreen } from '@/features/payment/components/PaymentScreen';
import { ReceiptScreen } from '@/features/payment/components/ReceiptScreen';
import { DeleteAccountScreen } from '@/features/privacy/components/DeleteAccountScreen';
import { MyDataScreen } from '@/features/privacy/components/MyDataScreen';
import { EditProfileScreen } from '@/features/profile/components/EditProfileScreen';
import { ReachScreen } from '@/features/profile/components/ReachScreen';
import { PublicProfileScreen } from '@/features/public-profile/components/PublicProfileScreen';
import { ReviewScreen } from '@/features/reviews/components/ReviewScreen';
import { SettingsScreen } from '@/features/settings/components/SettingsScreen';
import { DisputeScreen } from '@/features/support/components/DisputeScreen';
import { SupportScreen } from '@/features/support/components/SupportScreen';
import { linking } from './linking';
import { ScreenLayout } from './ScreenLayout';
import { navigationTheme, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** The app as someone with a profile has it. */
export function MemberNavigator(): ReactElement {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CallUp" component={CallUpScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="FindAthletes" component={FindAthletesScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        <Stack.Screen name="MyData" component={MyDataScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Dispute" component={DisputeScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="NewCallUp" component={NewCallUpScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="Reach" component={ReachScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Block" component={BlockScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <LiveUpdates />
      <OutboxSender />
    </NavigationContainer>
  );
}
