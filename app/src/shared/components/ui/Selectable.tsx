import type { ReactElement } from 'react';
import { haptics } from './haptics';
import { Touchable, type TouchableProps } from './Touchable';

export interface SelectableProps extends TouchableProps {
  role: 'radio' | 'checkbox' | 'switch' | 'tab' | 'button';
  selected: boolean;
  onPress: () => void;
}

/** One of a set of choices: it ticks under the finger and tells screen readers its state. */
export function Selectable({ role, selected, onPress, ...props }: SelectableProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'tab' || role === 'button' ? undefined : selected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      {...props}
    />
  );
}
