import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { Color } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface TextLinkProps extends Action {
  tone?: Color;
  className?: string;
}

/** A few words and a chevron. Its target is a thumb high, but takes the room of one line. */
export function TextLink({
  label,
  onPress,
  tone = 'lime',
  className,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className={clsx('-my-3 min-h-11 min-w-11 shrink flex-row items-center gap-0.5', className)}
    >
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} tone={tone} />
    </Touchable>
  );
}
