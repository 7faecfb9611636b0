import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from './Selectable';
import { Text } from './Text';
import type { Choice } from './types';

interface SegmentedSwitchProps<Value> extends Choice<Value> {
  /** For screen readers. Wrap the switch in a Field to show one. */
  label: string;
  className?: string;
}

export function SegmentedSwitch<const Value>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedSwitchProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-xl bg-card px-1', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Selectable
            key={option.label}
            role="radio"
            selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1"
          >
            <View className={clsx('grow justify-center rounded-lg py-1', selected && 'bg-raised')}>
              <Text
                variant="supporting"
                weight={selected ? 'semibold' : 'regular'}
                tone={selected ? 'white' : 'grey'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}
