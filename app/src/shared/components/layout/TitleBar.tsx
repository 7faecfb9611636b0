import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenSize } from '@/shared/theme';
import { Text } from '../ui/Text';

/** The most characters that fit on one line between the buttons at the full font size. */
const FULL_SIZE_TITLE_LENGTH = 22;

export interface Titled {
  title: string;
  subtitle?: string;
}

interface TitleBarProps extends Titled {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, trailing }: TitleBarProps): ReactElement {
  const isCompact = useScreenSize().isNarrow || title.length > FULL_SIZE_TITLE_LENGTH;
  return (
    <View className="min-h-16 flex-row items-center border-b border-raised px-1.5 py-2">
      {leading}
      <View className={clsx('flex-1 gap-0.5 pr-1', !leading && 'pl-2.5')}>
        <Text role="heading" variant={isCompact ? 'cardTitle' : 'barTitle'}>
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
