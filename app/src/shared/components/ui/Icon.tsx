import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { type Color, colors } from '@/shared/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Color;
}

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'grey' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
