import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Hue, ring } from '@/shared/theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'className' | 'role' | 'aria-label'> {
  outlined?: boolean;
  /** Tints the outline. */
  hue?: Hue;
  /** The rounder, outlined card that leads a screen. */
  feature?: boolean;
  onPress?: () => void;
}

export function Card({
  outlined,
  hue,
  feature,
  onPress,
  className,
  ...props
}: CardProps): ReactElement {
  const look = {
    className: clsx(
      'bg-card p-4',
      feature ? 'rounded-3xl' : 'rounded-2xl',
      (outlined || feature || hue) && 'border border-raised',
      className,
    ),
    style: hue && { borderColor: ring(hue) },
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
