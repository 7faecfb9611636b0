import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Hue, textTone, wash } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  hue: Hue;
  icon?: IconName;
  leading?: ReactNode;
}

export function Badge({ label, hue, icon, leading }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the badge as wide as its words, in a column as in a row.
    <View className="max-w-full flex-row">
      <View
        className="min-h-6 shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
        style={{ backgroundColor: wash(hue) }}
      >
        {leading}
        {icon && <Icon name={icon} size={14} tone={textTone(hue)} />}
        <Text variant="caption" weight="bold" tone={textTone(hue)} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
