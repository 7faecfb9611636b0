import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../ui/Text';

/** Below this, a usual title would take two lines between the buttons. */
const NARROW_PHONE = 360;

export interface Titled {
  title: string;
  subtitle?: string;
}

interface TitleBarProps extends Titled {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, trailing }: TitleBarProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <View className="min-h-16 flex-row items-center border-b border-raised px-1.5 py-2">
      {leading}
      <View className={clsx('flex-1 gap-0.5 pr-1', !leading && 'pl-2.5')}>
        <Text role="heading" variant={isNarrow ? 'cardTitle' : 'barTitle'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="grey" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
