import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onServerClock } from '@/shared/api';
import { useTimeFormat } from '@/shared/time';
import { useCommonStrings } from '../strings';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** `savedAt` is 0 when the screen shows no saved copy. */
export function OfflineBanner({ savedAt }: { savedAt: number }): ReactElement {
  const t = useCommonStrings();
  const time = useTimeFormat();
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-9 flex-row flex-wrap content-center items-center justify-center gap-x-2 bg-yellow/[0.12] px-4 py-1"
    >
      <Icon name="cloud-offline-outline" size={16} tone="yellow" />
      <Text variant="label" tone="yellow">
        {t('offline.banner')}
      </Text>
      {savedAt > 0 && (
        <Text variant="caption" tone="yellow">
          {t('offline.savedAt', { time: time.deadline(onServerClock(savedAt)) })}
        </Text>
      )}
    </View>
  );
}
