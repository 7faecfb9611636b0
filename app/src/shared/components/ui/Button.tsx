import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/shared/api';
import { type Color, colors, type TextVariant } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

const variants = {
  primary: { fill: 'bg-lime', tone: 'ink' },
  secondary: { fill: 'bg-raised', tone: 'white' },
  tinted: { fill: 'bg-lime/[0.12]', tone: 'lime' },
  danger: { fill: 'bg-red', tone: 'ink' },
  dangerTinted: { fill: 'bg-red/[0.12]', tone: 'coral' },
  ghost: { fill: 'bg-transparent', tone: 'grey' },
  link: { fill: 'bg-transparent', tone: 'blue' },
} satisfies Record<string, { fill: string; tone: Color }>;

const sizes = {
  small: { box: 'min-h-11 rounded-xl px-3', text: 'supporting' },
  medium: { box: 'min-h-12 rounded-xl px-4', text: 'cardTitle' },
  large: { box: 'min-h-[54px] rounded-2xl px-4', text: 'cardTitle' },
} satisfies Record<string, { box: string; text: TextVariant }>;

export interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string | null;
  /** Disables the button while the phone is offline, and says so. */
  needsConnection?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  busy = false,
  disabled = false,
  disabledReason,
  needsConnection = false,
  'aria-label': name = label,
  className,
}: ButtonProps): ReactElement {
  const t = useCommonStrings();
  const online = useOnline();
  const reason = needsConnection && !online ? t('offline.reason') : disabledReason;
  const unavailable = disabled || Boolean(reason);
  const { fill, tone } = variants[variant];

  function press(): void {
    if (tone === 'ink') haptics.tap();
    onPress();
  }

  return (
    <View className={clsx('gap-1.5', className)}>
      <Touchable
        aria-label={name}
        aria-busy={busy}
        disabled={unavailable || busy}
        onPress={press}
        className={clsx(
          'flex-row items-center justify-center gap-2 py-2',
          sizes[size].box,
          fill,
          unavailable && 'opacity-40',
        )}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={sizes[size].text} weight="bold" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </Touchable>
      {reason ? (
        <Text variant="caption" tone="grey" className="text-center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}
