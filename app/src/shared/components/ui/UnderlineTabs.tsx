import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from './Selectable';
import { Text } from './Text';
import type { Choice } from './types';

export function UnderlineTabs<const Value>({
  options,
  value,
  onChange,
  className,
}: Choice<Value> & { className?: string }): ReactElement {
  return (
    <View role="tablist" className={clsx('flex-row border-b border-raised', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Selectable
            key={option.label}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            className={clsx(
              '-mb-px min-h-11 flex-1 justify-center border-b-2 p-1',
              selected ? 'border-lime' : 'border-transparent',
            )}
          >
            <Text
              variant="supporting"
              weight={selected ? 'bold' : 'regular'}
              tone={selected ? 'lime' : 'grey'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
