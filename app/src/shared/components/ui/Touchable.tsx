import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

/** The base of all that can be tapped. `onPress` gets no event, so any callback is safe to pass. */
export function Touchable({ className, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-80', className)}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}
