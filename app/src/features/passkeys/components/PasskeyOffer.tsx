import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, IconButton, Text } from '@/shared/components/ui';
import { usePasskeyOffer } from '../hooks/usePasskeyOffer';
import { usePasskeyStrings } from '../strings';

/** A strip above the tab bar: it covers nothing, and can be ignored. */
export function PasskeyOffer(): ReactElement | null {
  const t = usePasskeyStrings();
  const { open, accept, accepting, decline } = usePasskeyOffer();
  if (!open) return null;
  return (
    <View className="flex-row items-center border-t border-raised bg-card py-2 pl-4 pr-1">
      <Icon name="finger-print" size={24} tone="lime" />
      <View className="flex-1 px-3">
        <Text variant="label">{t('offer.title')}</Text>
        <Text variant="caption" tone="grey">
          {t('offer.text')}
        </Text>
      </View>
      <Button
        label={t('offer.accept')}
        variant="tinted"
        size="small"
        busy={accepting}
        onPress={accept}
      />
      <IconButton icon="close" label={t('offer.decline')} onPress={decline} />
    </View>
  );
}
