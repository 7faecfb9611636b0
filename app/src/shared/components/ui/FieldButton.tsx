import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldValueProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
}

/** The look of a closed picker, for one that brings its own way of being pressed. */
export function FieldValue({ value, placeholder, icon, error }: FieldValueProps): ReactElement {
  const t = useCommonStrings();
  return (
    <View className={fieldBox({ error })}>
      {icon && <Icon name={icon} size={18} />}
      <Text tone={value ? 'white' : 'quiet'} className="flex-1 py-2">
        {value || (placeholder ?? t('choose'))}
      </Text>
      <View className="-mx-1">
        <Icon name="chevron-down" size={16} />
      </View>
    </View>
  );
}

interface FieldButtonProps extends FieldProps, FieldValueProps {
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({
  value,
  placeholder,
  icon,
  onPress,
  disabled,
  ...field
}: FieldButtonProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={value ? `${field.label}: ${value}` : field.label}
        disabled={disabled}
        onPress={onPress}
      >
        <FieldValue value={value} placeholder={placeholder} icon={icon} error={field.error} />
      </Touchable>
    </Field>
  );
}
