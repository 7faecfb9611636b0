import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Color } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

const variants = {
  plain: { fill: 'bg-transparent', tone: 'grey', size: 24 },
  raised: { fill: 'bg-raised', tone: 'white', size: 20 },
  primary: { fill: 'bg-lime', tone: 'ink', size: 20 },
} satisfies Record<string, { fill: string; tone: Color; size: number }>;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof variants;
  tone?: Color;
  /** How many are unread. Say so in the label too. */
  count?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  count = 0,
  disabled,
  className,
}: IconButtonProps): ReactElement {
  const look = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'size-11 items-center justify-center rounded-full',
        look.fill,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={look.size} tone={tone ?? look.tone} />
      {count > 0 && (
        <View className="absolute right-0.5 top-0.5 min-w-5 items-center rounded-full border-2 border-page bg-green px-1 py-px">
          <Text variant="tiny" weight="bold" tone="ink" maxFontSizeMultiplier={1.3}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
