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
  // A third of a narrow screen cannot fit a long word, so three or more segments size to content.
  const segmentWidthClass = options.length > 2 ? 'shrink grow' : 'flex-1';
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
            className={clsx('min-h-11 py-1', segmentWidthClass)}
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
