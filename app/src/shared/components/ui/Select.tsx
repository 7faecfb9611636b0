import { type ReactElement, useState } from 'react';
import { MenuSheet } from '../layout/MenuSheet';
import type { FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { IconName } from './Icon';
import type { Choice } from './types';

interface SelectProps<Value> extends FieldProps, Choice<Value> {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function Select<const Value>({
  options,
  value,
  onChange,
  icon,
  ...field
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        value={chosen?.label}
        icon={chosen?.icon ?? icon}
        onPress={() => setOpen(true)}
        {...field}
      />
      <MenuSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={field.label}
        items={options.map((option) => ({
          ...option,
          selected: option === chosen,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
