import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, SectionHeading, Text } from '@/shared/components/ui';
import { useHomeStrings } from '../../strings';

const steps = [
  { name: 'publish', icon: 'flash-outline', hue: 'lime' },
  { name: 'choose', icon: 'people-outline', hue: 'yellow' },
  { name: 'pay', icon: 'lock-closed-outline', hue: 'cyan' },
] as const;

/** What an organizer sees before their first call-up. */
export function HowItWorks(): ReactElement {
  const t = useHomeStrings();
  return (
    <Card feature className="gap-5">
      <SectionHeading title={t('first.title')} />
      {steps.map(({ name, icon, hue }) => (
        <View key={name} className="flex-row gap-3">
          <IconDisc icon={icon} hue={hue} />
          <View className="flex-1 gap-0.5">
            <Text variant="cardTitle">{t(`first.${name}.title`)}</Text>
            <Text variant="supporting" tone="grey">
              {t(`first.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
