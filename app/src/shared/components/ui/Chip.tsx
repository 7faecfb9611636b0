import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Selectable, type SelectableProps } from './Selectable';
import { Text } from './Text';
import type { Action } from './types';

interface ChipProps extends Action {
  selected?: boolean;
  icon?: IconName;
  /** `button` for a chip that opens something. A chip that is never selected is one already. */
  role?: SelectableProps['role'];
}

export function Chip({ label, selected, onPress, icon, role }: ChipProps): ReactElement {
  const tone = selected ? 'ink' : 'grey';
  return (
    <Selectable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      selected={selected ?? false}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center"
    >
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          selected ? 'border-lime bg-lime' : 'border-raised bg-white/5',
        )}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text
          variant="supporting"
          weight={selected ? 'bold' : 'regular'}
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Selectable>
  );
}

interface ChipRowProps {
  /** Wraps onto more lines. Otherwise the row scrolls, out to the edges of a 16-point gutter. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap, children }: ChipRowProps): ReactElement {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
