import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FigureTileProps {
  icon: IconName;
  hue: Hue;
  label: string;
  value: string;
  compact: boolean;
}

/** Takes an equal share of its row's width. */
export function FigureTile({ icon, hue, label, value, compact }: FigureTileProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-1 overflow-hidden rounded-2xl bg-card py-4 pl-4 pr-1"
    >
      <View className="absolute -bottom-3 -right-2.5 opacity-[0.08]">
        <Icon name={icon} size={80} tone={hue} />
      </View>
      <View className="size-9 items-center justify-center rounded-[10px] bg-raised">
        <Icon name={icon} size={18} tone={hue} />
      </View>
      <Text variant="caption" tone="grey" className="mt-3">
        {label}
      </Text>
      <View className="min-h-9 justify-end">
        <Text
          variant={compact ? 'barTitle' : 'figure'}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </View>
    </View>
  );
}
