import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/shared/components/ui';
import { useOpenLegalPage } from '../hooks/useOpenLegalPage';
import { useAuthStrings } from '../strings';

export function LegalNote(): ReactElement {
  const t = useAuthStrings();
  const open = useOpenLegalPage();
  return (
    <View className="items-center pt-2">
      <Text variant="caption" tone="grey" className="max-w-[280px] text-center">
        {t('legal.consent')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {(['terms', 'privacy'] as const).map((page) => (
          <Touchable
            key={page}
            role="link"
            className="min-h-11 justify-center px-3"
            onPress={() => open(page)}
          >
            <Text variant="label" tone="blue">
              {t(`legal.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
