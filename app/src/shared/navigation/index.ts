import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReportSubject } from '@reforco/contract';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  NewCallUp: { repeatOf?: string } | undefined;
  CallUp: { id: string };
  Chat: { callUpId: string };
  Payment: { callUpId: string };
  Receipt: { paymentId: string };
  Review: { callUpId: string; targetId: string };

  FindAthletes: { callUpId: string };
  Favourites: undefined;
  Invite: { athleteId: string };
  PublicProfile: { userId: string };
  Report: { subject: ReportSubject; subjectId: string };
  Block: { userId: string; displayName: string };

  Notifications: undefined;
  EditProfile: undefined;
  Reach: undefined;
  Settings: undefined;
  Passkeys: undefined;
  BlockedPeople: undefined;
  MyData: undefined;
  DeleteAccount: undefined;

  Support: undefined;
  Dispute: { id: string };
};

export type ScreenProps<Name extends keyof StackRoutes | keyof TabRoutes> =
  Name extends keyof TabRoutes
    ? CompositeScreenProps<
        BottomTabScreenProps<TabRoutes, Name>,
        NativeStackScreenProps<StackRoutes>
      >
    : NativeStackScreenProps<StackRoutes, Name & keyof StackRoutes>;

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
