import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FailedState } from '@/shared/components/feedback';
import { Screen } from '@/shared/components/layout';
import { Button, Logo } from '@/shared/components/ui';
import { colors } from '@/shared/theme';
import { signOut } from '@/state/session';
import { useRootStrings } from './strings';

/** Stands in while there is a token but no copy of the account yet. */
export function AccountPendingScreen({ query }: { query: UseQueryResult }): ReactElement {
  const t = useRootStrings();
  return (
    <Screen>
      {query.isError || query.isPaused ? (
        <View className="grow justify-center gap-2">
          <FailedState error={query.error} onRetry={() => void query.refetch()} />
          <Button label={t('signOut')} variant="ghost" onPress={() => void signOut()} />
        </View>
      ) : (
        <View className="grow items-center justify-center gap-8">
          <Logo size={96} />
          <ActivityIndicator aria-label={t('loadingAccount')} color={colors.lime} />
        </View>
      )}
    </Screen>
  );
}
