import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Hue, useScreenSize } from '@/shared/theme';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import type { Action } from '../ui/types';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  text?: string;
  /** The way out. */
  action?: Action;
  /** For one section of a screen, rather than the whole of it. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  hue,
  title,
  text,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  // On a short screen, the full size would push the action below the fold.
  const isSmall = useScreenSize().isShort || compact;
  return (
    <View
      className={
        isSmall
          ? 'items-center gap-3 rounded-2xl bg-card p-5'
          : 'items-center gap-5 rounded-3xl border border-raised bg-card px-6 py-9'
      }
    >
      <IconDisc icon={icon} hue={hue ?? (compact ? 'grey' : 'lime')} size={isSmall ? 48 : 80} />
      <View className="w-full max-w-[300px] gap-2">
        <Text
          role="heading"
          aria-level={2}
          variant={isSmall ? 'cardTitle' : 'barTitle'}
          className="text-center"
        >
          {title}
        </Text>
        {text ? (
          <Text variant="supporting" tone="grey" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          variant={compact ? 'tinted' : 'primary'}
          size={compact ? 'small' : 'medium'}
          className="min-w-40 max-w-full"
          {...action}
        />
      )}
    </View>
  );
}
