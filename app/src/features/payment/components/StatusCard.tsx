import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, type IconName, Pulse, Text } from '@/shared/components/ui';
import type { Hue } from '@/shared/theme';

interface StatusCardProps {
  icon: IconName;
  hue: Hue;
  title: string;
  text: ReactNode;
  /** Pulses, for as long as the result is awaited. */
  live?: boolean;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  hue,
  title,
  text,
  live,
  children,
}: StatusCardProps): ReactElement {
  const disc = <IconDisc icon={icon} hue={hue} size={72} />;
  return (
    <Card feature hue={hue}>
      <View className="items-center gap-4 px-1 py-3">
        {live ? <Pulse>{disc}</Pulse> : disc}
        <View aria-live="polite" className="gap-2 self-stretch">
          <Text role="heading" aria-level={2} variant="sheetTitle" className="text-center">
            {title}
          </Text>
          <Text variant="supporting" tone="grey" className="text-center">
            {text}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
