import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';
import type { Option } from './types';

interface ChoiceTilesProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  selected: readonly NoInfer<Value | null | undefined>[];
  onPress: (value: NoInfer<Value>) => void;
  multiple?: boolean;
}

export function ChoiceTiles<const Value>({
  options,
  selected,
  onPress,
  multiple,
  ...field
}: ChoiceTilesProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        className="flex-row flex-wrap gap-2.5"
      >
        {options.map(({ value, label, icon, caption }) => {
          const isSelected = selected.includes(value);
          return (
            <Selectable
              key={label}
              role={multiple ? 'checkbox' : 'radio'}
              selected={isSelected}
              onPress={() => onPress(value)}
              className={clsx(
                'min-h-14 grow basis-2/5 items-start justify-center gap-2 rounded-2xl border p-3.5',
                isSelected ? 'border-lime bg-lime/[0.12]' : 'border-raised bg-raised',
              )}
            >
              {icon && (
                <View className="flex-row justify-between self-stretch">
                  <Icon name={icon} size={24} tone={isSelected ? 'lime' : 'grey'} />
                  {isSelected && <Icon name="checkmark-circle" size={18} tone="lime" />}
                </View>
              )}
              <View className="self-stretch">
                <Text variant="cardTitle" tone={isSelected ? 'lime' : 'white'}>
                  {label}
                </Text>
                {caption ? (
                  <Text variant="caption" tone="grey">
                    {caption}
                  </Text>
                ) : null}
              </View>
            </Selectable>
          );
        })}
      </View>
    </Field>
  );
}
