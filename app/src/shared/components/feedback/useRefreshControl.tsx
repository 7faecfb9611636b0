import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '@/shared/api';
import { colors } from '@/shared/theme';

/** Pull-to-refresh that spins for a pull only, never for a refresh in the background. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={pulled && online}
      tintColor={colors.lime}
      colors={[colors.lime]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setPulled(true);
        void onRefresh().finally(() => setPulled(false));
      }}
    />
  );
}
