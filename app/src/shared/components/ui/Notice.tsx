import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Hue, ring, textTone, withOpacity } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { Action } from './types';

const usualIcons: Partial<Record<Hue, IconName>> = {
  red: 'alert-circle-outline',
  yellow: 'warning-outline',
  green: 'checkmark-circle-outline',
};

export interface NoticeProps {
  hue: Hue;
  icon?: IconName;
  title?: string;
  text: string;
  action?: Action;
  className?: string;
}

export function Notice({ hue, icon, title, text, action, className }: NoticeProps): ReactElement {
  const tone = textTone(hue);
  return (
    <View
      role={hue === 'red' ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-2xl border p-3', className)}
      style={{ backgroundColor: withOpacity(hue, 0.08), borderColor: ring(hue) }}
    >
      <Icon name={icon ?? usualIcons[hue] ?? 'information-circle-outline'} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="supporting" weight="bold" tone={hue === 'grey' ? 'white' : tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="supporting" tone={title ? 'grey' : tone}>
          {text}
        </Text>
        {action && (
          <View className="flex-row pt-2">
            <TextLink tone="white" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
