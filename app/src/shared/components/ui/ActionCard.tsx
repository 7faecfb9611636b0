import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type Hue } from '@/shared/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface ActionCardProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  text: string;
  onPress: () => void;
  busy?: boolean;
  className?: string;
}

export function ActionCard({
  icon,
  hue = 'lime',
  title,
  text,
  onPress,
  busy,
  className,
}: ActionCardProps): ReactElement {
  return (
    <Card
      outlined
      onPress={() => !busy && onPress()}
      className={clsx('flex-row items-center gap-3', className)}
    >
      <IconDisc icon={icon} hue={hue} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="label" weight="regular" tone="grey">
          {text}
        </Text>
      </View>
      <View
        className="size-8 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[hue] }}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          <Icon name="arrow-forward" size={18} tone="ink" />
        )}
      </View>
    </Card>
  );
}
