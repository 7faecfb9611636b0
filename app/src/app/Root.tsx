import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { IdentityCheck } from '@/features/auth/components/IdentityCheck';
import { WelcomeScreen } from '@/features/auth/components/WelcomeScreen';
import { ProfileSetupScreen } from '@/features/profile/components/ProfileSetupScreen';
import { useSavedLanguage } from '@/providers/language';
import { meQuery } from '@/shared/api';
import { useUserId } from '@/state/session';
import { AccountPendingScreen } from './AccountPendingScreen';
import { MemberNavigator } from './MemberNavigator';
import { navigationTheme, Stack } from './stack';

interface EntryStepProps {
  name: 'Welcome' | 'ProfileSetup';
  screen: ComponentType;
}

/** A step on the way in. Each has a navigator of its own, so nothing leads past it or back to it. */
function EntryStep({ name, screen }: EntryStepProps): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={screen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedIn(): ReactElement {
  const me = useQuery(meQuery);
  useSavedLanguage(me.data?.language);

  if (!me.data) return <AccountPendingScreen query={me} />;
  if (!me.data.displayName) return <EntryStep name="ProfileSetup" screen={ProfileSetupScreen} />;
  return (
    <IdentityCheck>
      <MemberNavigator />
    </IdentityCheck>
  );
}

export function Root(): ReactElement {
  const userId = useUserId();
  return userId ? <SignedIn key={userId} /> : <EntryStep name="Welcome" screen={WelcomeScreen} />;
}
