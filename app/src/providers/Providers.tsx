import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { type Adapters, AdaptersContext } from '@/shared/adapters';
import { queryClient } from '@/shared/api';
import { Toasts } from '@/shared/components/feedback';
import { useShownLanguage } from './language';
import { useStartUp } from './useStartUp';

interface ProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function Providers({ adapters, children }: ProvidersProps): ReactElement {
  const ready = useStartUp(adapters.tokenStore);
  useShownLanguage();

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          {ready && children}
          <Toasts />
        </SafeAreaProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
