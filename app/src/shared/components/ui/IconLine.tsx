import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Color } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  tone?: Color;
}

/** One fact, led by its icon. */
export function IconLine({ icon, text, tone = 'grey' }: IconLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="h-5 justify-center">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text variant="supporting" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
