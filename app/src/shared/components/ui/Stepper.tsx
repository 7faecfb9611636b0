import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Field, fieldBox, type FieldProps } from './Field';
import { haptics } from './haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  ...field
}: StepperProps): ReactElement {
  const t = useCommonStrings();
  const { label, error } = field;

  function move(by: number): void {
    haptics.select();
    onChange(Math.min(max, Math.max(min, value + by)));
  }

  return (
    <Field {...field}>
      <View role="group" aria-label={label} className={fieldBox({ error })}>
        <IconButton
          icon="remove"
          tone="white"
          label={t('decrease', { label })}
          disabled={value <= min}
          className="-mx-3"
          onPress={() => move(-step)}
        />
        <Text aria-live="polite" variant="cardTitle" tabular className="flex-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon="add"
          tone="white"
          label={t('increase', { label })}
          disabled={value >= max}
          className="-mx-3"
          onPress={() => move(step)}
        />
      </View>
    </Field>
  );
}
