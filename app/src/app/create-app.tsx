import '../../global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Providers } from '@/providers/Providers';
import type { Adapters } from '@/shared/adapters';
import { queryClient } from '@/shared/api';
import { watchConnection } from '@/shared/api/connection';
import { setApiAddress } from '@/shared/api/http';
import { CrashScreen } from './CrashScreen';
import { watchLinks } from './linking';
import { Root } from './Root';

/** The whole app, for an entry point to register. */
export function createApp(apiAddress: string, adapters: Adapters): ComponentType {
  void preventAutoHideAsync();
  setApiAddress(apiAddress);
  watchConnection();

  return function App(): ReactElement {
    useEffect(() => watchLinks(), []);
    return (
      <Providers adapters={adapters}>
        {/* Starting again drops the cached answers, in case one of them is the cause. */}
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
          <Root />
        </ErrorBoundary>
      </Providers>
    );
  };
}
