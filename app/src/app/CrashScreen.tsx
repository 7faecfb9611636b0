import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback';
import { Screen } from '@/shared/components/layout';
import { useRootStrings } from './strings';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useRootStrings();
  return (
    <Screen>
      <View className="grow justify-center">
        <EmptyState
          icon="bandage-outline"
          hue="yellow"
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
        />
      </View>
    </Screen>
  );
}
